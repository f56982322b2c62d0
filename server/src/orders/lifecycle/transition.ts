import type { ListingStatus } from '@quadside/core/listings';
import { getNextStatus } from '@quadside/core/orders';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users } from '../../accounts/tables';
import { updateUserAndTier } from '../../accounts/trustTier';
import type { Context } from '../../context';
import { listings } from '../../listings/tables';
import { detachPhotos } from '../../media/attachments';
import { recordFundsChange } from '../../payments/ledger';
import { definePreparedQuery } from '../../platform/database';
import { insertRow, updateRow } from '../../platform/rowWrites';
import { notifyParties } from '../messages/notifyParties';
import { findNextReminderTime } from '../messages/reminderSchedule';
import { emitOrderUpdate } from '../orderRow';
import { type LoadedOrder, loadOrder } from '../reads/loadOrder';
import { emailReceipts } from '../receipts/receipts';
import { disputes, type OrderEventRow, orderEvents, orders } from '../tables';
import { computeEffects, type Effects, type OrderChanges, type TransitionRequest } from './effects';
import { assertActionAllowed, getFunds, getOpenDispute, getOrderState } from './orderState';

const getListingUpdateQuery = definePreparedQuery((db) =>
  db
    .update(listings)
    .set({ status: sql`${sql.placeholder('status')}` })
    .where(
      and(
        eq(listings.id, sql.placeholder('listingId')),
        notInArray(listings.status, ['hidden', 'deleted']),
      ),
    )
    .prepare('update_sale_listing_status'),
);

/** Writes `changes` to a locked order and tells both parties' devices. */
export async function updateOrder(
  transaction: Context,
  order: LoadedOrder,
  changes: OrderChanges,
): Promise<LoadedOrder> {
  await updateRow(transaction.db, orders, order.id, changes);
  emitOrderUpdate(transaction, order);
  return { ...order, ...changes };
}

async function updateListingStatus({ db }: Context, listingId: string, status: ListingStatus) {
  await getListingUpdateQuery(db).execute({ listingId, status });
}

async function updateDisputes(
  { db, clock }: Context,
  order: LoadedOrder,
  { newDispute, disputeOutcome }: Effects,
  decisionNote: string | undefined,
) {
  if (newDispute) {
    const openedAt = clock.now();
    await db.insert(disputes).values({
      ...newDispute,
      orderId: order.id,
      previousStatus: order.status,
      previousDeadlineAt: order.deadlineAt ?? openedAt,
      openedAt,
    });
  }
  if (disputeOutcome) {
    await db
      .update(disputes)
      .set({ outcome: disputeOutcome, decisionNote })
      .where(eq(disputes.id, getOpenDispute(order).id));
  }
}

async function addCompletedTrades(transaction: Context, order: LoadedOrder, count: 1 | -1) {
  for (const userId of [order.buyerId, order.sellerId].sort()) {
    await updateUserAndTier(transaction, userId, {
      completedTrades: sql`${users.completedTrades} + ${count}`,
    });
  }
}

/**
 * The only code that changes an order's status. `order` must come from `lockOrder` in the same
 * transaction. It calls no external service: processor calls and emails are queued.
 */
export async function applyTransition(
  transaction: Context,
  order: LoadedOrder,
  request: TransitionRequest,
): Promise<LoadedOrder> {
  const { action, actor, conditionPhotos } = request;
  const now = transaction.clock.now();
  const state = getOrderState(order, now);
  assertActionAllowed(state, actor, action);

  const effects = computeEffects(order, request, now);
  const { receipt } = effects;
  const status = getNextStatus(state, action);
  const changes: OrderChanges = { status, ...effects.changes, ...request.changes };
  if (changes.deadlineAt !== undefined)
    changes.reminderAt = findNextReminderTime({ ...order, ...changes }, now);
  const event: OrderEventRow = {
    id: randomUUID(),
    orderId: order.id,
    action,
    actor,
    fromStatus: order.status,
    toStatus: status,
    conditionPhotos: conditionPhotos ?? null,
    receipt: receipt ?? null,
    createdAt: now,
  };
  const listingStatus = order.kind === 'sale' ? effects.saleListingStatus : undefined;
  // Each of these is one statement, so together they take one round trip.
  const [changedOrder] = await Promise.all([
    updateOrder(transaction, order, changes),
    insertRow(transaction.db, orderEvents, event),
    listingStatus && updateListingStatus(transaction, order.listingId, listingStatus),
  ]);

  await updateDisputes(transaction, order, effects, request.decisionNote);
  if (receipt) await recordFundsChange(transaction, order, getFunds(order), receipt.funds);
  if (status === 'completed' && !order.completedAt) await addCompletedTrades(transaction, order, 1);
  if (status === 'refunded' && order.completedAt) await addCompletedTrades(transaction, order, -1);
  if (action === 'release_hold' && !changedOrder.paymentCheckAt)
    await detachPhotos(transaction, [order.id]);

  // Paying changes no joined or derived field, so checkout skips the round trips of a reload.
  const nextOrder =
    action === 'pay'
      ? { ...changedOrder, events: [event] }
      : await loadOrder(transaction, order.id);
  await emailReceipts(transaction, nextOrder, event);
  await notifyParties(transaction, nextOrder, event);
  return nextOrder;
}
