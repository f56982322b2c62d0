import type { ListingCard } from '@quadside/core/listings';
import type { SearchCriteria } from '@quadside/core/search';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isPostVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { listingCard } from '../listings/listingCard';
import { listings } from '../listings/tables';
import { buildFilters, passesFilters } from './filters';
import { listingSearchVector } from './listingVectors';
import { matchesText } from './textQuery';

export const MAX_MATCH_COUNT = 100;

/** Lists other members' listings that match `criteria` and `condition`, newest first. */
export function listMatches(
  { db, clock }: Context,
  user: Pick<SessionUser, 'id' | 'campusId' | 'timeZone'>,
  criteria: SearchCriteria,
  condition: SQL | undefined,
): Promise<{ card: ListingCard; ownerId: string }[]> {
  const filters = buildFilters(criteria, clock, user.timeZone);
  return db
    .select({ card: listingCard, ownerId: listings.ownerId })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        condition,
        passesFilters(filters),
        criteria.text ? matchesText(listingSearchVector, criteria.text) : undefined,
        ne(listings.ownerId, user.id),
        isPostVisibleTo(user, listings),
      ),
    )
    .orderBy(desc(listings.publishedAt))
    .limit(MAX_MATCH_COUNT)
    .execute(Object.assign({}, ...filters.map((filter) => filter.values)));
}
