import { eq, getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import { createStatementCache, type Database } from './database';

type Values = Record<string, unknown>;

interface Statement {
  execute(values: Values): Promise<unknown>;
}

type BuildStatement = (placeholders: Record<string, SQL>) => { prepare(name: string): Statement };

const getStatement = createStatementCache<Statement>();

/** drizzle would encode a placeholder's null as the JSON text "null", so values are encoded here. */
function encodeValues(table: PgTable, values: Values): Values {
  const columns = getTableColumns(table);
  const encodedValues: Values = {};
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined)
      encodedValues[name] = value === null ? null : columns[name]?.mapToDriverValue(value);
  }
  return encodedValues;
}

/** Returns the statement that writes the columns of `values`, preparing it on first use. */
function getWriteStatement(db: Database, label: string, values: Values, build: BuildStatement) {
  const names = Object.keys(values);
  const key = [label, ...names].join();
  return getStatement(db, key, () => {
    const placeholders = names.map((name) => [name, sql`${sql.placeholder(name)}`]);
    // PostgreSQL truncates a statement's name to 63 bytes, so the key is hashed.
    return build(Object.fromEntries(placeholders)).prepare(hash('sha1', key));
  });
}

/** Inserts `row` through a prepared statement. An undefined value takes the column's default. */
export async function insertRow<Table extends PgTable>(
  db: Database,
  table: Table,
  row: Table['$inferInsert'],
): Promise<void> {
  const values = encodeValues(table, row);
  const statement = getWriteStatement(db, `insert ${getTableName(table)}`, values, (placeholders) =>
    db.insert<PgTable>(table).values(placeholders),
  );
  await statement.execute(values);
}

/** Updates one row through a prepared statement. An undefined value leaves the column unchanged. */
export async function updateRow<Table extends PgTable & { id: PgColumn }>(
  db: Database,
  table: Table,
  rowId: string,
  changes: Partial<Table['$inferInsert']>,
): Promise<void> {
  const values = encodeValues(table, changes);
  const statement = getWriteStatement(db, `update ${getTableName(table)}`, values, (placeholders) =>
    db
      .update<PgTable>(table)
      .set(placeholders)
      .where(eq(table.id, sql.placeholder('rowId'))),
  );
  await statement.execute({ rowId, ...values });
}
