import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects `columns` as one JSON object. pg and drizzle have a cost for each result column, so this
 * is faster for a wide row. A timestamp would arrive as a string, so select those separately.
 */
export function selectAsJson<Columns extends Record<string, AnyColumn | SQL>>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const fields = Object.entries(columns).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields)`;
}
