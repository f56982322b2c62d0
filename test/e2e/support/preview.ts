import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../../../dev/server/bundler';
import { getFreePort } from '../../support/ports';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));
const EXPORT_ARGS = ['export', '--platform', 'web', '--no-minify'];

/** Exports and serves the browser preview, and passes its address to the workers. */
export async function servePreview() {
  const [exitCode] = await once(spawnExpo('dev/browser', EXPORT_ARGS), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const port = await getFreePort();
  await app.listen({ host: '127.0.0.1', port });
  process.env.PREVIEW_URL = `http://localhost:${port}`;
  return app;
}
