import { z } from 'zod';
import { idSchema, priceTextSchema, timestampSchema } from '../common';
import { photoSchema } from '../media';
import {
  DISPUTE_REASONS,
  disputeDecisionSchema,
  getDivisibleCents,
  type OrderAmounts,
} from '../orders';
import { decisionReasonSchema } from './action';

export const disputeSummarySchema = z.object({
  id: idSchema,
  reason: z.enum(DISPUTE_REASONS),
  openedAt: timestampSchema,
  title: z.string(),
  photos: z.array(photoSchema),
  totalCents: z.int(),
  buyerName: z.string(),
  sellerName: z.string(),
});

export const disputeDecisionInputSchema = decisionReasonSchema.extend({
  decision: disputeDecisionSchema,
});

export type DisputeSummary = z.infer<typeof disputeSummarySchema>;
export type DisputeDecisionInput = z.infer<typeof disputeDecisionInputSchema>;

/** Parses the typed refund of a split, which is at most the item amount plus the deposit. */
export function createRefundTextSchema(order: OrderAmounts) {
  return priceTextSchema.pipe(
    z.int().max(getDivisibleCents(order), "A split can't refund more than the price and deposit."),
  );
}
