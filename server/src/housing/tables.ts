import { HOUSING_KINDS } from '@quadside/core/housing';
import type { Photo } from '@quadside/core/media';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { createCampusIdColumn } from '../campuses/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';

export const housingKind = pgEnum('housing_kind', HOUSING_KINDS);
export const housingStatus = pgEnum('housing_status', ['active', 'taken', 'hidden', 'deleted']);

export const housingListings = pgTable(
  'housing_listings',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    campusId: createCampusIdColumn(),
    kind: housingKind().notNull(),
    status: housingStatus().notNull(),
    address: text().notNull(),
    placeId: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    isApproximate: boolean().notNull().default(true),
    rentCents: integer().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    bedrooms: integer().notNull(),
    furnished: boolean().notNull(),
    description: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** The end of `endDate`. The expiry sweep clears it once it has announced the expiry. */
    expiryDueAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.campusId, table.status, table.createdAt, table.id),
    index().on(table.expiryDueAt),
  ],
);

export type HousingRow = typeof housingListings.$inferSelect;
