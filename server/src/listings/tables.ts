import { CATEGORIES, CONDITIONS, LISTING_STATUSES, LISTING_TYPES } from '@quadside/core/listings';
import type { Photo } from '@quadside/core/media';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const listingType = pgEnum('listing_type', LISTING_TYPES);
export const listingStatus = pgEnum('listing_status', LISTING_STATUSES);
export const listingCategory = pgEnum('listing_category', CATEGORIES);
export const listingCondition = pgEnum('listing_condition', CONDITIONS);

/** A draft may be incomplete, so the columns that publishing requires are nullable. */
export const listings = pgTable(
  'listings',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    campusId: createCampusIdColumn(),
    type: listingType().notNull(),
    status: listingStatus().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    category: listingCategory(),
    condition: listingCondition(),
    /** Canonical form, such as "MATH 121". */
    courseCode: text(),
    /** ISBN-13, digits only. */
    isbn: text(),
    /** The sale price, or the daily rate of a rental. */
    unitPriceCents: integer(),
    depositCents: integer(),
    minDays: integer(),
    maxDays: integer(),
    /** In display order. Index 0 is the cover. */
    photos: jsonb().$type<Photo[]>().notNull(),
    meetLat: doublePrecision(),
    meetLng: doublePrecision(),
    meetLabel: text(),
    createdAt: createTimestampColumn().notNull(),
    /** Set on first publication. It is the sort key of "newest". */
    publishedAt: createTimestampColumn(),
  },
  (table) => [index().on(table.ownerId, table.status, table.createdAt)],
);

export type ListingRow = typeof listings.$inferSelect;

export function createListingIdColumn() {
  return uuid()
    .notNull()
    .references(() => listings.id);
}

export const blockedDates = pgTable(
  'blocked_dates',
  { listingId: createListingIdColumn(), date: date().notNull() },
  (table) => [primaryKey({ columns: [table.listingId, table.date] })],
);
