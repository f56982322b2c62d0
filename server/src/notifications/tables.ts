import { NOTIFICATION_KINDS, type NotificationTarget } from '@quadside/core/notifications';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn, users } from '../accounts/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    /** The member whose message or post it quotes. Null when it must outlast a block. */
    authorId: uuid().references(() => users.id),
    kind: notificationKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>(),
    collapseKey: text(),
    isRead: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.createdAt),
    index()
      .on(table.authorId)
      .where(sql`author_id is not null`),
    uniqueIndex().on(table.userId, table.collapseKey),
  ],
);

/** A kind without a row has both channels enabled. */
export const notificationSettings = pgTable(
  'notification_settings',
  {
    userId: createUserIdColumn(),
    kind: notificationKind().notNull(),
    push: boolean().notNull().default(true),
    email: boolean().notNull().default(true),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
