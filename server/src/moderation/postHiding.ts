import { OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq, ne, notInArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { housingListings } from '../housing/tables';
import { listings } from '../listings/tables';
import { hasActiveOrder } from '../orders/availability';
import { cancelUncollectedOrders } from '../orders/moderation';
import { orders } from '../orders/tables';
import { requests } from '../requests/tables';
import type { PostReference } from './reportedContent';

const POST_TABLES = { listing: listings, housing: housingListings, request: requests };

function announcePostChange({ realtime }: Context, post: PostReference, campusId: string): void {
  if (post.type === 'housing') realtime.emit(`campus:${campusId}`, 'housing.update', {});
}

/** Hides `post` and returns the status to restore, or null if it was already hidden or deleted. */
export async function hidePost(transaction: Context, post: PostReference): Promise<string | null> {
  const table = POST_TABLES[post.type];
  const [row] = await transaction.db
    .select({ status: table.status, campusId: table.campusId })
    .from(table)
    .where(and(eq(table.id, post.id), notInArray(table.status, ['hidden', 'deleted'])))
    .for('no key update');
  if (!row) return null;

  await transaction.db.update(table).set({ status: 'hidden' }).where(eq(table.id, post.id));
  announcePostChange(transaction, post, row.campusId);
  if (post.type !== 'listing') return row.status;

  await cancelUncollectedOrders(transaction, { listingId: post.id });
  const isReleased = row.status === 'reserved' && !(await hasActiveOrder(transaction, post.id));
  return isReleased ? 'active' : row.status;
}

/** The order of a reserved or sold listing can change status while the listing is hidden. */
async function resolveSaleStatus({ db }: Context, listingId: string) {
  const saleOrders = await db
    .select({ status: orders.status })
    .from(orders)
    .where(and(eq(orders.listingId, listingId), ne(orders.status, 'cancelled')))
    .orderBy(orders.createdAt);
  const status = saleOrders.at(-1)?.status ?? 'cancelled';
  if (OPEN_ORDER_STATUSES.includes(status)) return 'reserved';
  if (status === 'completed') return 'sold';
  return status === 'refunded' ? 'draft' : 'active';
}

/** Restores `post`, unless its owner has deleted it since. */
export async function unhidePost(
  transaction: Context,
  post: PostReference,
  previousStatus: string,
): Promise<void> {
  const table = POST_TABLES[post.type];
  const status = ['reserved', 'sold'].includes(previousStatus)
    ? await resolveSaleStatus(transaction, post.id)
    : previousStatus;
  const [row] = await transaction.db
    .update(table)
    .set({ status: sql`${status}` })
    .where(and(eq(table.id, post.id), eq(table.status, 'hidden')))
    .returning({ campusId: table.campusId });
  if (row) announcePostChange(transaction, post, row.campusId);
}
