import { defineEndpoint } from '@quadside/core/common';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { createServiceUnavailableError } from '../platform/errors';
import type { Router } from './router';

export const healthEndpoints = {
  checkHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check that the process is running',
    access: 'public',
  }),
  checkReadiness: defineEndpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Check that the database answers; 503 if it does not',
    access: 'public',
  }),
};

export function registerHealthRoutes(router: Router, { db }: Context): void {
  router.addRawRoute(healthEndpoints.checkHealth, (_input, reply) => reply.send('ok'));
  router.addRawRoute(healthEndpoints.checkReadiness, async (_input, reply) => {
    await db.execute(sql`select 1`).catch(() => Promise.reject(createServiceUnavailableError()));
    return reply.send('ok');
  });
}
