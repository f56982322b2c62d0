import type { ListingDetail } from '@quadside/core/listings';
import { OPEN_ORDER_STATUSES, type OrderStatus } from '@quadside/core/orders';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { selectAgreedPriceCents } from '../chat/offers/agreedPrice';
import type { Context } from '../context';
import { isExpiredHold, isOverdue } from '../orders/availability';
import { orders } from '../orders/tables';
import { definePreparedQuery } from '../platform/database';
import { createConflictError, createNotFoundError } from '../platform/errors';
import { selectAsJson } from '../platform/jsonRow';
import { isListingVisibleTo } from './conditions';
import { findMeetSpot } from './ownListings';
import { listings } from './tables';

interface OpenOrder {
  id: string;
  status: OrderStatus;
  buyerId: string;
  isOverdue: boolean;
}

const getDetailQuery = definePreparedQuery((db) => {
  const viewer = { id: sql.placeholder('viewerId'), campusId: sql.placeholder('campusId') };
  const now = sql.placeholder('now');
  const today = sql`(${now}::timestamptz at time zone ${sql.placeholder('timeZone')})::date`;
  const openOrders = sql<OpenOrder[] | null>`(
    select json_agg(json_build_object(
      'id', ${orders.id},
      'status', ${orders.status},
      'buyerId', ${orders.buyerId},
      'isOverdue', ${isOverdue(today)}
    ) order by ${orders.createdAt} desc)
    from ${orders}
    where ${orders.listingId} = ${listings.id}
      and ${inArray(orders.status, OPEN_ORDER_STATUSES).inlineParams()}
      and not ${isExpiredHold(now)}
  )`;
  return db
    .select({
      listing: selectAsJson({
        id: listings.id,
        type: listings.type,
        status: listings.status,
        title: listings.title,
        description: listings.description,
        category: listings.category,
        condition: listings.condition,
        courseCode: listings.courseCode,
        isbn: listings.isbn,
        unitPriceCents: listings.unitPriceCents,
        depositCents: listings.depositCents,
        minDays: listings.minDays,
        maxDays: listings.maxDays,
        photos: listings.photos,
        meetLat: listings.meetLat,
        meetLng: listings.meetLng,
        meetLabel: listings.meetLabel,
      }),
      publishedAt: listings.publishedAt,
      owner: selectAsJson(getMemberSummaryColumns(users)),
      agreedPriceCents: selectAgreedPriceCents(listings.id, viewer.id, now),
      openOrders,
    })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.id, sql.placeholder('listingId')), isListingVisibleTo(viewer)))
    .prepare('get_listing_detail');
});

export async function getListingDetail(
  { db, clock }: Context,
  user: SessionUser,
  listingId: string,
): Promise<ListingDetail> {
  const [row] = await getDetailQuery(db).execute({
    listingId,
    viewerId: user.id,
    campusId: user.campusId,
    timeZone: user.timeZone,
    now: clock.now(),
  });
  if (!row) throw createNotFoundError('listing');
  const { listing, owner, publishedAt, agreedPriceCents } = row;
  if (listing.status === 'draft')
    throw createConflictError('listing_is_draft', "This listing isn't published.");

  const { category, condition, unitPriceCents } = listing;
  const meetSpot = findMeetSpot(listing);
  // A moderator can hide a listing after its owner has turned it into an incomplete draft.
  if (!category || !condition || unitPriceCents === null || !publishedAt || !meetSpot)
    throw createNotFoundError('listing');

  const openOrders = row.openOrders ?? [];
  const isSellerOfReserved = listing.status === 'reserved' && owner.id === user.id;
  const viewerOrder = openOrders.find((order) => isSellerOfReserved || order.buyerId === user.id);
  const hasOtherHold = openOrders.some(
    (order) => order.status === 'pending_payment' && order.buyerId !== user.id,
  );
  return {
    ...listing,
    owner,
    agreedPriceCents,
    category,
    condition,
    unitPriceCents,
    meetSpot,
    publishedAt: publishedAt.toISOString(),
    isHeldByOther: listing.type === 'sale' && hasOtherHold,
    isOverdue: openOrders.some((order) => order.isOverdue),
    viewerOrder: viewerOrder ?? null,
  };
}
