import type { Context } from './context';
import { registerFeatures } from './features';
import type { Payments } from './payments/payments';
import { type Clock, systemClock } from './platform/clock';
import { createDatabase, createPool } from './platform/database';
import { startInterval } from './platform/interval';
import { type JobHandlers, startJobWorker } from './platform/jobWorker';
import { createLogger, type Logger } from './platform/logger';
import { createMailer, sendEmailJob } from './platform/mail';
import { migrateDatabase } from './platform/migrations';
import { createRealtime } from './platform/realtime';
import type { Settings } from './platform/settings';
import type { Registry } from './registry';
import { registerHealthRoutes } from './transport/healthRoutes';
import { createHttpServer } from './transport/httpServer';
import { createMemberCache } from './transport/memberCache';
import { registerOpenApiRoute } from './transport/openApi';
import { createRouter } from './transport/router';
import { createClientEventRouter, createSocketServer } from './transport/socketServer';

// One connection listens and one publishes. With more, the adapter can reorder events.
const ADAPTER_POOL_SIZE = 2;

export interface ServerOptions {
  settings: Settings;
  payments?: Payments;
  clock?: Clock;
  logger?: Logger;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Migrates the database, then starts the HTTP API, the sockets, the job worker and the sweeps. */
export async function startServer(options: ServerOptions) {
  const {
    settings,
    payments,
    clock = systemClock,
    logger = createLogger(settings.logLevel),
  } = options;
  if (!payments) logger.warn('Paying is off: startServer() received no `payments` implementation');

  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, logger);
  await migrateDatabase(pool, logger);

  const adapterPool = createPool(settings.databaseUrl, ADAPTER_POOL_SIZE, logger);
  const io = createSocketServer(adapterPool, logger);
  const memberCache = createMemberCache();
  const context: Context = {
    settings,
    db: createDatabase(pool),
    clock,
    logger,
    realtime: createRealtime(io, memberCache.clear),
    payments,
  };
  const app = await createHttpServer(context);
  const mailer = createMailer(settings);

  const { endpoints, ...router } = createRouter(app, context, memberCache);
  const { clientEvents, addClientEvent } = createClientEventRouter(io, context);
  const jobHandlers: JobHandlers = new Map();
  const sweeps = new Map<string, () => Promise<void>>();
  const registry: Registry = {
    ...router,
    addClientEvent,
    addJob: (jobType, handler) =>
      jobHandlers.set(jobType.name, (payload) => handler(jobType.payload.parse(payload))),
    addSweep: (name, sweep) => sweeps.set(name, sweep),
  };
  registry.addJob(sendEmailJob, mailer.sendEmail);
  registerHealthRoutes(registry, context);
  registerOpenApiRoute(registry);
  registerFeatures(registry, context);

  /** Runs every sweep once. Returns the errors, because one failure must not skip the rest. */
  async function runSweeps(): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const [name, sweep] of sweeps) {
      await sweep().catch((error: unknown) => {
        logger.error({ err: error, sweep: name }, 'Sweep failed');
        errors.push(error);
      });
    }
    return errors;
  }

  io.attach(app.server);
  await app.listen({ host: settings.host, port: settings.port });
  const jobWorker = startJobWorker(settings.databaseUrl, jobHandlers, logger);
  const sweepInterval = startInterval(settings.sweepIntervalMs, logger, runSweeps);

  async function stop(): Promise<void> {
    io.engine.close();
    await app.close();
    await Promise.all([sweepInterval.stop(), jobWorker.stop()]);
    await io.close();
    mailer.close();
    await Promise.all([pool.end(), adapterPool.end()]);
  }

  return {
    app,
    context,
    endpoints,
    clientEvents,
    initialSweep: sweepInterval.firstRun,
    runSweeps,
    stop,
  };
}
