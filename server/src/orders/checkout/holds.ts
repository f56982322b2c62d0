import type { Order } from '@quadside/core/orders';
import { and, eq, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { definePreparedQuery } from '../../platform/database';
import { createNotFoundError } from '../../platform/errors';
import { isExpiredHold } from '../availability';
import { isPastDeadline } from '../lifecycle/orderState';
import { applyTransition } from '../lifecycle/transition';
import { type LoadedOrder, loadOrder, lockOrder } from '../reads/loadOrder';
import { toPartyOrder } from '../reads/partyOrder';
import { orders } from '../tables';
import { reconcilePayment } from './reconcilePayment';

const getExpiredHoldsQuery = definePreparedQuery((db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.listingId, sql.placeholder('listingId')),
        isExpiredHold(sql.placeholder('now')),
      ),
    )
    .prepare('list_expired_holds'),
);

export async function loadBuyerOrder(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<LoadedOrder> {
  const order = await loadOrder(context, orderId);
  if (order.buyerId !== user.id) throw createNotFoundError('order');
  return order;
}

/** Cancels a hold without asking the processor. A payment in progress keeps an unexpired hold. */
export function cancelHold(context: Context, orderId: string): Promise<LoadedOrder> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const isKept = order.isPaymentProcessing && !isPastDeadline(order, transaction.clock.now());
    if (order.status !== 'pending_payment' || isKept) return order;
    return applyTransition(transaction, order, { action: 'release_hold', actor: 'system' });
  });
}

/** Asks the processor first, so an unreported charge makes the order paid instead. */
async function endHold(context: Context, order: LoadedOrder): Promise<LoadedOrder> {
  await reconcilePayment(context, order, 'cancelIntent');
  return cancelHold(context, order.id);
}

export async function endExpiredHolds(context: Context, listingId: string): Promise<void> {
  const holds = await getExpiredHoldsQuery(context.db).execute({
    listingId,
    now: context.clock.now(),
  });
  for (const { id } of holds) await endHold(context, await loadOrder(context, id));
}

export async function releaseHold(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<Order> {
  const order = await loadBuyerOrder(context, user, orderId);
  return toPartyOrder(context, user, await endHold(context, order));
}
