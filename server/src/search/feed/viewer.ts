import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { isUserVisibleTo, type Viewer } from '../../accounts/visibility';

/** The searching user in a prepared statement. `getViewerValues` fills its placeholders. */
export const viewer: Viewer = {
  id: sql.placeholder('viewerId'),
  campusId: sql.placeholder('campusId'),
};

export function getViewerValues(user: SessionUser) {
  return { viewerId: user.id, campusId: user.campusId };
}

/** SQL condition: `viewer` may see this owner. Unlike a join, it cannot change the scan's plan. */
export function isOwnerVisible(ownerId: SQLWrapper): SQL {
  return sql`(select ${isUserVisibleTo(viewer)} from ${users} where ${users.id} = ${ownerId})`;
}
