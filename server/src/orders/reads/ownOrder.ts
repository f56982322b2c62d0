import type { OrderRole } from '@quadside/core/orders';
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { createNotFoundError } from '../../platform/errors';
import { type OrderRow, orders } from '../tables';

/** SQL condition on `orders`: `userId` has `role`, or either role when it is omitted. */
export function isParty(userId: string, role?: OrderRole): SQL | undefined {
  const conditionByRole = {
    buyer: eq(orders.buyerId, userId),
    seller: eq(orders.sellerId, userId),
  };
  return role ? conditionByRole[role] : or(conditionByRole.buyer, conditionByRole.seller);
}

/** Reads the row of an order. Throws a not-found error unless `user` is a party to it. */
export async function getOwnOrder(
  { db }: Context,
  user: SessionUser,
  orderId: string,
): Promise<OrderRow> {
  const [order] = await db
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), isParty(user.id)));
  if (!order) throw createNotFoundError('order');
  return order;
}
