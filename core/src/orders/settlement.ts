import { z } from 'zod';
import type { DisputeDecision } from './dispute';
import type { OrderAmounts } from './pricing';

/** Where an order's money is. Invariant: charged = held + refunded + seller + fee. */
export const orderFundsSchema = z.object({
  chargedCents: z.int(),
  heldCents: z.int(),
  refundedCents: z.int(),
  sellerCents: z.int(),
  feeCents: z.int(),
});

export type OrderFunds = z.infer<typeof orderFundsSchema>;

export const NO_FUNDS: OrderFunds = {
  chargedCents: 0,
  heldCents: 0,
  refundedCents: 0,
  sellerCents: 0,
  feeCents: 0,
};

export function computeHeldFunds({ totalCents }: OrderAmounts): OrderFunds {
  return { ...NO_FUNDS, chargedCents: totalCents, heldCents: totalCents };
}

export function computeRefundedFunds({ totalCents }: OrderAmounts): OrderFunds {
  return { ...NO_FUNDS, chargedCents: totalCents, refundedCents: totalCents };
}

/** Returns the most that a split can refund. The fee is not part of it. */
export function getDivisibleCents(
  amounts: Pick<OrderAmounts, 'itemCents' | 'depositCents'>,
): number {
  return amounts.itemCents + amounts.depositCents;
}

/** Refunds `refundedCents`, gives the seller the rest of item and deposit, and keeps the fee. */
export function computeSplitFunds(amounts: OrderAmounts, refundedCents: number): OrderFunds {
  return {
    chargedCents: amounts.totalCents,
    heldCents: 0,
    refundedCents,
    sellerCents: getDivisibleCents(amounts) - refundedCents,
    feeCents: amounts.feeCents,
  };
}

export interface SettlementPreview extends OrderFunds {
  /** What the seller has already been credited and would owe back, out of later payouts. */
  clawbackCents: number;
}

/** Returns where the money of `order` ends up after a moderator's `decision`. */
export function previewSettlement(
  order: OrderAmounts & { funds: OrderFunds },
  decision: DisputeDecision,
): SettlementPreview {
  if (decision.type === 'dismiss') return { ...order.funds, clawbackCents: 0 };
  const funds =
    decision.type === 'refund'
      ? computeRefundedFunds(order)
      : computeSplitFunds(order, decision.refundCents);
  return { ...funds, clawbackCents: Math.max(0, order.funds.sellerCents - funds.sellerCents) };
}
