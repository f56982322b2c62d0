import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServiceAddress } from './serviceAddress';

/** Starts an HTTP server for HTML pages and their forms. */
export async function startPageServer(
  { host, port }: ServiceAddress,
  registerRoutes: (app: FastifyInstance) => void,
) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  registerRoutes(app);
  await app.listen({ host, port });
  return { stop: async () => void (await app.close()) };
}
