import { formatMoney } from '@quadside/core/common';
import {
  type DisputeDecision,
  getDivisibleCents,
  type OrderRecord,
  type OrderStatus,
} from '@quadside/core/orders';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import {
  createConflictError,
  createFieldError,
  createForbiddenError,
  createNotFoundError,
} from '../platform/errors';
import type { TransitionRequest } from './lifecycle/effects';
import { applyTransition } from './lifecycle/transition';
import { isParty } from './reads/listOrders';
import { type LoadedOrder, loadOrder, lockOrder } from './reads/loadOrder';
import { toOrderRecord } from './reads/orderRecord';
import { orders } from './tables';

/** Applies to each order that matches `condition` the request listed for its status. */
async function transitionOrders(
  transaction: Context,
  condition: SQL | undefined,
  requestByStatus: Map<OrderStatus, TransitionRequest>,
): Promise<void> {
  const rows = await transaction.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(condition, inArray(orders.status, [...requestByStatus.keys()])))
    .orderBy(orders.listingId);
  for (const { id } of rows) {
    const order = await lockOrder(transaction, id);
    const request = requestByStatus.get(order.status);
    if (request) await applyTransition(transaction, order, request);
  }
}

/** Ends the checkouts and refunds the paid orders of a listing, or of a user in either role. */
export function cancelUncollectedOrders(
  transaction: Context,
  target: { listingId: string } | { userId: string },
): Promise<void> {
  return transitionOrders(
    transaction,
    'listingId' in target ? eq(orders.listingId, target.listingId) : isParty(target.userId),
    new Map([
      ['pending_payment', { action: 'release_hold', actor: 'system' }],
      ['paid', { action: 'cancel', actor: 'moderator' }],
    ]),
  );
}

/** Sends the rentals that `userId` has borrowed or lent out to the dispute queue. */
export function escalateActiveRentals(transaction: Context, userId: string): Promise<void> {
  return transitionOrders(
    transaction,
    isParty(userId),
    new Map([['picked_up', { action: 'escalate_suspension', actor: 'moderator' }]]),
  );
}

/** Moderators see only the orders of their campus that have been disputed. */
function assertVisibleToModerator(order: LoadedOrder, moderator: SessionUser): void {
  if (order.campusId !== moderator.campusId || order.disputes.length === 0)
    throw createNotFoundError('order');
}

export async function getOrderForModerator(
  context: Context,
  moderator: SessionUser,
  orderId: string,
): Promise<OrderRecord> {
  const order = await loadOrder(context, orderId);
  assertVisibleToModerator(order, moderator);
  return toOrderRecord(order);
}

interface DecisionInput {
  orderId: string;
  disputeId: string;
  decision: DisputeDecision;
  note: string;
}

/** Applies `decision` to the open dispute `disputeId`, and tells both parties with `note`. */
export async function decideDispute(
  transaction: Context,
  moderator: SessionUser,
  { orderId, disputeId, decision, note }: DecisionInput,
): Promise<OrderRecord> {
  const order = await lockOrder(transaction, orderId);
  assertVisibleToModerator(order, moderator);
  if ([order.buyerId, order.sellerId].includes(moderator.id))
    throw createForbiddenError('own_case', 'Another moderator has to decide your own order.');
  if (!order.disputes.some(({ id, outcome }) => id === disputeId && outcome === null))
    throw createConflictError('already_decided', 'This dispute has already been closed.');

  const refundCents = decision.type === 'split' ? decision.refundCents : undefined;
  if (refundCents !== undefined && refundCents > getDivisibleCents(order)) {
    const maximum = formatMoney(getDivisibleCents(order), order.currency);
    throw createFieldError({ refundCents: `A split can refund at most ${maximum}.` });
  }
  const decidedOrder = await applyTransition(transaction, order, {
    action: `decide_${decision.type}`,
    actor: 'moderator',
    refundCents,
    decisionNote: note,
  });
  return toOrderRecord(decidedOrder);
}
