import { type AnyColumn, Column, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects `columns` as one JSON object. pg and drizzle have a cost for each result column, so this
 * is faster for a wide row. Timestamp columns become dates, except inside a nested call.
 */
export function selectAsJson<Columns extends Record<string, AnyColumn | SQL>>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const entries = Object.entries(columns);
  const fields = entries.map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  const timestampNames = entries
    .filter(([, column]) => column instanceof Column && column.dataType === 'date')
    .map(([name]) => name);

  function parseTimestamps(row: Record<string, unknown>) {
    for (const name of timestampNames) {
      if (typeof row[name] === 'string') row[name] = new Date(row[name]);
    }
    return row as SelectResultFields<Columns>;
  }

  const selection = sql`select ${sql.join(fields, sql`, `)}`;
  return sql`(select row_to_json(fields) from (${selection}) as fields)`.mapWith(parseTimestamps);
}
