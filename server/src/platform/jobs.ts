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

/** Enqueues one job for each payload. When `db` is a transaction, they run only if it commits. */
export async function enqueueJobs<Payload>(
  db: Database,
  jobType: JobType<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  if (payloads.length === 0) return;
  await db.$client.query({
    name: 'enqueue_jobs',
    text: `select count(*) from graphile_worker.add_jobs(array(
      select ($1, payload, null, null, null, null, $3, null)::graphile_worker.job_spec
      from json_array_elements($2) as payload
    ))`,
    values: [jobType.name, JSON.stringify(payloads), jobType.priority],
  });
}

export function enqueueJob<Payload>(
  db: Database,
  jobType: JobType<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  return enqueueJobs(db, jobType, [payload]);
}
