import type { Context } from '@quadside/server/context';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';

/** Runs the locking `statement` in an open transaction. The returned function ends it. */
export async function holdLock({ db }: Context, statement: string, values: unknown[] = []) {
  const client = await db.$client.connect();
  await client.query('begin');
  await client.query(statement, values);
  onTestFinished(() => client.release(true));
  return () => client.query('rollback');
}

/** Returns the number of statements in the test's database that are waiting for a lock. */
export async function countBlockedStatements({ db }: Context) {
  const { rowCount } = await db.execute(
    sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Starts each of `requests` once the one before it has settled or is blocked, then calls
 * `releaseLock`. It makes a race deterministic. Returns the results as `Promise.allSettled` does.
 */
export async function interleaveRequests(
  context: Context,
  releaseLock: () => Promise<unknown>,
  requests: (() => Promise<unknown>)[],
) {
  const results = [];
  let pendingCount = 0;
  for (const sendRequest of requests) {
    pendingCount++;
    results.push(Promise.allSettled([sendRequest()]).finally(() => pendingCount--));
    await expect
      .poll(async () => (await countBlockedStatements(context)) >= pendingCount)
      .toBe(true);
  }
  await releaseLock();
  return (await Promise.all(results)).flat();
}
