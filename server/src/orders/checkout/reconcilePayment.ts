import { addMilliseconds } from 'date-fns/addMilliseconds';
import { type Context, runTransaction } from '../../context';
import { detachPhotos } from '../../media/attachments';
import type { PaymentIntent } from '../../payments/payments';
import { attemptProcessorCall } from '../../payments/processorCalls';
import { applyTransition, updateOrder } from '../lifecycle/transition';
import { type LoadedOrder, lockOrder } from '../reads/loadOrder';

const PROCESSING_POLL_INTERVAL_MS = 2_000;
const INTENT_RESOLVED = { isPaymentProcessing: false, paymentCheckAt: null, declineMessage: null };

/** Marks the order paid or, if the item can no longer be sold to this buyer, refunds the charge. */
async function recordCharge(transaction: Context, order: LoadedOrder, { card }: PaymentIntent) {
  const changes = { card: card && { brand: card.brand, last4: card.last4 }, ...INTENT_RESOLVED };
  const isHeld = order.status === 'pending_payment';
  if (isHeld && order.isPurchasable)
    return applyTransition(transaction, order, { action: 'pay', actor: 'system', changes });

  const cancelledOrder = isHeld
    ? await applyTransition(transaction, order, { action: 'release_hold', actor: 'system' })
    : order;
  return applyTransition(transaction, cancelledOrder, {
    action: 'refund_late_charge',
    actor: 'system',
    changes,
  });
}

async function recordCancelledIntent(transaction: Context, order: LoadedOrder) {
  const changes = INTENT_RESOLVED;
  if (order.status === 'pending_payment')
    return applyTransition(transaction, order, {
      action: 'release_hold',
      actor: 'system',
      changes,
    });
  await detachPhotos(transaction, [order.id]);
  return updateOrder(transaction, order, changes);
}

/** Updates an order from the processor's state of its intent. Repeating it changes nothing. */
export function applyIntent(
  context: Context,
  orderId: string,
  intent: PaymentIntent,
): Promise<LoadedOrder> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.paymentCheckAt === null) return order;

    const now = transaction.clock.now();
    switch (intent.status) {
      case 'succeeded':
        return recordCharge(transaction, order, intent);
      case 'cancelled':
        return recordCancelledIntent(transaction, order);
      case 'processing':
        return updateOrder(transaction, order, {
          isPaymentProcessing: true,
          paymentCheckAt: addMilliseconds(now, PROCESSING_POLL_INTERVAL_MS),
        });
      case 'open':
        return updateOrder(transaction, order, {
          isPaymentProcessing: false,
          paymentCheckAt: order.deadlineAt ?? now,
          declineMessage: intent.declineMessage,
        });
    }
  });
}

/** Reads or cancels the order's unresolved intent. Without a reply, `order` is returned as it is. */
export async function reconcilePayment(
  context: Context,
  order: LoadedOrder,
  method: 'getIntent' | 'cancelIntent',
): Promise<LoadedOrder> {
  const intentId = order.paymentIntentId;
  if (intentId === null || order.paymentCheckAt === null) return order;
  const outcome = await attemptProcessorCall(context, (payments) => payments[method](intentId));
  return outcome.isKnown ? applyIntent(context, order.id, outcome.result) : order;
}
