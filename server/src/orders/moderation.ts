import { OPEN_ORDER_STATUSES, type OrderStatus } from '@quadside/core/orders';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { listings } from '../listings/tables';
import type { TransitionRequest } from './lifecycle/effects';
import { applyTransition } from './lifecycle/transition';
import { lockUserAndListings } from './memberLock';
import { type LoadedOrder, lockOrder } from './reads/loadOrder';
import { isParty } from './reads/ownOrder';
import { orders } from './tables';

type RequestByStatus = Partial<Record<OrderStatus, TransitionRequest>>;

const HIDING_REQUESTS: RequestByStatus = {
  pending_payment: { action: 'release_hold', actor: 'system' },
  paid: { action: 'cancel', actor: 'moderator' },
};

const SUSPENSION_REQUESTS: RequestByStatus = {
  ...HIDING_REQUESTS,
  picked_up: { action: 'escalate_suspension', actor: 'moderator' },
};

async function transitionOpenOrders(
  transaction: Context,
  condition: SQL | undefined,
  requestByStatus: RequestByStatus,
): Promise<void> {
  const rows = await transaction.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(condition, inArray(orders.status, OPEN_ORDER_STATUSES)));
  for (const { id } of rows) {
    const order = await lockOrder(transaction, id);
    const request = requestByStatus[order.status];
    if (request) await applyTransition(transaction, order, request);
  }
}

/** Ends the checkouts of a locked listing, and refunds its uncollected orders. */
export function applyHidingToOrders(transaction: Context, listingId: string): Promise<void> {
  return transitionOpenOrders(transaction, eq(orders.listingId, listingId), HIDING_REQUESTS);
}

/** Ends the checkouts of `userId`, refunds their uncollected orders and disputes their rentals. */
export async function applySuspensionToOrders(transaction: Context, userId: string): Promise<void> {
  await lockUserAndListings(transaction, userId);
  await transitionOpenOrders(transaction, isParty(userId), SUSPENSION_REQUESTS);
}

async function findDeferredRequest(
  { db }: Context,
  order: LoadedOrder,
): Promise<TransitionRequest | undefined> {
  // A moderator who dismisses the dispute of a suspension lets the rental continue.
  if (order.disputes.some((dispute) => dispute.reason === 'suspension')) return undefined;

  const suspendedCount = await db.$count(
    users,
    and(inArray(users.id, [order.buyerId, order.sellerId]), eq(users.suspended, true)),
  );
  if (suspendedCount > 0) return SUSPENSION_REQUESTS[order.status];

  const hiddenCount = await db.$count(
    listings,
    and(eq(listings.id, order.listingId), eq(listings.status, 'hidden')),
  );
  return hiddenCount > 0 ? HIDING_REQUESTS[order.status] : undefined;
}

/** Hiding and suspension skip a disputed order. This applies them once its dispute has ended. */
export async function applyDeferredModeration(
  transaction: Context,
  order: LoadedOrder,
): Promise<LoadedOrder> {
  const request = await findDeferredRequest(transaction, order);
  return request ? applyTransition(transaction, order, request) : order;
}
