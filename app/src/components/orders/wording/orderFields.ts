import { formatCalendarDate } from '@quadside/core/common';
import type { Dispute, Order, OrderRecord, OrderSummary } from '@quadside/core/orders';

const ROLE_VERBS = {
  sale: { buyer: 'Buying', seller: 'Selling' },
  rental: { buyer: 'Renting', seller: 'Lending' },
};

/** Returns the party that is not the reader. */
export function getPartner(order: OrderSummary) {
  return order.role === 'buyer' ? order.seller : order.buyer;
}

export function getRoleVerb({ kind, role }: OrderSummary): string {
  return ROLE_VERBS[kind][role];
}

export function findOpenDispute(order: OrderRecord): Dispute | undefined {
  return order.disputes.find(({ outcome }) => outcome === null);
}

/** Returns the amount of the open damage claim, or 0 if there is none. */
export function getClaimCents(order: OrderRecord): number {
  return findOpenDispute(order)?.claimCents ?? 0;
}

/** Returns the total sent to the seller. `order` must be read as the seller, whose transfers are payouts. */
export function getPayoutCents(order: Order): number {
  return order.transfers.reduce((totalCents, { cents }) => totalCents + cents, 0);
}

export function formatLastDay({ endDate }: Pick<OrderRecord, 'endDate'>): string {
  return endDate ? formatCalendarDate(endDate) : '';
}

/** Joins the sentences that apply. */
export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}
