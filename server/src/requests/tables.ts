import { REQUEST_STATUSES } from '@quadside/core/requests';
import {
  customType,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createListingIdColumn } from '../listings/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);

const tsquery = customType<{ data: string }>({ dataType: () => 'tsquery' });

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
    /** Derived from `title`. A listing whose title satisfies it is a match. */
    matchQuery: tsquery(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.campusId, table.status, table.createdAt, table.id),
  ],
);

/** The matches that a request's owner has been notified of. */
export const requestMatches = pgTable(
  'request_matches',
  {
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    listingId: createListingIdColumn(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.listingId] })],
);
