import type { MeetSpot } from '@quadside/core/campuses';
import {
  type CheckoutInput,
  computeHoldDeadline,
  MAX_HOLDS_PER_BUYER,
  type Order,
} from '@quadside/core/orders';
import { and, eq, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { isActiveUser, isPostVisibleTo } from '../../accounts/visibility';
import { selectAgreedPriceCents } from '../../chat/offers/agreedPrice';
import { type Context, runTransaction } from '../../context';
import { isListingPublished } from '../../listings/conditions';
import { listings } from '../../listings/tables';
import { attachPhotos } from '../../media/attachments';
import { assertPaymentsAvailable } from '../../payments/processorCalls';
import { definePreparedQuery } from '../../platform/database';
import { ApiError, createConflictError, createNotFoundError } from '../../platform/errors';
import { selectAsJson } from '../../platform/jsonRow';
import { buyers, loadOrder } from '../reads/loadOrder';
import { toPartyOrder } from '../reads/partyOrder';
import { orders } from '../tables';
import { cancelHold, endExpiredHolds } from './holds';
import {
  buildQuote,
  createDatesTakenError,
  createListingUnavailableError,
  type Quote,
} from './quote';

// The lock on the buyer serializes their checkouts, which makes the count of their holds exact.
const getListingLockQuery = definePreparedQuery((db) =>
  db
    .select({
      listing: selectAsJson({
        id: listings.id,
        ownerId: listings.ownerId,
        type: listings.type,
        status: listings.status,
        unitPriceCents: sql<number>`${listings.unitPriceCents}`,
        depositCents: listings.depositCents,
        minDays: listings.minDays,
        maxDays: listings.maxDays,
        agreedPriceCents: selectAgreedPriceCents(listings.id, buyers.id, sql.placeholder('now')),
        canOwnerBePaid: users.payoutsEnabled,
        snapshot: selectAsJson({
          title: listings.title,
          description: listings.description,
          photos: listings.photos,
          meetSpot: sql<MeetSpot>`json_build_object(
          'lat', ${listings.meetLat}, 'lng', ${listings.meetLng}, 'label', ${listings.meetLabel})`,
        }),
      }),
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .innerJoin(buyers, eq(buyers.id, sql.placeholder('buyerId')))
    .where(
      and(
        eq(listings.id, sql.placeholder('listingId')),
        isListingPublished,
        isActiveUser(buyers),
        isPostVisibleTo(buyers, listings),
      ),
    )
    .for('no key update', { of: [listings, buyers] })
    .prepare('lock_listing_for_checkout'),
);

const getActiveHoldsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: orders.id,
      listingId: orders.listingId,
      startDate: orders.startDate,
      endDate: orders.endDate,
      totalCents: orders.totalCents,
      isPaymentProcessing: orders.isPaymentProcessing,
    })
    .from(orders)
    .where(
      sql`${orders.buyerId} = ${sql.placeholder('buyerId')}
        and ${orders.status} = 'pending_payment'
        and ${orders.deadlineAt} > ${sql.placeholder('now')}`,
    )
    .prepare('list_active_holds'),
);

const getHoldInsertQuery = definePreparedQuery((db) =>
  db
    .insert(orders)
    .values({
      status: 'pending_payment',
      campusId: sql.placeholder('campusId'),
      listingId: sql.placeholder('listingId'),
      buyerId: sql.placeholder('buyerId'),
      sellerId: sql.placeholder('sellerId'),
      kind: sql.placeholder('kind'),
      title: sql.placeholder('title'),
      description: sql.placeholder('description'),
      photos: sql.placeholder('photos'),
      meetSpot: sql.placeholder('meetSpot'),
      itemCents: sql.placeholder('itemCents'),
      depositCents: sql.placeholder('depositCents'),
      feeCents: sql.placeholder('feeCents'),
      totalCents: sql.placeholder('totalCents'),
      createdAt: sql.placeholder('createdAt'),
      deadlineAt: sql.placeholder('deadlineAt'),
      startDate: sql.placeholder('startDate'),
      endDate: sql.placeholder('endDate'),
    })
    .onConflictDoNothing()
    .returning({ id: orders.id })
    .prepare('insert_hold'),
);

async function lockListing({ db, clock }: Context, user: SessionUser, listingId: string) {
  const [row] = await getListingLockQuery(db).execute({
    listingId,
    buyerId: user.id,
    now: clock.now(),
  });
  if (!row) throw createNotFoundError('listing');
  const { listing } = row;
  if (listing.ownerId === user.id)
    throw createConflictError('own_listing', 'This is your own listing.');
  if (listing.status !== 'active') throw createListingUnavailableError();
  return listing;
}

/**
 * Returns the id of the buyer's hold on the listing if it can be resumed. A hold with other dates
 * or a higher price is cancelled instead. Throws if there is no room for a new hold.
 */
async function resolveExistingHolds(
  transaction: Context,
  buyerId: string,
  listingId: string,
  { startDate, endDate, totalCents }: Quote,
): Promise<string | undefined> {
  const holds = await getActiveHoldsQuery(transaction.db).execute({
    buyerId,
    now: transaction.clock.now(),
  });
  const hold = holds.find((candidate) => candidate.listingId === listingId);
  if (!hold) {
    if (holds.length < MAX_HOLDS_PER_BUYER) return undefined;
    throw createConflictError(
      'too_many_holds',
      `You have ${MAX_HOLDS_PER_BUYER} checkouts open. Finish one, or wait a few minutes.`,
    );
  }

  const hasSameDates = hold.startDate === startDate && hold.endDate === endDate;
  if (hold.isPaymentProcessing || (hasSameDates && hold.totalCents <= totalCents)) return hold.id;
  await cancelHold(transaction, hold.id);
  return undefined;
}

async function createHold(transaction: Context, user: SessionUser, input: CheckoutInput) {
  const listing = await lockListing(transaction, user, input.listingId);
  const quote = await buildQuote(transaction, user, listing, input);
  if (quote.totalCents > 0) {
    assertPaymentsAvailable(transaction);
    if (!listing.canOwnerBePaid)
      throw createConflictError('seller_not_payable', "This member can't take payments right now.");
  }
  const resumedOrderId = await resolveExistingHolds(transaction, user.id, listing.id, quote);
  if (resumedOrderId) return loadOrder(transaction, resumedOrderId);

  const createdAt = transaction.clock.now();
  const [order] = await getHoldInsertQuery(transaction.db).execute({
    campusId: user.campusId,
    listingId: listing.id,
    buyerId: user.id,
    sellerId: listing.ownerId,
    kind: listing.type,
    createdAt,
    deadlineAt: computeHoldDeadline(createdAt),
    ...listing.snapshot,
    ...quote,
  });
  if (!order) {
    throw listing.type === 'rental'
      ? createDatesTakenError()
      : createConflictError('item_held', 'Someone is checking out. Try again in a few minutes.');
  }
  const [hold] = await Promise.all([
    loadOrder(transaction, order.id),
    attachPhotos(transaction, order.id, listing.snapshot.photos),
  ]);
  return hold;
}

function isOverlapError(error: unknown): boolean {
  return error instanceof ApiError && ['item_held', 'dates_taken'].includes(error.code);
}

export async function createOrder(
  context: Context,
  user: SessionUser,
  input: CheckoutInput,
): Promise<Order> {
  const attemptHold = () =>
    runTransaction(context, (transaction) => createHold(transaction, user, input));
  const hold = await attemptHold().catch(async (error: unknown) => {
    if (!isOverlapError(error)) throw error;
    // The overlapping hold may have expired, and the next buyer should not wait for the sweep.
    await endExpiredHolds(context, input.listingId);
    return attemptHold();
  });
  return toPartyOrder(context, user, hold);
}
