import type { Logger } from './logger';

export interface Stoppable {
  stop(): Promise<void>;
}

/** Runs `task` now, then `intervalMs` after each run ends. `stop` waits for the current run. */
export function startInterval(
  intervalMs: number,
  logger: Logger,
  task: () => Promise<unknown>,
): Stoppable & { firstRun: Promise<void> } {
  let timer: NodeJS.Timeout | undefined;

  async function runTask(): Promise<void> {
    try {
      await task();
    } catch (error) {
      logger.error({ err: error }, 'Interval task failed');
    }
    timer = setTimeout(() => (currentRun = runTask()), intervalMs);
  }

  let currentRun = runTask();
  return {
    firstRun: currentRun,
    async stop() {
      await currentRun;
      clearTimeout(timer);
    },
  };
}
