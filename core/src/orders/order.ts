import { z } from 'zod';
import { memberSummarySchema } from '../accounts/member';
import { meetSpotSchema } from '../campuses';
import { calendarDateSchema, idSchema, timestampSchema } from '../common';
import { LISTING_TYPES } from '../listings/attributes';
import { photoSchema } from '../media';
import { cardSummarySchema, TRANSFER_KINDS } from '../payments';
import { disputeSchema } from './dispute';
import { receiptSummarySchema } from './receipt';
import { orderFundsSchema } from './settlement';
import { ORDER_ACTORS, ORDER_ROLES, ORDER_STATUSES } from './status';
import { ORDER_ACTIONS } from './transitions';

export const CONDITION_STAGES = ['pickup', 'return'] as const;
export type ConditionStage = (typeof CONDITION_STAGES)[number];

const timelineEventSchema = z.object({
  id: idSchema,
  action: z.enum(ORDER_ACTIONS),
  actor: z.enum(ORDER_ACTORS),
  fromStatus: z.enum(ORDER_STATUSES),
  toStatus: z.enum(ORDER_STATUSES),
  createdAt: timestampSchema,
});

const conditionReportSchema = z.object({
  stage: z.enum(CONDITION_STAGES),
  role: z.enum(ORDER_ROLES),
  photos: z.array(photoSchema),
  createdAt: timestampSchema,
});

const orderBaseSchema = z.object({
  id: idSchema,
  /** The reference that people quote, such as "Q-100042". */
  number: z.string(),
  listingId: idSchema,
  kind: z.enum(LISTING_TYPES),
  status: z.enum(ORDER_STATUSES),
  title: z.string(),
  photos: z.array(photoSchema),
  buyer: memberSummarySchema,
  seller: memberSummarySchema,
  startDate: calendarDateSchema.nullable(),
  endDate: calendarDateSchema.nullable(),
  /** The sale price or accepted offer, or the daily rate of a rental. */
  unitPriceCents: z.int(),
  itemCents: z.int(),
  depositCents: z.int(),
  feeCents: z.int(),
  totalCents: z.int(),
  /** When the current status times out. For a completed sale, when disputes close. */
  deadlineAt: timestampSchema.nullable(),
  isOverdue: z.boolean(),
  createdAt: timestampSchema,
});

export const orderSummarySchema = orderBaseSchema.extend({ role: z.enum(ORDER_ROLES) });

/** What both parties and a moderator may read. It has no pickup code and no card. */
export const orderRecordSchema = orderBaseSchema.extend({
  description: z.string(),
  meetSpot: meetSpotSchema,
  paidAt: timestampSchema.nullable(),
  pickedUpAt: timestampSchema.nullable(),
  returnClaimedAt: timestampSchema.nullable(),
  returnedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  funds: orderFundsSchema,
  /** Oldest first. */
  timeline: z.array(timelineEventSchema),
  /** Oldest first. While the status is `disputed`, the last one is open. */
  disputes: z.array(disputeSchema),
  conditionReports: z.array(conditionReportSchema),
});

/** An order as one of its parties reads it. */
export const orderSchema = orderRecordSchema.extend({
  role: z.enum(ORDER_ROLES),
  /** What the reader may do now. It is empty for a suspended user. */
  actions: z.array(z.enum(ORDER_ACTIONS)),
  /** Set only for the seller, and only while the order awaits pickup. */
  pickupCode: z.string().nullable(),
  /** At 0 the code is locked until the seller renews it. */
  pickupAttemptsLeft: z.int(),
  /** True when this rental awaits pickup and an earlier renter is late with the item. */
  isItemOverdueElsewhere: z.boolean(),
  /** True while the outcome of a charge is unknown. */
  isPaymentProcessing: z.boolean(),
  /** The processor's message for the latest declined charge. Only the buyer receives it. */
  declineMessage: z.string().nullable(),
  card: cardSummarySchema.nullable(),
  /** The reader's own refunds or payouts. */
  transfers: z.array(
    z.object({ kind: z.enum(TRANSFER_KINDS), cents: z.int(), isPending: z.boolean() }),
  ),
  receipts: z.array(receiptSummarySchema),
});

export type TimelineEvent = z.infer<typeof timelineEventSchema>;
export type ConditionReport = z.infer<typeof conditionReportSchema>;
export type OrderSummary = z.infer<typeof orderSummarySchema>;
export type OrderRecord = z.infer<typeof orderRecordSchema>;
export type Order = z.infer<typeof orderSchema>;
