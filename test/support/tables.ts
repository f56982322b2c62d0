import type { Database } from '@quadside/server/platform/database';
import { sql } from 'drizzle-orm';

export async function listTableNames(db: Database) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  return rows.map((row) => row.tablename).sort();
}

/** Returns the names of the tables that have a row containing `text`. */
export async function listTablesContaining(db: Database, text: string) {
  const tableNames = [];
  for (const tableName of await listTableNames(db)) {
    const { rowCount } = await db.execute(
      sql`select 1 from ${sql.identifier(tableName)} t where strpos(t::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}
