import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createListingIdColumn } from '../listings/tables';
import { createTimestampColumn } from '../platform/columns';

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
