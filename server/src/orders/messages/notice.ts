import { formatDateRange, formatDateTime, formatMoney } from '@quadside/core/common';
import { findRentalRange, type OrderRole } from '@quadside/core/orders';
import { getFunds } from '../lifecycle/orderState';
import type { LoadedOrder } from '../reads/loadOrder';

/** The text of one notification about an order. */
export interface Notice {
  recipient: OrderRole;
  title: string;
  body: string;
}

export type NoticeTerms = ReturnType<typeof getNoticeTerms>;

/** Returns the formatted values that notices are written from. */
export function getNoticeTerms(order: LoadedOrder) {
  const { refundedCents, sellerCents } = getFunds(order);
  const range = findRentalRange(order);
  const dispute = order.disputes.at(-1);
  const formatCents = (cents: number) => formatMoney(cents, order.currency);
  return {
    item: order.title,
    buyer: order.buyer.displayName,
    seller: order.seller.displayName,
    dates: range && formatDateRange(range),
    deadline: order.deadlineAt && formatDateTime(order.deadlineAt, order.timeZone),
    claim: formatCents(dispute?.claimCents ?? 0),
    decisionNote: dispute?.decisionNote,
    refundSentence:
      refundedCents > 0 ? `${formatCents(refundedCents)} is on its way back to your card.` : '',
    earningSentence: sellerCents > 0 ? `You earned ${formatCents(sellerCents)}.` : '',
  };
}

export function buildNotice(recipient: OrderRole, title: string, ...sentences: string[]): Notice {
  return { recipient, title, body: sentences.filter(Boolean).join(' ') };
}
