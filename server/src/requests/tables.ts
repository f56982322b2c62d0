import { date, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const requestStatus = pgEnum('request_status', ['open', 'closed', 'hidden', 'deleted']);

export const requests = pgTable(
  'requests',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    campusId: createCampusIdColumn(),
    status: requestStatus().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    maxBudgetCents: integer(),
    wantedBy: date(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
