import type { Database } from '@quadside/server/platform/database';
import { sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const DRAIN_TIMEOUT_MS = 45_000;

/** Waits until no job is running or due. A job that is in back-off does not count. */
export async function drainJobs(db: Database) {
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { rows } = await db.execute(
      sql`select 1 from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`,
    );
    if (rows.length === 0) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The job queue did not drain within ${DRAIN_TIMEOUT_MS} ms`);
}

/** Ends the back-off of every failed job, then drains the queue. */
export async function retryFailedJobs(db: Database) {
  await db.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
  );
  await drainJobs(db);
}
