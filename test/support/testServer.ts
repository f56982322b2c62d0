import type { Payments } from '@quadside/server/payments/payments';
import { parseSettings } from '@quadside/server/platform/settings';
import { type RunningServer, startServer } from '@quadside/server/startServer';
import { AdjustableClock } from '../../dev/server/adjustableClock';
import { insertCampus, insertMember } from './accounts';
import { createApiClient } from './apiClient';
import { drainJobs, retryFailedJobs } from './jobQueue';
import { getFreePort } from './ports';
import { createTestResources } from './testResources';

interface TestServerOptions {
  payments?: Payments;
  /** Overrides settings, by environment variable name. */
  environment?: Record<string, string>;
}

/** Runs every sweep, then waits for the jobs that they enqueue. Throws if a sweep fails. */
export async function runSweepsAndJobs(server: RunningServer) {
  const [error] = await server.runSweeps();
  if (error) throw error;
  await drainJobs(server.context.db);
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the production server on a throwaway database. Sweeps run at start, then only on demand. */
export async function startTestServer({ payments, environment }: TestServerOptions = {}) {
  const resources = await createTestResources();
  const clock = new AdjustableClock();
  const replicas: RunningServer[] = [];

  async function startInstance(port: number) {
    const settings = parseSettings({
      ...resources.buildEnvironment(port),
      SWEEP_INTERVAL_SECONDS: '86400',
      DATABASE_POOL_SIZE: '8',
      ...environment,
    });
    const instance = await startServer({ settings, payments, clock });
    await instance.initialSweep;
    return instance;
  }

  const port = await getFreePort();
  let instance = await startInstance(port);
  const apiUrl = instance.context.settings.publicUrl;
  const campus = await insertCampus(instance.context);

  return {
    apiUrl,
    campus,
    clock,
    mailbox: resources.mailbox,
    visitor: createApiClient(apiUrl),
    get instance() {
      return instance;
    },
    get context() {
      return instance.context;
    },
    createCampus: (overrides = {}) => insertCampus(instance.context, overrides),
    createMember: (overrides = {}) => insertMember(instance.context, campus.id, overrides),
    runSweeps: () => runSweepsAndJobs(instance),
    drainJobs: () => drainJobs(instance.context.db),
    retryFailedJobs: () => retryFailedJobs(instance.context.db),

    /** Waits for the queued emails, then returns those that `address` has received. */
    async listEmailsTo(address: string) {
      await drainJobs(instance.context.db);
      return resources.mailbox.listEmailsTo(address);
    },

    /** Stops the server, advances the clock by `downtimeMs` and starts it on the same port. */
    async restart(downtimeMs = 0) {
      await instance.stop();
      clock.advanceBy(downtimeMs);
      instance = await startInstance(port);
    },

    /** Starts another server on the same database, and returns its URL. */
    async startReplica() {
      const replica = await startInstance(await getFreePort());
      replicas.push(replica);
      return replica.context.settings.publicUrl;
    },

    async stop() {
      await Promise.all([instance, ...replicas].map((server) => server.stop()));
      await resources.release();
    },
  };
}
