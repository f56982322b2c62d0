import { randomUUID } from 'node:crypto';
import type { Order } from '@quadside/core/orders';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import {
  attemptProcessorCall,
  callProcessor,
  createProcessorUnavailableError,
  PROCESSOR_TIMEOUT_MS,
} from '../../payments/processorCalls';
import { definePreparedQuery } from '../../platform/database';
import { ApiError, createConflictError, createFieldError } from '../../platform/errors';
import { isPastDeadline } from '../lifecycle/orderState';
import { applyTransition } from '../lifecycle/transition';
import { type LoadedOrder, loadOrder, lockOrder } from '../reads/loadOrder';
import { toPartyOrder } from '../reads/partyOrder';
import { orders } from '../tables';
import { loadBuyerOrder } from './holds';
import { createListingUnavailableError } from './quote';
import { applyIntent, reconcilePayment } from './reconcilePayment';

// The intent and its next check are committed before the charge, so a crash cannot lose a charge.
const getAttemptQuery = definePreparedQuery((db) =>
  db
    .update(orders)
    .set({
      paymentIntentId: sql`coalesce(${orders.paymentIntentId}, ${sql.placeholder('intentId')})`,
      paymentCheckAt: sql`${sql.placeholder('checkAt')}`,
      isPaymentProcessing: true,
      declineMessage: null,
    })
    .where(and(eq(orders.id, sql.placeholder('orderId')), eq(orders.status, 'pending_payment')))
    .returning({ intentId: sql<string>`${orders.paymentIntentId}` })
    .prepare('start_payment_attempt'),
);

function assertPayable(order: LoadedOrder, now: Date): void {
  if (order.status !== 'pending_payment' || isPastDeadline(order, now))
    throw createConflictError(
      'hold_ended',
      'This checkout has ended. Start again from the listing.',
    );
  if (!order.isPurchasable) throw createListingUnavailableError();
}

function confirmFreeOrder(context: Context, orderId: string): Promise<LoadedOrder> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.paidAt) return order;
    assertPayable(order, transaction.clock.now());
    return applyTransition(transaction, order, { action: 'pay', actor: 'buyer' });
  });
}

async function createIntent(context: Context, order: LoadedOrder): Promise<string> {
  const intent = await callProcessor(context, (payments) =>
    payments.createIntent(order.id, {
      idempotencyKey: `intent:${order.id}`,
      buyerId: order.buyerId,
      cents: order.totalCents,
      currency: order.currency,
    }),
  );
  return intent.id;
}

async function chargeCard(
  context: Context,
  order: LoadedOrder,
  cardId: string,
): Promise<LoadedOrder> {
  const [attempt] = await getAttemptQuery(context.db).execute({
    orderId: order.id,
    intentId: order.paymentIntentId ?? (await createIntent(context, order)),
    checkAt: addMilliseconds(context.clock.now(), PROCESSOR_TIMEOUT_MS),
  });
  if (!attempt) return loadOrder(context, order.id);

  // A reused key would replay an earlier decline. The intent itself is charged at most once.
  const idempotencyKey = `confirm:${randomUUID()}`;
  const outcome = await attemptProcessorCall(context, (payments) =>
    payments.confirm(attempt.intentId, { idempotencyKey, cardId }),
  );
  return outcome.isKnown
    ? applyIntent(context, order.id, outcome.result)
    : reconcilePayment(context, await loadOrder(context, order.id), 'getIntent');
}

async function payWithCard(context: Context, order: LoadedOrder, cardId: string | undefined) {
  assertPayable(order, context.clock.now());
  if (cardId === undefined) throw createFieldError({ cardId: 'Choose a card.' });

  const chargedOrder = await chargeCard(context, order, cardId);
  if (chargedOrder.paidAt || chargedOrder.isPaymentProcessing) return chargedOrder;
  assertPayable(chargedOrder, context.clock.now());
  throw chargedOrder.declineMessage === null
    ? createProcessorUnavailableError()
    : new ApiError(402, 'card_declined', chargedOrder.declineMessage);
}

export async function payOrder(
  context: Context,
  user: SessionUser,
  orderId: string,
  cardId: string | undefined,
): Promise<Order> {
  const order = await loadBuyerOrder(context, user, orderId);
  if (order.paidAt) return toPartyOrder(context, user, order);
  const paidOrder =
    order.totalCents === 0
      ? await confirmFreeOrder(context, orderId)
      : await payWithCard(context, order, cardId);
  return toPartyOrder(context, user, paidOrder);
}
