import type { MeetSpot } from '@quadside/core/campuses';
import { boolean, doublePrecision, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../platform/columns';
import type { SsoProvider } from '../signIn/ssoProvider';

export const campuses = pgTable('campuses', {
  id: createIdColumn(),
  /** The name of the campus's data directory, and its identifier on the command line. */
  slug: text().notNull().unique(),
  name: text().notNull(),
  city: text().notNull(),
  emailDomains: text().array().notNull(),
  ssoProvider: jsonb().$type<SsoProvider>(),
  centerLat: doublePrecision().notNull(),
  centerLng: doublePrecision().notNull(),
  radiusKm: doublePrecision().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  meetSpots: jsonb().$type<MeetSpot[]>().notNull(),
  active: boolean().notNull().default(false),
});

export type CampusRow = typeof campuses.$inferSelect;

export function createCampusIdColumn() {
  return uuid()
    .notNull()
    .references(() => campuses.id);
}
