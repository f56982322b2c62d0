import { isNull, sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn, users } from '../accounts/tables';
import { orders } from '../orders/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const reviews = pgTable(
  'reviews',
  {
    id: createIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Null once the author's account is deleted. */
    authorId: uuid().references(() => users.id),
    subjectId: createUserIdColumn(),
    stars: integer().notNull(),
    text: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** The end of the order's review window, when an unanswered review is published. */
    publishDueAt: createTimestampColumn().notNull(),
    /** Null while the review is sealed. Only published reviews count towards a rating. */
    publishedAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.subjectId),
    index().on(table.subjectId, table.createdAt, table.id),
    index().on(table.authorId),
    index().on(table.publishDueAt).where(isNull(table.publishedAt)),
    check('reviews_stars_range', sql`${table.stars} between 1 and 5`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
