import type { JobType } from './platform/jobs';
import type { SweepQueue } from './platform/sweepScheduler';
import type { Router } from './transport/router';
import type { ClientEventRouter } from './transport/socketServer';

/** What a feature's `register…` function adds its entry points to. */
export interface Registry extends Router, ClientEventRouter {
  addJob<Payload>(jobType: JobType<Payload>, handler: (payload: Payload) => Promise<void>): void;
  /**
   * Adds a recurring task that processes the stored deadlines that are due by `context.clock`.
   * Every process runs it at start and every SWEEP_INTERVAL_SECONDS, so runs can be concurrent.
   */
  addSweep(name: string, run: () => Promise<void>, queue?: SweepQueue): void;
}
