import { and, or, sql, type SQL } from 'drizzle-orm';
import { isPostVisibleTo, type Viewer } from '../accounts/visibility';
import { listings } from './tables';

// The statuses are literals, because a partial index does not apply to a status that is a parameter.

export const isListingActive = sql`${listings.status} = 'active'`;

export const isListingPublished = sql`${listings.status} in ('active', 'reserved', 'sold')`;

/** SQL condition: `viewer` may open the listing. The query must join its owner as `users`. */
export function isListingVisibleTo(viewer: Viewer): SQL | undefined {
  return and(
    isPostVisibleTo(viewer, listings),
    or(
      isListingPublished,
      sql`(${listings.ownerId} = ${viewer.id} and ${listings.status} <> 'deleted')`,
    ),
  );
}
