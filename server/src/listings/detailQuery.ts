import { OPEN_ORDER_STATUSES, type OrderStatus } from '@quadside/core/orders';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { selectAgreedPriceCents } from '../chat/offers/agreedPrice';
import { isExpiredHold, isOverdue } from '../orders/availability';
import { orders } from '../orders/tables';
import { type Database, definePreparedQuery } from '../platform/database';
import { selectAsJson } from '../platform/jsonRow';
import { runPipelinedRead } from '../platform/pipelinedReads';
import { isListingVisibleTo } from './conditions';
import { listings } from './tables';

type DetailLookup = {
  listingId: string;
  viewerId: string;
  campusId: string;
  timeZone: string;
  now: Date;
};

interface OpenOrder {
  id: string;
  status: OrderStatus;
  buyerId: string;
  isOverdue: boolean;
}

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

const detailRow = selectAsJson({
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
  publishedAt: listings.publishedAt,
  owner: selectAsJson(getMemberSummaryColumns(users)),
  agreedPriceCents: selectAgreedPriceCents(listings.id, viewer.id, now),
  openOrders,
});

const getDetailQuery = definePreparedQuery((db) =>
  db
    .select({ listing: detailRow })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.id, sql.placeholder('listingId')), isListingVisibleTo(viewer)))
    .prepare('get_listing_detail'),
);

/** Returns the listing with its owner and its open orders, if the viewer may open it. */
export async function findDetailRow(db: Database, lookup: DetailLookup) {
  const [row] = await runPipelinedRead(db, (connection) =>
    getDetailQuery(connection).execute(lookup),
  );
  return row?.listing;
}
