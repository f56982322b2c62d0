import type { SearchCriteria } from '@quadside/core/search';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createListingIdColumn } from '../listings/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const favourites = pgTable(
  'favourites',
  {
    userId: createUserIdColumn(),
    listingId: createListingIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index().on(table.listingId),
  ],
);

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    criteria: jsonb().$type<SearchCriteria>().notNull(),
    /** `TextQuery.prefixes` of the criteria's text, or null without text. */
    textQuery: text(),
    hasAlert: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** Listings published after this instant count as new matches. */
    viewedAt: createTimestampColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.criteria)],
);

export type SavedSearchRow = typeof savedSearches.$inferSelect;

/** Every word that a published title has held. A trigger on `listings` fills it. */
export const knownWords = pgTable(
  'known_words',
  { campusId: createCampusIdColumn(), word: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.campusId, table.word] }),
    index('known_words_start_index').on(table.campusId, sql`left(${table.word}, 2)`),
    index('known_words_end_index').on(table.campusId, sql`right(${table.word}, 2)`),
  ],
);

/** `released` is a reserved listing that became active again. */
export const listingEventKind = pgEnum('listing_event_kind', [
  'published',
  'price_dropped',
  'released',
]);

/** The queue of changes that can raise an alert. A trigger on `listings` fills it. */
export const listingEvents = pgTable('listing_events', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  listingId: createListingIdColumn(),
  kind: listingEventKind().notNull(),
  /** The listing's price before the change. Null for a new listing. */
  previousPriceCents: integer(),
});

export type ListingEventRow = typeof listingEvents.$inferSelect;

/** The alerts that wait for their user's next batched email. */
export const pendingAlertEmails = pgTable(
  'pending_alert_emails',
  {
    userId: createUserIdColumn(),
    listingId: createListingIdColumn(),
    kind: listingEventKind().notNull(),
    dueAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.listingId] }), index().on(table.dueAt)],
);
