import { formatCount } from '@quadside/core/common';
import { formatSearchName } from '@quadside/core/search';
import { and, eq, exists, gte, inArray, isNull, or, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { campuses } from '../../campuses/tables';
import type { Context } from '../../context';
import { listings } from '../../listings/tables';
import { listingSearchVector } from '../listingVectors';
import { listMatches } from '../savedSearchMatches';
import { savedSearches } from '../tables';
import { toTsquery } from '../textQuery';
import { formatCardPrice } from './alertEmails';
import { sendAlert } from './sendAlert';

/** Narrows the searches with alerts by campus and text in one query, before each is run in full. */
function listCandidateSearches({ db }: Context, listingIds: string[]) {
  const textMatches = db
    .select({ id: listings.id })
    .from(listings)
    .where(
      and(
        inArray(listings.id, listingIds),
        eq(listings.campusId, users.campusId),
        or(
          isNull(savedSearches.textQuery),
          sql`${listingSearchVector} @@ ${toTsquery(savedSearches.textQuery)}`,
        ),
      ),
    );
  return db
    .select({
      search: savedSearches,
      user: { id: users.id, campusId: users.campusId, timeZone: campuses.timeZone },
      currency: campuses.currency,
    })
    .from(savedSearches)
    .innerJoin(users, eq(users.id, savedSearches.userId))
    .innerJoin(campuses, eq(campuses.id, users.campusId))
    .where(and(eq(savedSearches.hasAlert, true), eq(users.suspended, false), exists(textMatches)));
}

/** Sends one notification for each saved search that any of the new `listingIds` matches. */
export async function alertSavedSearchOwners(
  context: Context,
  listingIds: string[],
): Promise<void> {
  for (const { search, user, currency } of await listCandidateSearches(context, listingIds)) {
    const isNew = and(
      inArray(listings.id, listingIds),
      gte(listings.publishedAt, search.createdAt),
    );
    const matches = await listMatches(context, user, search.criteria, isNew);
    const [newest, ...others] = matches;
    if (!newest) continue;

    const summary = `${newest.card.title} · ${formatCardPrice(newest.card, currency)}`;
    const notification = {
      userId: user.id,
      authorId: newest.ownerId,
      title: `${formatCount(matches.length, 'new match', 'new matches')} for “${formatSearchName(search.criteria)}”`,
      body: others.length > 0 ? `${summary}, and ${others.length} more` : summary,
      target: { type: 'savedSearch', id: search.id },
      collapseKey: `savedSearch:${search.id}`,
    } as const;
    const cards = matches.map((match) => match.card);
    await sendAlert(context, notification, 'published', cards);
  }
}
