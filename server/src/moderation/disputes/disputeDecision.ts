import { formatMoney } from '@quadside/core/common';
import type { DisputeDecisionInput } from '@quadside/core/moderation';
import { getDivisibleCents } from '@quadside/core/orders';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { findOpenDispute, getFunds } from '../../orders/lifecycle/orderState';
import { applyTransition } from '../../orders/lifecycle/transition';
import { applyDeferredModeration } from '../../orders/moderation';
import { formatOrderNumber } from '../../orders/orderRow';
import { type LoadedOrder, lockOrder } from '../../orders/reads/loadOrder';
import { createFieldError } from '../../platform/errors';
import { logAction } from '../decisions/actionLog';
import { createAlreadyDecidedError } from '../errors';
import { authorizeDispute } from './disputes';

const ACTION_TYPE_BY_DECISION = {
  refund: 'refund_order',
  split: 'split_order',
  dismiss: 'dismiss_dispute',
} as const;

function assertRefundAllowed(order: LoadedOrder, refundCents: number): void {
  if (refundCents <= getDivisibleCents(order)) return;
  const maximum = formatMoney(getDivisibleCents(order), order.currency);
  throw createFieldError({ refundCents: `A split can refund at most ${maximum}.` });
}

/** Applies and logs a decision. The order transition notifies both parties of it. */
export function decideDispute(
  context: Context,
  moderator: SessionUser,
  disputeId: string,
  { decision, reason }: DisputeDecisionInput,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { id: orderId } = await authorizeDispute(transaction, moderator, disputeId);
    const order = await lockOrder(transaction, orderId);
    // The dispute can close between the authorization and the lock.
    if (findOpenDispute(order)?.id !== disputeId) throw createAlreadyDecidedError();
    if (decision.type === 'split') assertRefundAllowed(order, decision.refundCents);

    const decidedOrder = await applyTransition(transaction, order, {
      action: `decide_${decision.type}`,
      actor: 'moderator',
      refundCents: decision.type === 'split' ? decision.refundCents : undefined,
      decisionNote: reason,
    });
    await applyDeferredModeration(transaction, decidedOrder);
    await logAction(transaction, moderator, {
      type: ACTION_TYPE_BY_DECISION[decision.type],
      targetType: 'order',
      targetId: orderId,
      targetTitle: `${order.title} (${formatOrderNumber(order)})`,
      subjectId: order.sellerId,
      reason,
      refundCents: decision.type === 'dismiss' ? null : getFunds(decidedOrder).refundedCents,
    });
  });
}
