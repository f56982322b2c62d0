import { timestamp, uuid } from 'drizzle-orm/pg-core';

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** It has no `now()` default, because timestamps come from the injected `Clock`. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
