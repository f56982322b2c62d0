import type { z } from 'zod';
import type { Database } from './database';

/** A background job. Delivery is at least once, so its handler must be idempotent. */
export interface JobType<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A job with a lower number runs first. */
  priority: number;
}

export function defineJob<Payload>(
  name: string,
  payload: z.ZodType<Payload>,
  { priority = 0 } = {},
): JobType<Payload> {
  return { name, payload, priority };
}

/** Enqueues a job. When `db` is a transaction, the job runs only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  jobType: JobType<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await db.$client.query({
    name: 'add_job',
    text: 'select 1 from graphile_worker.add_job($1, $2, priority => $3)',
    values: [jobType.name, JSON.stringify(payload), jobType.priority],
  });
}
