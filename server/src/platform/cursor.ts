import { idSchema, type Page, PAGE_SIZE, timestampSchema } from '@quadside/core/common';
import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createFieldError } from './errors';

const timestampCursorSchema = z.tuple([timestampSchema, idSchema]);

export function encodeCursor(sortKey: unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Reverses `encodeCursor`. Throws a field error if `cursor` is malformed. */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError({ cursor: 'This list is out of date. Refresh it and try again.' });
  }
}

/** Keyset condition for a list ordered by `(timestampColumn, idColumn)` descending. */
export function buildBeforeCursorCondition(
  cursor: string | undefined,
  timestampColumn: AnyColumn,
  idColumn: AnyColumn,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [timestamp, id] = decodeCursor(cursor, timestampCursorSchema);
  return sql`(${timestampColumn}, ${idColumn}) < (${timestamp}, ${id})`;
}

/** Keyset condition for a list ordered by `(timestampColumn, idColumn)` ascending. */
export function buildAfterCursorCondition(
  cursor: string | undefined,
  timestampColumn: AnyColumn,
  idColumn: AnyColumn,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [timestamp, id] = decodeCursor(cursor, timestampCursorSchema);
  return sql`(${timestampColumn}, ${idColumn}) > (${timestamp}, ${id})`;
}

/** Builds a page from `rows`, which were queried with `LIMIT PAGE_SIZE + 1`. */
export function buildPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  getSortKey: (row: Row) => unknown[],
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
