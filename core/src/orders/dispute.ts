import { z } from 'zod';
import { createCentsSchema, createTextSchema, idSchema, timestampSchema } from '../common';
import { MAX_DEPOSIT_CENTS, MAX_PRICE_CENTS, MAX_RENTAL_DAYS } from '../listings/attributes';
import { createPhotoIdsSchema, photoSchema } from '../media';
import { ORDER_ROLES, ORDER_STATUSES } from './status';

export const MAX_STATEMENT_LENGTH = 1000;
const MAX_REFUND_CENTS = MAX_PRICE_CENTS * MAX_RENTAL_DAYS + MAX_DEPOSIT_CENTS;

/** The reasons that a party chooses from. */
export const MEMBER_DISPUTE_REASONS = [
  'not_as_described',
  'not_received',
  'no_show',
  'not_returned',
  'other',
] as const;

/** `damage` comes from a damage claim, `overdue` from a timer and `suspension` from moderation. */
export const DISPUTE_REASONS = [
  ...MEMBER_DISPUTE_REASONS,
  'damage',
  'overdue',
  'suspension',
] as const;
type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const DISPUTE_REASON_LABELS: Record<DisputeReason, string> = {
  not_as_described: 'Not as described',
  not_received: 'Problem with the handover',
  no_show: "They didn't show up",
  not_returned: 'Not returned',
  other: 'Something else',
  damage: 'Damage claim',
  overdue: 'Overdue rental',
  suspension: 'Account under review',
};

export const DISPUTE_OUTCOMES = [
  'withdrawn',
  'dismissed',
  'returned',
  'accepted',
  'split',
  'refunded',
] as const;
export type DisputeOutcome = (typeof DISPUTE_OUTCOMES)[number];

const disputeStatementSchema = z.object({
  role: z.enum(ORDER_ROLES),
  text: z.string(),
  photos: z.array(photoSchema),
  createdAt: timestampSchema,
});

export const disputeSchema = z.object({
  id: idSchema,
  reason: z.enum(DISPUTE_REASONS),
  /** Null when neither party opened it. */
  openedBy: z.enum(ORDER_ROLES).nullable(),
  previousStatus: z.enum(ORDER_STATUSES),
  /** The part of the deposit that a damage claim asks for. */
  claimCents: z.int().nullable(),
  /** At most one for each party, oldest first. */
  statements: z.array(disputeStatementSchema),
  openedAt: timestampSchema,
  /** Null while the dispute is open. */
  outcome: z.enum(DISPUTE_OUTCOMES).nullable(),
  /** The reason that the moderator gave. */
  decisionNote: z.string().nullable(),
});

export const statementInputSchema = z.object({
  text: createTextSchema({
    maxLength: MAX_STATEMENT_LENGTH,
    requiredMessage: 'Say what happened.',
    multiline: true,
  }),
  photoIds: createPhotoIdsSchema(0),
});

export const disputeInputSchema = statementInputSchema.extend({
  reason: z.enum(MEMBER_DISPUTE_REASONS, 'Choose a reason.'),
});

/** Schema for the amount of a damage claim, which cannot exceed `depositCents`. */
export function createClaimCentsSchema(depositCents: number) {
  return z
    .int('Enter an amount.')
    .min(1, 'Enter an amount above $0.')
    .max(depositCents, "A claim can't be more than the deposit.");
}

export const damageInputSchema = statementInputSchema.extend({
  claimCents: createClaimCentsSchema(MAX_DEPOSIT_CENTS),
  photoIds: createPhotoIdsSchema(1),
});

export const disputeDecisionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('refund') }),
  z.object({ type: z.literal('split'), refundCents: createCentsSchema(MAX_REFUND_CENTS) }),
  z.object({ type: z.literal('dismiss') }),
]);

export type Dispute = z.infer<typeof disputeSchema>;
export type DisputeStatement = z.infer<typeof disputeStatementSchema>;
export type StatementInput = z.infer<typeof statementInputSchema>;
export type DisputeInput = z.infer<typeof disputeInputSchema>;
export type DamageInput = z.infer<typeof damageInputSchema>;
export type DisputeDecision = z.infer<typeof disputeDecisionSchema>;
