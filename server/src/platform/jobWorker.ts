import { DrizzleQueryError } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  runTaskList,
  type TaskList,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import { createPool } from './database';
import { startInterval, type Stoppable } from './interval';
import type { Logger } from './logger';

export type JobHandlers = Map<string, (payload: unknown) => Promise<void>>;

const WORKER_POOL_SIZE = 3;
const FIRST_FETCH_TIMEOUT_MS = 5_000;
const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT = '30 seconds';

const WORKER_OPTIONS = {
  concurrentJobs: 5,
  pollInterval: 500,
  localQueue: { size: 20, refetchDelay: { durationMs: 50, threshold: 10 } },
  // Batched results are retried during a database outage. An unbatched one crashes the process.
  completeJobBatchDelay: 25,
  failJobBatchDelay: 25,
  // A plan that was cached while the queue was empty is slow on a backlog.
  preparedStatements: false,
};

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error') logger.error(message);
  });
}

/**
 * graphile-worker keeps the jobs of a killed process locked for 4 hours. Each process records a
 * heartbeat and unlocks the jobs of any process whose heartbeat exceeded HEARTBEAT_TIMEOUT.
 */
async function recordHeartbeat(pool: pg.Pool, poolId: string): Promise<void> {
  await pool.query(
    `insert into job_worker_heartbeats (pool_id, updated_at) values ($1, now())
     on conflict (pool_id) do update set updated_at = now()`,
    [poolId],
  );
  await pool.query(
    `with expired as (
       delete from job_worker_heartbeats where updated_at < now() - $1::interval returning pool_id
     )
     select graphile_worker.force_unlock_workers(array[pool_id]) from expired`,
    [HEARTBEAT_TIMEOUT],
  );
}

function startWorkerPool(
  pool: pg.Pool,
  taskList: TaskList,
  logger: Logger,
  onExit: () => void,
): WorkerPool {
  const logError = (error: unknown) => logger.error({ err: error }, 'Job worker pool exited');
  const events: WorkerEvents = new EventEmitter();
  const workerPool = runTaskList(
    {
      events,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      preset: { worker: WORKER_OPTIONS },
    },
    taskList,
    pool,
  );
  // A pool whose first fetch fails caches that failure and never runs a job.
  const firstFetchTimer = setTimeout(
    () => void Promise.resolve(workerPool.gracefulShutdown()).catch(logError),
    FIRST_FETCH_TIMEOUT_MS,
  );
  events.once('localQueue:getJobs:complete', () => clearTimeout(firstFetchTimer));
  void workerPool.promise.catch(logError).finally(() => {
    clearTimeout(firstFetchTimer);
    onExit();
  });
  return workerPool;
}

export function startJobWorker(
  databaseUrl: string,
  handlers: JobHandlers,
  logger: Logger,
): Stoppable {
  const taskList: TaskList = {};
  for (const [name, handler] of handlers) {
    // The worker logs and stores error messages, and a DrizzleQueryError lists query parameters.
    taskList[name] = (payload) =>
      handler(payload).catch((error: unknown) => {
        throw error instanceof DrizzleQueryError ? error.cause : error;
      });
  }

  const pool = createPool(databaseUrl, WORKER_POOL_SIZE, logger);
  let workerPool: WorkerPool | undefined;
  const heartbeat = startInterval(HEARTBEAT_INTERVAL_MS, logger, () => {
    // A database outage makes the worker pool exit, so it is started again here.
    workerPool ??= startWorkerPool(pool, taskList, logger, () => (workerPool = undefined));
    return recordHeartbeat(pool, workerPool.id);
  });

  return {
    async stop() {
      await heartbeat.stop();
      await workerPool?.gracefulShutdown();
      await pool.end();
    },
  };
}
