import { HOUR_MS, idSchema } from '@quadside/core/common';
import type { Order } from '@quadside/core/orders';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { inArray, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { notifyUser } from '../../notifications/delivery';
import { defineJob, enqueueJobs } from '../../platform/jobs';
import { isPastDeadline } from '../lifecycle/orderState';
import { type LoadedOrder, loadOrder } from '../reads/loadOrder';
import { toPartyOrder } from '../reads/partyOrder';
import { orders } from '../tables';
import { cancelHold, loadBuyerOrder } from './holds';
import { reconcilePayment } from './reconcilePayment';

const RETRY_DELAY_MS = 30_000;
/** How long an expired hold that nobody else asks for waits for its payment's outcome. */
const PAYMENT_GRACE_PERIOD_MS = HOUR_MS;

export const paymentCheckJob = defineJob('check_payment', z.object({ orderId: idSchema }));

async function resolvePayment(context: Context, order: LoadedOrder): Promise<LoadedOrder> {
  const now = context.clock.now();
  const isHeld = order.status === 'pending_payment' && !isPastDeadline(order, now);
  const reconciled = await reconcilePayment(context, order, isHeld ? 'getIntent' : 'cancelIntent');
  const isPastGracePeriod =
    reconciled.status === 'pending_payment' &&
    isPastDeadline(reconciled, addMilliseconds(now, -PAYMENT_GRACE_PERIOD_MS));
  return isPastGracePeriod ? cancelHold(context, order.id) : reconciled;
}

/** The buyer may have closed the app, so a payment that ends without a charge is announced. */
export async function runPaymentCheck(context: Context, orderId: string): Promise<void> {
  const order = await loadOrder(context, orderId);
  const { isPaymentProcessing, paidAt, declineMessage } = await resolvePayment(context, order);
  const hasFailed = order.isPaymentProcessing && !isPaymentProcessing && paidAt === null;
  if (!hasFailed) return;
  await notifyUser(context, {
    userId: order.buyerId,
    kind: 'order',
    title: `Payment didn't go through: ${order.title}`,
    body: `You weren't charged. ${declineMessage ?? 'Open the listing to try again.'}`,
    target: { type: 'listing', id: order.listingId },
  });
}

export async function checkPayment(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<Order> {
  const order = await loadBuyerOrder(context, user, orderId);
  return toPartyOrder(context, user, await resolvePayment(context, order));
}

/** Queues the checks that are due, and schedules each again in case the processor does not reply. */
export async function enqueueDuePaymentChecks({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const dueIds = db
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.paymentCheckAt, now))
    .for('no key update', { skipLocked: true });
  const payloads = await db
    .update(orders)
    .set({ paymentCheckAt: addMilliseconds(now, RETRY_DELAY_MS) })
    .where(inArray(orders.id, dueIds))
    .returning({ orderId: orders.id });
  await enqueueJobs(db, paymentCheckJob, payloads);
}
