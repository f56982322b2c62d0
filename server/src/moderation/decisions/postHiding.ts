import { OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { emitHousingUpdate } from '../../housing/events';
import { housingListings } from '../../housing/tables';
import { listings } from '../../listings/tables';
import { hasActiveOrder } from '../../orders/availability';
import { applyHidingToOrders } from '../../orders/moderation';
import { orders } from '../../orders/tables';
import { getFirstRow } from '../../platform/database';
import { requests } from '../../requests/tables';
import type { PostReference } from '../reports/reportedContent';

const POST_TABLES = { listing: listings, housing: housingListings, request: requests };

function emitPostUpdate(transaction: Context, post: PostReference, campusId: string): void {
  if (post.type === 'housing') emitHousingUpdate(transaction, campusId);
}

async function lockPost({ db }: Context, post: PostReference) {
  const table = POST_TABLES[post.type];
  const rows = await db
    .select({ status: table.status, campusId: table.campusId })
    .from(table)
    .where(eq(table.id, post.id))
    .for('no key update');
  return getFirstRow(rows);
}

/** Hides `post` and returns the status to restore, or null if it was already hidden or deleted. */
export async function hidePost(transaction: Context, post: PostReference): Promise<string | null> {
  const table = POST_TABLES[post.type];
  const row = await lockPost(transaction, post);
  if (row.status === 'hidden' || row.status === 'deleted') return null;

  await transaction.db.update(table).set({ status: 'hidden' }).where(eq(table.id, post.id));
  emitPostUpdate(transaction, post, row.campusId);
  if (post.type !== 'listing') return row.status;

  await applyHidingToOrders(transaction, post.id);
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
  const row = await lockPost(transaction, post);
  if (row.status !== 'hidden') return;

  const status = ['reserved', 'sold'].includes(previousStatus)
    ? await resolveSaleStatus(transaction, post.id)
    : previousStatus;
  await transaction.db
    .update(table)
    .set({ status: sql`${status}` })
    .where(eq(table.id, post.id));
  emitPostUpdate(transaction, post, row.campusId);
}
