import { startInterval } from './interval';
import type { Logger } from './logger';

const SWEEP_QUEUES = ['orders', 'default'] as const;

/** The sweeps of one queue run in sequence. A slow sweep does not delay the other queue. */
export type SweepQueue = (typeof SWEEP_QUEUES)[number];

export interface Sweep {
  name: string;
  queue: SweepQueue;
  run(): Promise<void>;
}

/** Runs each of `sweeps` once. Returns the errors, because one failure must not skip the rest. */
export async function runSweeps(sweeps: Sweep[], logger: Logger): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const { name, run } of sweeps) {
    await run().catch((error: unknown) => {
      logger.error({ err: error, sweep: name }, 'Sweep failed');
      errors.push(error);
    });
  }
  return errors;
}

export function startSweepScheduler(sweeps: Sweep[], intervalMs: number, logger: Logger) {
  const intervals = SWEEP_QUEUES.map((queue) => {
    const queuedSweeps = sweeps.filter((sweep) => sweep.queue === queue);
    return startInterval(intervalMs, logger, () => runSweeps(queuedSweeps, logger));
  });
  return {
    firstRun: Promise.all(intervals.map((interval) => interval.firstRun)),
    stop: () => Promise.all(intervals.map((interval) => interval.stop())),
  };
}
