import { createPool } from '@quadside/server/platform/database';
import { createLogger } from '@quadside/server/platform/logger';
import { createMemoryCollection, createRecords } from './records';

// A separate schema keeps the processor's records apart from the server's tables, and dropping the
// development database resets both.
const CREATE_TABLE = `
  create schema if not exists local_processor;
  create table if not exists local_processor.records (
    collection text,
    key text,
    value jsonb not null,
    primary key (collection, key)
  )`;
const UPSERT_RECORD = `
  insert into local_processor.records values ($1, $2, $3)
  on conflict (collection, key) do update set value = excluded.value`;

/** Loads the processor's records from PostgreSQL, and writes every change through to it. */
export async function openStoredRecords(databaseUrl: string) {
  // One connection applies the writes in order.
  const pool = createPool(databaseUrl, 1, createLogger('warn'));
  await pool.query(CREATE_TABLE);
  const { rows } = await pool.query('select collection, key, value from local_processor.records');

  const records = createRecords(<Value>(name: string) => {
    const cache = createMemoryCollection<Value>(
      rows.filter((row) => row.collection === name).map((row) => [row.key, row.value]),
    );
    return {
      ...cache,
      async set(key: string, value: Value) {
        await Promise.all([
          cache.set(key, value),
          pool.query(UPSERT_RECORD, [name, key, JSON.stringify(value)]),
        ]);
      },
    };
  });

  return { records, close: () => pool.end() };
}
