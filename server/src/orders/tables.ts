import type { MeetSpot } from '@quadside/core/campuses';
import type { Photo } from '@quadside/core/media';
import { ORDER_STATUSES } from '@quadside/core/orders';
import { date, index, integer, jsonb, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createListingIdColumn, listingType } from '../listings/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);

export const orders = pgTable(
  'orders',
  {
    id: createIdColumn(),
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
    pickupCode: text(),
    createdAt: createTimestampColumn().notNull(),
    /** Null for an order that was never paid. Order lists omit those. */
    paidAt: createTimestampColumn(),
    pickedUpAt: createTimestampColumn(),
    returnedAt: createTimestampColumn(),
    /** The first time that the order reached `completed`. */
    completedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.listingId),
    index().on(table.buyerId, table.createdAt),
    index().on(table.sellerId, table.createdAt),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
