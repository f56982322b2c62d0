import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { type Database, definePreparedQuery, getFirstRow } from './database';

/**
 * Returns a function that inserts one row through a prepared statement. It sets `columnNames`, with
 * NULL for an undefined value, and leaves the other columns to their defaults.
 */
export function definePreparedInsert<Table extends PgTable>(
  table: Table,
  columnNames: (keyof Table['$inferInsert'])[],
) {
  const columns = Object.entries(getTableColumns(table)).filter(([name]) =>
    columnNames.some((columnName) => columnName === name),
  );
  // drizzle would encode a bare placeholder's null as the JSON text "null", so values are encoded here.
  const placeholders = Object.fromEntries(
    columns.map(([name]) => [name, sql`${sql.placeholder(name)}`]),
  );
  const getQuery = definePreparedQuery((db) =>
    db
      .insert(table)
      .values(placeholders as PgInsertValue<Table>)
      .returning()
      .prepare(`insert_${getTableName(table)}`),
  );

  return async function insertRow(
    db: Database,
    row: Table['$inferInsert'],
  ): Promise<Table['$inferSelect']> {
    const values = columns.map(([name, column]) => {
      const value = row[name as keyof typeof row] ?? null;
      return [name, value === null ? null : column.mapToDriverValue(value)];
    });
    const rows = await getQuery(db).execute(Object.fromEntries(values));
    return getFirstRow(rows as Table['$inferSelect'][]);
  };
}
