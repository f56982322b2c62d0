import type { Context } from './context';
import { registerFeatures } from './features';
import type { Payments } from './payments/payments';
import { type Clock, systemClock } from './platform/clock';
import { createDatabase, createPool } from './platform/database';
import { type JobHandlers, startJobWorker } from './platform/jobWorker';
import { createLogger, type Logger } from './platform/logger';
import { createMailer, sendEmailJob } from './platform/mail';
import { migrateDatabase } from './platform/migrations';
import { connectRealtime } from './platform/realtime';
import type { Settings } from './platform/settings';
import { runSweeps, startSweepScheduler, type Sweep } from './platform/sweepScheduler';
import type { Registry } from './registry';
import { registerHealthRoutes } from './transport/healthRoutes';
import { createHttpServer } from './transport/httpServer';
import { createMemberCache } from './transport/memberCache';
import { registerOpenApiRoute } from './transport/openApi';
import { createRouter } from './transport/router';
import { createClientEventRouter, createSocketServer } from './transport/socketServer';

// One connection listens and one publishes. With more, the adapter can reorder events.
const ADAPTER_POOL_SIZE = 2;

interface ServerOptions {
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
    realtime: connectRealtime(io, memberCache.clear),
    payments,
  };
  const app = await createHttpServer(context);
  const mailer = createMailer(settings);

  const { endpoints, ...router } = createRouter(app, context, memberCache);
  const { clientEvents, addClientEvent } = createClientEventRouter(io, context);
  const jobHandlers: JobHandlers = new Map();
  const sweeps: Sweep[] = [];
  const registry: Registry = {
    ...router,
    addClientEvent,
    addJob: (jobType, handler) =>
      jobHandlers.set(jobType.name, (payload) => handler(jobType.payload.parse(payload))),
    addSweep: (name, run, queue = 'default') => sweeps.push({ name, run, queue }),
  };
  registry.addJob(sendEmailJob, mailer.sendEmail);
  registerHealthRoutes(registry, context);
  registerOpenApiRoute(registry);
  registerFeatures(registry, context);

  io.attach(app.server);
  await app.listen({ host: settings.host, port: settings.port });
  const jobWorker = startJobWorker(settings.databaseUrl, jobHandlers, logger);
  const sweepScheduler = startSweepScheduler(sweeps, settings.sweepIntervalMs, logger);

  async function stop(): Promise<void> {
    io.engine.close();
    await app.close();
    await Promise.all([sweepScheduler.stop(), jobWorker.stop()]);
    await io.close();
    await Promise.all([mailer.close(), pool.end(), adapterPool.end()]);
  }

  return {
    app,
    context,
    endpoints,
    clientEvents,
    initialSweep: sweepScheduler.firstRun,
    runSweeps: () => runSweeps(sweeps, logger),
    stop,
  };
}
