import {
  doublePrecision,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { createCampusIdColumn } from '../campuses/tables';
import type { NumberedPoint } from './interpolation';

export const streetSource = pgEnum('street_source', ['street_table', 'address_file']);

/** A street has one row for each source that lists it, so either source can be replaced alone. */
export const streets = pgTable(
  'streets',
  {
    campusId: createCampusIdColumn(),
    /** The output of `getStreetKey(name)`. */
    key: text().notNull(),
    source: streetSource().notNull(),
    name: text().notNull(),
    /** The points to interpolate between, in ascending order. Empty for `address_file`. */
    points: jsonb().$type<NumberedPoint[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.campusId, table.key, table.source] })],
);

/** The exact points of an imported address file. One address can have several. */
export const addressPoints = pgTable(
  'address_points',
  {
    campusId: createCampusIdColumn(),
    streetKey: text().notNull(),
    number: integer().notNull(),
    /** "A", "1/2" or "". */
    suffix: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'address_points_pk',
      columns: [table.campusId, table.streetKey, table.number, table.suffix, table.lat, table.lng],
    }),
  ],
);
