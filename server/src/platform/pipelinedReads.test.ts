import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { createDatabase, createPool } from './database';
import { createLogger } from './logger';
import { createPipelinedReader } from './pipelinedReads';

const POOL_SIZE = 10;
const NUMBERS = Array.from({ length: 30 }, (_value, index) => index);

const database = await createTemporaryDatabase();
const pool = createPool(database.url, POOL_SIZE, createLogger('silent'));
const db = createDatabase(pool);
const runRead = createPipelinedReader({ poolShare: 1 / 5 });
afterAll(() => pool.end().then(database.drop));

async function readValue(expression) {
  const { rows } = await runRead(db, (connection) =>
    connection.execute(sql`select ${expression} as value`),
  );
  return rows[0].value;
}

it('gives each concurrent read its own result', async () => {
  const values = await Promise.all(NUMBERS.map((number) => readValue(sql`${number}::integer`)));
  expect(values).toEqual(NUMBERS);
});

it('uses only its share of the pool for any number of reads', async () => {
  const backendIds = await Promise.all(NUMBERS.map(() => readValue(sql`pg_backend_pid()`)));
  expect(new Set(backendIds).size).toBe(POOL_SIZE / 5);
});

it('returns its connections to the pool', async () => {
  await Promise.all(NUMBERS.map(() => readValue(sql`1`)));
  expect(pool.idleCount).toBe(pool.totalCount);
});

it('rejects only the read that fails', async () => {
  const results = await Promise.allSettled(NUMBERS.map((number) => readValue(sql`1 / ${number}`)));
  expect(NUMBERS.filter((number) => results[number].status === 'rejected')).toEqual([0]);
});

it('reads again after its connections are terminated', async () => {
  const terminateBackend = sql`pg_terminate_backend(pg_backend_pid())`;
  await Promise.allSettled(NUMBERS.map(() => readValue(terminateBackend)));
  expect(await readValue(sql`1`)).toBe(1);
});
