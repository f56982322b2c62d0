import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const PAYMENTS_OFF_MESSAGE =
  "Paying in the app is turned off right now. Free items aren't affected.";

export const TRANSFER_KINDS = ['refund', 'payout'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

/**
 * As a buyer: `held` is a payment for an open order, `paid` one for a settled order, and
 * `refunded` is money sent back. As a seller: `incoming` is the price of an open order, `earned`
 * is a credit (negative for a refund after payout), and `paid_out` is money sent to their account.
 */
export const MONEY_LINE_KINDS = [
  'held',
  'paid',
  'refunded',
  'incoming',
  'earned',
  'paid_out',
] as const;
export type MoneyLineKind = (typeof MONEY_LINE_KINDS)[number];

export const moneyLineSchema = z.object({
  id: idSchema,
  kind: z.enum(MONEY_LINE_KINDS),
  cents: z.int(),
  /** True for a refund or payout that the processor has not confirmed yet. */
  isPending: z.boolean(),
  orderId: idSchema,
  orderTitle: z.string(),
  createdAt: timestampSchema,
});

export const moneySummarySchema = z.object({
  heldCents: z.int(),
  incomingCents: z.int(),
  earnedCents: z.int(),
  /** Confirmed refunds only. */
  refundedCents: z.int(),
  pendingRefundCents: z.int(),
  /** Confirmed payouts only. */
  paidOutCents: z.int(),
  pendingPayoutCents: z.int(),
  /** What refunds after payout have left owing. Later payouts settle it. */
  debtCents: z.int(),
});

/** A refund or payout that keeps failing, as moderators see it. */
export const failingTransferSchema = z.object({
  id: idSchema,
  kind: z.enum(TRANSFER_KINDS),
  cents: z.int(),
  orderId: idSchema,
  orderNumber: z.string(),
  orderTitle: z.string(),
  recipientName: z.string(),
  failureCount: z.int(),
  createdAt: timestampSchema,
  nextAttemptAt: timestampSchema,
});

export type MoneyLine = z.infer<typeof moneyLineSchema>;
export type MoneySummary = z.infer<typeof moneySummarySchema>;
export type FailingTransfer = z.infer<typeof failingTransferSchema>;
