import { formatCalendarDate } from '@quadside/core/common';
import { findRentalRange, getPickupOpenDate, type Order } from '@quadside/core/orders';
import type { CampusFormat } from '../../../hooks/useCampusFormat';
import type { IconName } from '../../ui';
import {
  findOpenDispute,
  formatLastDay,
  getPartner,
  getPayoutCents,
  joinSentences,
} from './orderFields';

/** Where an order stands: what happens next, who acts and by when. */
export interface StatusNotice {
  tone: 'brand' | 'good' | 'warning' | 'danger' | 'muted';
  icon: IconName;
  title: string;
  message: string;
  /** Follows the time left until the order's deadline: "47 h 59 min left to check it". */
  countdownSuffix?: string;
}

interface NoticeContext extends CampusFormat {
  isBuyer: boolean;
  partnerName: string;
  deadline: string;
}

function describeAwaitingPickup(order: Order, context: NoticeContext): StatusNotice {
  const { isBuyer, partnerName, deadline, formatMoney, getToday } = context;
  const range = findRentalRange(order);
  const heldSentence =
    order.totalCents > 0 &&
    `Your ${formatMoney(order.totalCents)} is held until ${range ? 'the rental ends' : 'pickup'}.`;

  if (order.isItemOverdueElsewhere) {
    const message =
      'The item may not be back in time. Cancelling before pickup refunds everything.';
    return {
      tone: 'warning',
      icon: 'alarm-outline',
      title: 'The previous renter is late',
      message,
    };
  }
  if (!isBuyer) {
    const message = `${partnerName} has until ${deadline} to pick it up.`;
    return { tone: 'brand', icon: 'time-outline', title: 'Awaiting pickup', message };
  }
  if (range && getToday() < getPickupOpenDate(range)) {
    const message = joinSentences(
      `You can pick it up from ${formatCalendarDate(getPickupOpenDate(range))}.`,
      heldSentence,
    );
    return { tone: 'brand', icon: 'calendar-outline', title: "You're booked", message };
  }
  if (order.pickupAttemptsLeft === 0) {
    const message = `Ask ${partnerName} to tap “New code” on their order screen, then try again.`;
    return { tone: 'warning', icon: 'lock-closed-outline', title: 'The code is locked', message };
  }
  return {
    tone: 'brand',
    icon: 'walk-outline',
    title: 'Ready for pickup',
    message: joinSentences(
      `Meet ${partnerName}, check the item, then enter the code from their screen.`,
      heldSentence,
    ),
    countdownSuffix: 'left to pick it up',
  };
}

function describeRentalInUse(
  order: Order,
  { isBuyer, partnerName, deadline }: NoticeContext,
): StatusNotice {
  const lastDay = formatLastDay(order);
  if (order.returnClaimedAt) {
    return {
      tone: isBuyer ? 'brand' : 'warning',
      icon: 'return-down-back-outline',
      title: isBuyer ? 'Waiting for the owner' : 'Do you have it back?',
      message: isBuyer
        ? `If ${partnerName} doesn't answer by ${deadline}, it counts as returned.`
        : `${partnerName} says it's back. Mark it returned or open a dispute by ${deadline}.`,
      countdownSuffix: 'until it counts as returned',
    };
  }
  if (order.isOverdue) {
    return {
      tone: 'danger',
      icon: 'alarm-outline',
      title: 'This rental is overdue',
      message: isBuyer
        ? `It was due back on ${lastDay}. Give it back and tap “I returned it” by ${deadline}.`
        : `It was due back on ${lastDay}. Mark it returned if you have it, or a moderator steps in on ${deadline}.`,
      countdownSuffix: 'until a moderator steps in',
    };
  }
  return {
    tone: 'good',
    icon: 'checkmark-circle',
    title: 'Picked up',
    message: isBuyer
      ? `Bring it back to ${partnerName} by the end of ${lastDay}.`
      : `${partnerName} entered your code and has it until ${lastDay}. Mark it returned when it's back.`,
  };
}

function describeReturned(order: Order, context: NoticeContext): StatusNotice {
  const { isBuyer, partnerName, deadline, formatPrice } = context;
  const notice = { tone: 'brand', icon: 'refresh', title: 'Returned' } as const;
  if (order.depositCents === 0) {
    const message = `The rental completes on ${deadline}, unless one of you opens a dispute.`;
    return { ...notice, message, countdownSuffix: 'until it completes' };
  }
  const deposit = formatPrice(order.depositCents);
  return {
    ...notice,
    message: isBuyer
      ? `Your ${deposit} comes back by itself on ${deadline}, unless ${partnerName} reports damage.`
      : `Report any damage by ${deadline}. After that, the ${deposit} deposit goes back by itself.`,
    countdownSuffix: isBuyer ? 'until your refund' : 'left to check it',
  };
}

function describeDisputed(
  order: Order,
  { isBuyer, partnerName, formatMoney }: NoticeContext,
): StatusNotice {
  const dispute = findOpenDispute(order);
  const canAnswer = order.actions.includes('answer_dispute');
  const notice = { tone: 'warning', icon: 'shield-half-outline' } as const;

  if (dispute?.claimCents) {
    const claim = formatMoney(dispute.claimCents);
    const alternative = canAnswer
      ? 'give your side and a moderator decides'
      : 'wait for a moderator to decide';
    const message = isBuyer
      ? `${partnerName} is asking for ${claim} of your deposit. Accept to settle it, or ${alternative}.`
      : `You asked for ${claim} of the deposit. Unless ${partnerName} accepts, a moderator decides.`;
    return { ...notice, title: 'Damage reported', message };
  }
  const message = joinSentences(
    dispute?.reason === 'overdue' &&
      "The item is overdue. The owner can still mark it returned once it's back.",
    'Every deadline on this order is paused until a moderator decides.',
    canAnswer && 'Give your side below.',
  );
  return { ...notice, title: 'With a moderator', message };
}

/** Says where the reader's money went, for an order that has ended. */
function describeSettlement(order: Order, context: NoticeContext): string {
  const { funds, transfers } = order;
  const { isBuyer, partnerName, formatMoney } = context;
  const refund = formatMoney(funds.refundedCents);
  if (!isBuyer) {
    const overpaidCents = getPayoutCents(order) - funds.sellerCents;
    return joinSentences(
      funds.sellerCents > 0 && `You earned ${formatMoney(funds.sellerCents)}.`,
      funds.refundedCents > 0 && `${partnerName} gets ${refund} back.`,
      overpaidCents > 0 && `${formatMoney(overpaidCents)} comes out of your later payouts.`,
    );
  }
  if (funds.refundedCents === 0) return '';
  return transfers.some(({ isPending }) => isPending)
    ? `Your ${refund} refund is on its way.`
    : `${refund} was refunded to your card.`;
}

function describeCompleted(order: Order, context: NoticeContext): StatusNotice {
  const { isBuyer, partnerName, deadline } = context;
  const isHandedOverSale = order.timeline.at(-1)?.action === 'complete_sale';
  const handover = isBuyer
    ? "It's yours."
    : `${partnerName} entered your code, so the item is theirs.`;
  return {
    tone: 'good',
    icon: 'checkmark-circle',
    title: isHandedOverSale ? 'Picked up' : 'All settled',
    message: joinSentences(
      isHandedOverSale ? handover : `This ${order.kind} is complete.`,
      describeSettlement(order, context),
      isBuyer &&
        order.actions.includes('open_dispute') &&
        `If something is wrong, open a dispute by ${deadline}.`,
    ),
  };
}

function describeCancellation({ timeline, role }: Order, partnerName: string): string {
  const actor = timeline.find(({ action }) => action === 'cancel')?.actor;
  if (!actor) return 'Checkout ended before the payment went through.';
  if (actor === 'timer') return "It wasn't picked up in time.";
  if (actor === 'moderator') return 'A moderator cancelled it.';
  return `${actor === role ? 'You' : partnerName} cancelled it.`;
}

export function describeStatus(order: Order, format: CampusFormat): StatusNotice {
  const context: NoticeContext = {
    ...format,
    isBuyer: order.role === 'buyer',
    partnerName: getPartner(order).displayName,
    deadline: format.formatDeadline(order.deadlineAt),
  };

  function describeReversal(title: string, cause: string): StatusNotice {
    const message = joinSentences(cause, describeSettlement(order, context));
    return { tone: 'muted', icon: 'arrow-undo-outline', title, message };
  }

  switch (order.status) {
    case 'pending_payment': {
      const message = "The payment hasn't gone through yet. This screen changes when it does.";
      return { tone: 'warning', icon: 'time-outline', title: 'In checkout', message };
    }
    case 'paid':
      return describeAwaitingPickup(order, context);
    case 'picked_up':
      return describeRentalInUse(order, context);
    case 'returned':
      return describeReturned(order, context);
    case 'disputed':
      return describeDisputed(order, context);
    case 'completed':
      return describeCompleted(order, context);
    case 'cancelled':
      return describeReversal('Order cancelled', describeCancellation(order, context.partnerName));
    case 'refunded':
      return describeReversal('Order refunded', 'A moderator decided on a full refund.');
  }
}
