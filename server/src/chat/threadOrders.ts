import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { type OrderRow, orders } from '../orders/tables';
import { createNotFoundError } from '../platform/errors';
import { type ThreadRow, threads } from './tables';

/** SQL condition on `threads`: the thread between the two parties of `order`. */
export function isThreadOfOrder(order: Pick<OrderRow, 'listingId' | 'buyerId'>) {
  return and(eq(threads.listingId, order.listingId), eq(threads.inquirerId, order.buyerId));
}

export async function getOwnOrder(
  { db }: Context,
  user: SessionUser,
  orderId: string,
): Promise<OrderRow> {
  const [order] = await db
    .select()
    .from(orders)
    .where(
      and(eq(orders.id, orderId), or(eq(orders.buyerId, user.id), eq(orders.sellerId, user.id))),
    );
  if (!order) throw createNotFoundError('order');
  return order;
}

/** Lists the paid orders that the thread's inquirer placed on its listing, oldest first. */
export async function listThreadOrders({ db }: Context, thread: ThreadRow): Promise<OrderRow[]> {
  if (!thread.listingId) return [];
  return db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.listingId, thread.listingId),
        eq(orders.buyerId, thread.inquirerId),
        isNotNull(orders.paidAt),
      ),
    )
    .orderBy(orders.startDate, orders.paidAt);
}
