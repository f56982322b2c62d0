import type { MeetSpot } from '@quadside/core/campuses';
import type { Category, Condition, ListingDetail } from '@quadside/core/listings';
import { OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq, exists, inArray, ne, not, or, type SQL, sql } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { isPostVisibleTo, type Viewer } from '../accounts/visibility';
import { selectAgreedPriceCents } from '../chat/agreedPrice';
import type { Context } from '../context';
import { isExpiredHold, isOverdue } from '../orders/availability';
import { orders } from '../orders/tables';
import { definePreparedQuery } from '../platform/database';
import { createConflictError, createNotFoundError } from '../platform/errors';
import { listings } from './tables';

/** SQL condition: `viewer` may open the listing. The query must join its owner as `users`. */
export function isListingVisibleTo(viewer: Viewer): SQL | undefined {
  return and(
    isPostVisibleTo(viewer, listings),
    or(
      sql`${listings.status} in ('active', 'reserved', 'sold')`,
      sql`(${listings.ownerId} = ${viewer.id} and ${listings.status} <> 'deleted')`,
    ),
  );
}

const getDetailQuery = definePreparedQuery((db) => {
  const viewer = { id: sql.placeholder('viewerId'), campusId: sql.placeholder('campusId') };
  const now = sql.placeholder('now');
  const today = sql`(${now}::timestamptz at time zone ${sql.placeholder('timeZone')})::date`;
  const isOpenOrder = and(
    eq(orders.listingId, listings.id),
    inArray(orders.status, OPEN_ORDER_STATUSES),
    not(isExpiredHold(now)),
  );
  const hasOpenOrder = (...conditions: SQL[]) =>
    exists(
      db
        .select({ id: orders.id })
        .from(orders)
        .where(and(isOpenOrder, ...conditions)),
    ).mapWith(Boolean);
  const isViewerParty = or(
    eq(orders.buyerId, viewer.id),
    sql`(${orders.sellerId} = ${viewer.id} and ${listings.status} = 'reserved')`,
  );
  return db
    .select({
      id: listings.id,
      type: listings.type,
      status: listings.status,
      title: listings.title,
      description: listings.description,
      category: sql<Category>`${listings.category}`,
      condition: sql<Condition>`${listings.condition}`,
      courseCode: listings.courseCode,
      isbn: listings.isbn,
      unitPriceCents: sql<number>`${listings.unitPriceCents}`,
      depositCents: listings.depositCents,
      minDays: listings.minDays,
      maxDays: listings.maxDays,
      photos: listings.photos,
      meetSpot: sql<MeetSpot>`json_build_object('lat', ${listings.meetLat}, 'lng', ${listings.meetLng}, 'label', ${listings.meetLabel})`,
      publishedAt: listings.publishedAt,
      owner: getMemberSummaryColumns(users),
      isHeldByOther: hasOpenOrder(
        eq(orders.kind, 'sale'),
        eq(orders.status, 'pending_payment'),
        ne(orders.buyerId, viewer.id),
      ),
      isOverdue: hasOpenOrder(isOverdue(today)),
      agreedPriceCents: selectAgreedPriceCents(listings.id, viewer.id, now),
      viewerOrder: sql<ListingDetail['viewerOrder']>`(
        select json_build_object('id', ${orders.id}, 'status', ${orders.status}) from ${orders}
        where ${and(isOpenOrder, isViewerParty)}
        order by ${orders.createdAt} desc limit 1
      )`,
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
  if (row.status === 'draft' || !row.publishedAt)
    throw createConflictError('listing_is_draft', "This listing isn't published.");
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}
