import { randomUUID } from 'node:crypto';
import { HOUR_MS, idSchema, MINUTE_MS } from '@quadside/core/common';
import type { TransferKind } from '@quadside/core/payments';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, getTableColumns, inArray, isNull, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { campuses } from '../campuses/tables';
import type { Context } from '../context';
import { emitOrderUpdate } from '../orders/orderRow';
import { type OrderRow, orders } from '../orders/tables';
import { definePreparedQuery } from '../platform/database';
import { defineJob, enqueueJob, enqueueJobs } from '../platform/jobs';
import { selectAsJson } from '../platform/jsonRow';
import { insertRow } from '../platform/rowWrites';
import type { Payments, Transfer } from './payments';
import { attemptProcessorCall } from './processorCalls';
import { transfers } from './tables';

const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

const isPending = isNull(transfers.completedAt);

export const sendTransferJob = defineJob('send_transfer', z.object({ transferId: idSchema }));

interface PendingTransfer {
  transfer: typeof transfers.$inferSelect;
  order: OrderRow;
  currency: string;
}

const isPendingTransfer = and(eq(transfers.id, sql.placeholder('transferId')), isPending);

const getPendingTransferQuery = definePreparedQuery((db) =>
  db
    .select({
      transfer: selectAsJson(getTableColumns(transfers)),
      order: selectAsJson(getTableColumns(orders)),
      currency: campuses.currency,
    })
    .from(transfers)
    .innerJoin(orders, eq(orders.id, transfers.orderId))
    .innerJoin(campuses, eq(campuses.id, orders.campusId))
    .where(isPendingTransfer)
    .prepare('find_pending_transfer'),
);

const getCompletionQuery = definePreparedQuery((db) =>
  db
    .update(transfers)
    .set({
      completedAt: sql`${sql.placeholder('now')}`,
      processorTransferId: sql`${sql.placeholder('processorTransferId')}`,
    })
    .where(isPendingTransfer)
    .prepare('complete_transfer'),
);

/** Records a transfer and queues its first attempt. If that job is lost, the sweep queues another. */
export async function createTransfer(
  { db, clock }: Context,
  order: OrderRow,
  kind: TransferKind,
  cents: number,
): Promise<void> {
  const transferId = randomUUID();
  const createdAt = clock.now();
  await insertRow(db, transfers, {
    id: transferId,
    orderId: order.id,
    recipientId: kind === 'refund' ? order.buyerId : order.sellerId,
    kind,
    cents,
    createdAt,
    nextAttemptAt: addMilliseconds(createdAt, FIRST_RETRY_DELAY_MS),
  });
  await enqueueJob(db, sendTransferJob, { transferId });
}

async function requestTransfer(
  payments: Payments,
  { transfer, order, currency }: PendingTransfer,
): Promise<Transfer> {
  const { id: idempotencyKey, cents } = transfer;
  // Processors expire idempotency keys, so a retry first checks whether an earlier attempt worked.
  const earlier = transfer.failureCount > 0 ? await payments.findTransfer(idempotencyKey) : null;
  if (earlier) return earlier;

  if (transfer.kind === 'payout')
    return payments.payout(order.sellerId, { idempotencyKey, orderId: order.id, cents, currency });
  const intentId = order.paymentIntentId;
  if (intentId === null) throw new Error(`Order ${order.id} has a refund but no paymentIntentId`);
  return payments.refund(order.id, cents, { idempotencyKey, intentId, currency });
}

/** Makes one attempt. A failure schedules the next, with exponential back-off. */
export async function sendTransfer(context: Context, transferId: string): Promise<void> {
  const { db, clock } = context;
  const [pending] = await getPendingTransferQuery(db).execute({ transferId });
  if (!pending) return;

  const outcome = await attemptProcessorCall(context, (payments) =>
    requestTransfer(payments, pending),
  );
  if (outcome.isKnown) {
    const processorTransferId = outcome.result.id;
    await getCompletionQuery(db).execute({ transferId, processorTransferId, now: clock.now() });
    emitOrderUpdate(context, pending.order);
    return;
  }

  const { failureCount } = pending.transfer;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  await db
    .update(transfers)
    .set({ failureCount: failureCount + 1, nextAttemptAt: addMilliseconds(clock.now(), delayMs) })
    .where(and(eq(transfers.id, transferId), isPending));
}

/** Queues the transfers that are due. Postponing them keeps other processes from queueing them too. */
export async function enqueueDueTransfers({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const dueIds = db
    .select({ id: transfers.id })
    .from(transfers)
    .where(and(isPending, lte(transfers.nextAttemptAt, now)))
    .for('no key update', { skipLocked: true });
  const payloads = await db
    .update(transfers)
    .set({ nextAttemptAt: addMilliseconds(now, FIRST_RETRY_DELAY_MS) })
    .where(inArray(transfers.id, dueIds))
    .returning({ transferId: transfers.id });
  await enqueueJobs(db, sendTransferJob, payloads);
}
