import { DAY_MS } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { and, desc, eq, gt, gte, isNull, ne, or, sql } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isPostVisibleTo } from '../accounts/visibility';
import { campuses } from '../campuses/tables';
import { type Context, runTransaction } from '../context';
import { listingCardColumns } from '../listings/listingCard';
import { listings } from '../listings/tables';
import { notifyUser } from '../notifications/delivery';
import { listingTitleVector } from '../search/listingVectors';
import { getOwnRequest } from './queries';
import { requestMatches, requests } from './tables';

const MAX_LISTED_MATCH_COUNT = 10;
// Each sweep compares only the listings published within this window.
const NEW_LISTING_WINDOW_MS = 2 * DAY_MS;

/** SQL condition on `requests`, `listings` and the listing's owner in `users`. */
const isMatch = and(
  eq(listings.status, 'active'),
  sql`${listingTitleVector} @@ ${requests.matchQuery}`,
  or(isNull(requests.maxBudgetCents), gte(requests.maxBudgetCents, listings.unitPriceCents)),
  ne(listings.ownerId, requests.ownerId),
  isPostVisibleTo({ id: requests.ownerId, campusId: requests.campusId }, listings),
);

export async function listRequestMatches(
  context: Context,
  user: SessionUser,
  requestId: string,
): Promise<ListingCard[]> {
  await getOwnRequest(context, user, requestId);
  return context.db
    .select(listingCardColumns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .innerJoin(requests, isMatch)
    .where(eq(requests.id, requestId))
    .orderBy(desc(listings.publishedAt))
    .limit(MAX_LISTED_MATCH_COUNT);
}

/** Records the matches that are not recorded yet. The primary key makes each one return once. */
function claimNewMatches({ db, clock }: Context) {
  const publishedDate = sql`(${listings.publishedAt} at time zone ${campuses.timeZone})::date`;
  const candidates = db
    .select({ requestId: requests.id, listingId: listings.id })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .innerJoin(campuses, eq(campuses.id, listings.campusId))
    .innerJoin(requests, isMatch)
    .where(
      and(
        eq(requests.status, 'open'),
        or(isNull(requests.wantedBy), gte(requests.wantedBy, publishedDate)),
        gt(listings.publishedAt, requests.createdAt),
        gt(listings.publishedAt, new Date(clock.now().getTime() - NEW_LISTING_WINDOW_MS)),
      ),
    )
    // Concurrent sweeps insert in the same order, so they cannot deadlock.
    .orderBy(requests.id, listings.id);
  const claimed = db
    .$with('claimed')
    .as(db.insert(requestMatches).select(candidates).onConflictDoNothing().returning());
  return db
    .with(claimed)
    .select({
      userId: requests.ownerId,
      requestTitle: requests.title,
      listingId: listings.id,
      listingTitle: listings.title,
    })
    .from(claimed)
    .innerJoin(requests, eq(requests.id, claimed.requestId))
    .innerJoin(listings, eq(listings.id, claimed.listingId));
}

export function notifyNewMatches(context: Context): Promise<void> {
  return runTransaction(context, async (transaction) => {
    for (const { userId, requestTitle, listingId, listingTitle } of await claimNewMatches(
      transaction,
    )) {
      await notifyUser(transaction, {
        userId,
        kind: 'alert',
        title: 'A listing matches your request',
        body: `“${listingTitle}” was just posted. You asked for “${requestTitle}”.`,
        target: { type: 'listing', id: listingId },
      });
    }
  });
}
