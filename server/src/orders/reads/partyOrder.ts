import type { CalendarDate } from '@quadside/core/common';
import { listAllowedActions, MAX_PICKUP_ATTEMPTS, type Order } from '@quadside/core/orders';
import { and, eq, isNull } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { transfers } from '../../payments/tables';
import { isOverdue } from '../availability';
import { getOrderState } from '../lifecycle/orderState';
import { getOrderRole } from '../orderRow';
import { orders } from '../tables';
import { type LoadedOrder, loadOrder } from './loadOrder';
import { toOrderRecord } from './orderRecord';

function listTransfers({ db }: Context, orderId: string, recipientId: string) {
  return db
    .select({
      kind: transfers.kind,
      cents: transfers.cents,
      isPending: isNull(transfers.completedAt).mapWith(Boolean),
    })
    .from(transfers)
    .where(and(eq(transfers.orderId, orderId), eq(transfers.recipientId, recipientId)))
    .orderBy(transfers.createdAt);
}

async function hasOverdueRental({ db }: Context, listingId: string, today: CalendarDate) {
  return (await db.$count(orders, and(eq(orders.listingId, listingId), isOverdue(today)))) > 0;
}

/** Returns `order` as `user` may read it. Throws a not-found error unless they are a party. */
export async function toPartyOrder(
  context: Context,
  user: SessionUser,
  order: LoadedOrder,
): Promise<Order> {
  const role = getOrderRole(order, user.id);
  const state = getOrderState(order, context.clock.now());
  const record = toOrderRecord(order);
  const isSettled = record.funds.heldCents < record.funds.chargedCents;
  const awaitsPickup = order.status === 'paid';
  return {
    role,
    actions: user.suspended ? [] : listAllowedActions(state, role),
    pickupCode: role === 'seller' && awaitsPickup ? order.pickupCode : null,
    pickupAttemptsLeft: MAX_PICKUP_ATTEMPTS - order.failedPickupAttempts,
    isItemOverdueElsewhere:
      order.kind === 'rental' &&
      awaitsPickup &&
      (await hasOverdueRental(context, order.listingId, state.today)),
    isPaymentProcessing: order.isPaymentProcessing,
    declineMessage: role === 'buyer' ? order.declineMessage : null,
    card: role === 'buyer' ? order.card : null,
    transfers: isSettled ? await listTransfers(context, order.id, user.id) : [],
    receipts: order.events.flatMap(({ id, receipt, createdAt }) =>
      receipt ? { id, kind: receipt.kind, createdAt: createdAt.toISOString() } : [],
    ),
    ...record,
  };
}

export async function getOrder(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<Order> {
  return toPartyOrder(context, user, await loadOrder(context, orderId));
}
