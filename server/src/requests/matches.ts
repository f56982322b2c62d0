import { DAY_MS } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import {
  and,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  ne,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isActiveUser, isPostVisibleTo } from '../accounts/visibility';
import { campuses } from '../campuses/tables';
import type { Context } from '../context';
import { isListingActive } from '../listings/conditions';
import { listingCard } from '../listings/listingCard';
import { listings } from '../listings/tables';
import { notifyUser } from '../notifications/delivery';
import { getFirstRow } from '../platform/database';
import { listingTitleVector } from '../search/listingVectors';
import { sweepRows } from '../sweeps';
import { getOwnRequest } from './queries';
import { requestMatches, requests } from './tables';

const MAX_LISTED_MATCH_COUNT = 10;
// Each sweep compares only the listings published within this window.
const NEW_LISTING_WINDOW_MS = 2 * DAY_MS;

const requesters = alias(users, 'requesters');

/** SQL condition on `requests`, `listings` and the listing's owner in `users`. */
const isMatch = and(
  isListingActive,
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
  const rows = await context.db
    .select({ card: listingCard })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .innerJoin(requests, isMatch)
    .where(eq(requests.id, requestId))
    .orderBy(desc(listings.publishedAt))
    .limit(MAX_LISTED_MATCH_COUNT);
  return rows.map((row) => row.card);
}

/** Selects the matches that meet `condition` and that their request's owner has not been told of. */
function selectNewMatches({ db, clock }: Context, condition?: SQL) {
  const publishedDate = sql`(${listings.publishedAt} at time zone ${campuses.timeZone})::date`;
  const recordedMatch = db
    .select()
    .from(requestMatches)
    .where(
      and(eq(requestMatches.requestId, requests.id), eq(requestMatches.listingId, listings.id)),
    );
  return db
    .select({
      requestId: sql<string>`${requests.id}`.as('request_id'),
      listing: { id: listings.id, title: listings.title, ownerId: listings.ownerId },
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .innerJoin(campuses, eq(campuses.id, listings.campusId))
    .innerJoin(requests, isMatch)
    .innerJoin(requesters, eq(requesters.id, requests.ownerId))
    .where(
      and(
        condition,
        eq(requests.status, 'open'),
        isActiveUser(requesters),
        or(isNull(requests.wantedBy), gte(requests.wantedBy, publishedDate)),
        gt(listings.publishedAt, requests.createdAt),
        gt(listings.publishedAt, subMilliseconds(clock.now(), NEW_LISTING_WINDOW_MS)),
        notExists(recordedMatch),
      ),
    );
}

async function notifyRequestOwner(transaction: Context, requestId: string): Promise<void> {
  const { db } = transaction;
  const isRequest = eq(requests.id, requestId);
  // After the lock, the next query sees the matches that a concurrent sweep has recorded.
  const request = getFirstRow(
    await db.select().from(requests).where(isRequest).for('no key update'),
  );

  for (const { listing } of await selectNewMatches(transaction, isRequest)) {
    await db.insert(requestMatches).values({ requestId, listingId: listing.id });
    await notifyUser(transaction, {
      userId: request.ownerId,
      authorId: listing.ownerId,
      kind: 'alert',
      title: 'A listing matches your request',
      body: `“${listing.title}” was just posted. You asked for “${request.title}”.`,
      target: { type: 'listing', id: listing.id },
    });
  }
}

export function notifyNewMatches(context: Context): Promise<void> {
  const newMatches = selectNewMatches(context).as('new_matches');
  const isDue = inArray(
    requests.id,
    context.db.select({ id: newMatches.requestId }).from(newMatches),
  );
  return sweepRows(context, { idColumn: requests.id, isDue }, notifyRequestOwner);
}
