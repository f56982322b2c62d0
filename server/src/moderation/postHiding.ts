import { OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { housingListings } from '../housing/tables';
import { listings } from '../listings/tables';
import { cancelUncollectedOrders } from '../orders/moderation';
import { orders } from '../orders/tables';
import { requests } from '../requests/tables';
import type { PostReference } from './reportedContent';

const POST_TABLES = { listing: listings, housing: housingListings, request: requests };

function announcePostChange({ realtime }: Context, post: PostReference, campusId: string): void {
  if (post.type === 'housing') realtime.emit(`campus:${campusId}`, 'housing.update', {});
}

/** Hides `post` and returns its previous status, or null if it was already hidden or deleted. */
export async function hidePost(transaction: Context, post: PostReference): Promise<string | null> {
  const table = POST_TABLES[post.type];
  const [row] = await transaction.db
    .select({ status: table.status, campusId: table.campusId })
    .from(table)
    .where(and(eq(table.id, post.id), notInArray(table.status, ['hidden', 'deleted'])))
    .for('no key update');
  if (!row) return null;

  await transaction.db.update(table).set({ status: 'hidden' }).where(eq(table.id, post.id));
  if (post.type === 'listing') await cancelUncollectedOrders(transaction, { listingId: post.id });
  announcePostChange(transaction, post, row.campusId);
  return row.status;
}

/** The order that reserved a listing can be cancelled or settled while the listing is hidden. */
async function resolveReservedStatus({ db }: Context, listingId: string) {
  const paidOrders = await db
    .select({ status: orders.status })
    .from(orders)
    .where(and(eq(orders.listingId, listingId), isNotNull(orders.paidAt)))
    .orderBy(orders.paidAt);
  const status = paidOrders.at(-1)?.status ?? 'cancelled';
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
  const status =
    previousStatus === 'reserved'
      ? await resolveReservedStatus(transaction, post.id)
      : previousStatus;
  const [row] = await transaction.db
    .update(table)
    .set({ status: sql`${status}` })
    .where(and(eq(table.id, post.id), eq(table.status, 'hidden')))
    .returning({ campusId: table.campusId });
  if (row) announcePostChange(transaction, post, row.campusId);
}
