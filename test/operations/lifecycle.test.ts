import { accountEndpoints } from '@quadside/core/accounts';
import { campusEndpoints } from '@quadside/core/campuses';
import { searchEndpoints } from '@quadside/core/search';
import { notifyUser } from '@quadside/server/notifications/delivery';
import { defineJob, enqueueJob } from '@quadside/server/platform/jobs';
import { startJobWorker } from '@quadside/server/platform/jobWorker';
import { createLogger } from '@quadside/server/platform/logger';
import { parseSettings } from '@quadside/server/platform/settings';
import { startServer } from '@quadside/server/startServer';
import { healthEndpoints } from '@quadside/server/transport/healthRoutes';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { insertCampus, insertMember } from '../support/accounts';
import { createApiClient } from '../support/apiClient';
import { getFreePort } from '../support/ports';
import { createTestResources } from '../support/testResources';
import { startDatabaseProxy } from './databaseProxy';

async function startInstance(resources, environment = {}) {
  return startServer({
    settings: parseSettings({ ...resources.buildEnvironment(await getFreePort()), ...environment }),
  });
}

it('starts three servers at once on an unmigrated database', async () => {
  const resources = await createTestResources();
  onTestFinished(resources.release);
  const servers = await Promise.all([1, 2, 3].map(() => startInstance(resources)));
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));

  for (const { context } of servers) {
    expect(
      await createApiClient(context.settings.publicUrl).call(campusEndpoints.listCampuses),
    ).toEqual([]);
  }
});

it('runs jobs in a worker that started during a PostgreSQL outage', async () => {
  const resources = await createTestResources();
  onTestFinished(resources.release);
  const server = await startInstance(resources);
  onTestFinished(server.stop);
  const proxy = await startDatabaseProxy(resources.databaseUrl);
  onTestFinished(proxy.stop);
  const job = defineJob('test_job', z.object({}));
  const handleJob = vi.fn(async () => {});
  const logLines = [];
  const logger = createLogger('error', { write: (line) => logLines.push(line) });

  await proxy.stop();
  onTestFinished(startJobWorker(proxy.url, new Map([[job.name, handleJob]]), logger).stop);
  await expect.poll(() => logLines.join()).toContain('fetching jobs');
  await proxy.start();
  await enqueueJob(server.context.db, job, {});

  await expect.poll(() => handleJob, { timeout: 30_000 }).toHaveBeenCalled();
});

describe('a PostgreSQL outage', () => {
  let resources, proxy, server, member;
  const getStatus = async (endpoint) => (await member.send(endpoint)).status;

  beforeAll(async () => {
    resources = await createTestResources();
    proxy = await startDatabaseProxy(resources.databaseUrl);
    server = await startInstance(resources, { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' });
    member = await insertMember(server.context, (await insertCampus(server.context)).id);
    await proxy.stop();
  });

  afterAll(async () => {
    await server.stop();
    await proxy.stop();
    await resources.release();
  });

  describe('while it lasts', () => {
    it('keeps the health check passing', async () => {
      expect(await getStatus(healthEndpoints.checkHealth)).toBe(200);
    });

    it('fails the readiness check', async () => {
      expect(await getStatus(healthEndpoints.checkReadiness)).toBe(503);
    });
  });

  describe('after it ends', () => {
    beforeAll(async () => void (await proxy.start()));

    it('serves requests again', async () => {
      expect(await getStatus(accountEndpoints.getAccount)).toBe(200);
    });

    it('runs jobs again', async () => {
      await notifyUser(server.context, {
        userId: member.id,
        kind: 'order',
        title: 'Paid',
        body: '',
        target: null,
      });
      await expect.poll(() => resources.mailbox.listEmailsTo(member.email)).toHaveLength(1);
    });

    it('serves the feed again', async () => {
      const page = await member.call(searchEndpoints.searchListings, { query: { type: 'sale' } });
      expect(page.items).toEqual([]);
    });

    it('delivers the socket events of another process again', async () => {
      const otherServer = await startInstance(resources);
      onTestFinished(otherServer.stop);
      const { listEvents } = await member.connectSocket();
      // The listener reconnects after a random delay, and misses the events before that.
      function emitAndCountEvents() {
        otherServer.context.realtime.emit(`user:${member.id}`, 'account.update', {});
        return listEvents('account.update').length;
      }
      await expect.poll(emitAndCountEvents).toBeGreaterThan(0);
    });
  });
});
