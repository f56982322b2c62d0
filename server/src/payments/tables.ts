import { TRANSFER_KINDS } from '@quadside/core/payments';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createOrderIdColumn } from '../orders/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const transferKind = pgEnum('transfer_kind', TRANSFER_KINDS);

/** Each row is a balanced change to an order's `OrderFunds`. A trigger makes it append-only. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: createIdColumn(),
    orderId: createOrderIdColumn(),
    chargedCents: integer().notNull(),
    heldCents: integer().notNull(),
    refundedCents: integer().notNull(),
    sellerCents: integer().notNull(),
    feeCents: integer().notNull(),
    /** The part of `sellerCents` that settled the seller's debt instead of being paid out. */
    debtRepaidCents: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    check(
      'ledger_entries_balanced',
      sql`charged_cents = held_cents + refunded_cents + seller_cents + fee_cents`,
    ),
    check('ledger_entries_irreversible', sql`charged_cents >= 0 and refunded_cents >= 0`),
  ],
);

/** A refund or payout, recorded before the processor is called. Its id is the idempotency key. */
export const transfers = pgTable(
  'transfers',
  {
    id: createIdColumn(),
    orderId: createOrderIdColumn(),
    recipientId: createUserIdColumn(),
    kind: transferKind().notNull(),
    cents: integer().notNull(),
    failureCount: integer().notNull().default(0),
    nextAttemptAt: createTimestampColumn().notNull(),
    processorTransferId: text(),
    createdAt: createTimestampColumn().notNull(),
    /** Null until the processor confirms the transfer. */
    completedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.recipientId),
    index()
      .on(table.nextAttemptAt)
      .where(sql`completed_at is null`),
    check('transfers_positive', sql`cents > 0`),
  ],
);
