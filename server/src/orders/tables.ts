import type { MeetSpot } from '@quadside/core/campuses';
import type { Photo } from '@quadside/core/media';
import {
  DISPUTE_OUTCOMES,
  DISPUTE_REASONS,
  type DisputeStatement,
  ORDER_ACTORS,
  ORDER_ROLES,
  ORDER_STATUSES,
  type OrderAction,
  type OrderFunds,
  type ReceiptKind,
} from '@quadside/core/orders';
import type { CardSummary } from '@quadside/core/payments';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createListingIdColumn, listingType } from '../listings/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const orderRole = pgEnum('order_role', ORDER_ROLES);
export const orderActor = pgEnum('order_actor', ORDER_ACTORS);
export const disputeReason = pgEnum('dispute_reason', DISPUTE_REASONS);
export const disputeOutcome = pgEnum('dispute_outcome', DISPUTE_OUTCOMES);

/** The `orders_no_overlap` exclusion constraint allows one order per item, or per rental day. */
export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
    serialNumber: integer().notNull().generatedAlwaysAsIdentity({ startWith: 100_001 }),
    campusId: createCampusIdColumn(),
    listingId: createListingIdColumn(),
    buyerId: createUserIdColumn(),
    sellerId: createUserIdColumn(),
    kind: listingType().notNull(),
    status: orderStatus().notNull(),
    // Snapshot of the listing at checkout.
    title: text().notNull(),
    description: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
    meetSpot: jsonb().$type<MeetSpot>().notNull(),
    startDate: date(),
    endDate: date(),
    itemCents: integer().notNull(),
    depositCents: integer().notNull(),
    feeCents: integer().notNull(),
    totalCents: integer().notNull(),
    paymentIntentId: text(),
    isPaymentProcessing: boolean().notNull().default(false),
    /** When to ask the processor about the intent. Null once it has succeeded or been cancelled. */
    paymentCheckAt: createTimestampColumn(),
    declineMessage: text(),
    card: jsonb().$type<CardSummary>(),
    pickupCode: text(),
    failedPickupAttempts: integer().notNull().default(0),
    /** When the current status times out. For a completed sale, when disputes close. */
    deadlineAt: createTimestampColumn(),
    reminderAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    /** Null for an order that was never paid. Order lists omit those. */
    paidAt: createTimestampColumn(),
    pickedUpAt: createTimestampColumn(),
    returnClaimedAt: createTimestampColumn(),
    returnedAt: createTimestampColumn(),
    /** The first time that the order reached `completed`. */
    completedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.listingId),
    index().on(table.buyerId, table.createdAt),
    index().on(table.sellerId, table.createdAt),
    index('orders_holds_index')
      .on(table.buyerId)
      .where(sql`status = 'pending_payment'`),
    index()
      .on(table.deadlineAt)
      .where(sql`status <> 'completed'`),
    index()
      .on(table.reminderAt)
      .where(sql`reminder_at is not null`),
    index()
      .on(table.paymentCheckAt)
      .where(sql`payment_check_at is not null`),
    check('orders_total', sql`total_cents = item_cents + deposit_cents + fee_cents`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

export function createOrderIdColumn() {
  return uuid()
    .notNull()
    .references(() => orders.id);
}

/** The timeline: one row for each transition. A trigger makes it append-only. */
export const orderEvents = pgTable(
  'order_events',
  {
    id: createIdColumn(),
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    orderId: createOrderIdColumn(),
    action: text().$type<OrderAction>().notNull(),
    actor: orderActor().notNull(),
    fromStatus: orderStatus().notNull(),
    toStatus: orderStatus().notNull(),
    conditionPhotos: jsonb().$type<Photo[]>(),
    /** Set when the event issued a receipt, with the order's funds at that time. */
    receipt: jsonb().$type<{ kind: ReceiptKind; funds: OrderFunds }>(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.orderId, table.sequence)],
);

/** `sequence` is only a sort key, which the database assigns. */
export type OrderEventRow = Omit<typeof orderEvents.$inferSelect, 'sequence'>;

export const disputes = pgTable(
  'disputes',
  {
    id: createIdColumn(),
    orderId: createOrderIdColumn(),
    reason: disputeReason().notNull(),
    openedBy: orderRole(),
    previousStatus: orderStatus().notNull(),
    /** The order's deadline when the dispute stopped its timer. */
    previousDeadlineAt: createTimestampColumn().notNull(),
    claimCents: integer(),
    statements: jsonb().$type<DisputeStatement[]>().notNull(),
    openedAt: createTimestampColumn().notNull(),
    /** Null while the dispute is open, which puts it in the moderators' queue. */
    outcome: disputeOutcome(),
    decisionNote: text(),
  },
  (table) => [
    index().on(table.orderId, table.openedAt),
    uniqueIndex('disputes_open_index')
      .on(table.orderId)
      .where(sql`outcome is null`),
  ],
);

export type DisputeRow = typeof disputes.$inferSelect;
