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

export const housingKind = pgEnum('housing_kind', ['sublet', 'lease_takeover', 'roommate']);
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
    rentCents: integer().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    bedrooms: integer().notNull(),
    furnished: boolean().notNull(),
    description: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
