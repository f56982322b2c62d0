import { OPEN_ORDER_STATUSES, type OrderStatus } from '@quadside/core/orders';
import DataLoader from 'dataloader';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { selectAgreedPriceCents } from '../chat/offers/agreedPrice';
import { isExpiredHold, isOverdue } from '../orders/availability';
import { orders } from '../orders/tables';
import { type Database, definePreparedQuery } from '../platform/database';
import { selectAsJson } from '../platform/jsonRow';
import { isListingVisibleTo } from './conditions';
import { listings } from './tables';

interface DetailLookup {
  listingId: string;
  viewerId: string;
  campusId: string;
  timeZone: string;
  now: Date;
}

interface OpenOrder {
  id: string;
  status: OrderStatus;
  buyerId: string;
  isOverdue: boolean;
}

/** One row for each `DetailLookup` of a batch. */
const lookups = sql`rows from (
  json_to_recordset(${sql.placeholder('lookups')})
    as ("listingId" uuid, "viewerId" uuid, "campusId" uuid, "timeZone" text, now timestamptz)
) with ordinality as lookup`;

const viewer = { id: sql`lookup."viewerId"`, campusId: sql`lookup."campusId"` };
const now = sql`lookup.now`;
const today = sql`(${now} at time zone lookup."timeZone")::date`;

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
  publishedAt: sql<string | null>`${listings.publishedAt}`,
  owner: selectAsJson(getMemberSummaryColumns(users)),
  agreedPriceCents: selectAgreedPriceCents(listings.id, viewer.id, now),
  openOrders,
});

type DetailRow = typeof detailRow extends SQL<infer Row> ? Row : never;

const visibleDetailRow = sql<DetailRow | null>`(
  select ${detailRow}
  from ${listings} join ${users} on ${eq(users.id, listings.ownerId)}
  where ${and(eq(listings.id, sql`lookup."listingId"`), isListingVisibleTo(viewer))}
)`;

// Starting this statement costs more than running it, so simultaneous requests share one call.
const getLoader = definePreparedQuery((db) => {
  const statement = db
    .select({ listing: visibleDetailRow })
    .from(lookups)
    .orderBy(sql`ordinality`)
    .prepare('list_listing_details');
  return new DataLoader(
    (batch: readonly DetailLookup[]) => statement.execute({ lookups: JSON.stringify(batch) }),
    { cache: false, batchScheduleFn: setImmediate },
  );
});

/** Returns the listing with its owner and its open orders, or null if the viewer may not open it. */
export async function findDetailRow(db: Database, lookup: DetailLookup): Promise<DetailRow | null> {
  return (await getLoader(db).load(lookup)).listing;
}
