import fastifyStatic from '@fastify/static';
import { runEntryPoint } from '@quadside/server/platform/entryPoint';
import Fastify from 'fastify';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../../../dev/server/bundler';
import checkDatabaseAccess from '../../support/globalSetup';
import { getFreePort } from '../../support/ports';
import { findChromium } from './chromium';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));

/** Exports and serves the browser preview, unless PREVIEW_URL names one that is already running. */
export default async function servePreview() {
  await runEntryPoint(async () => void findChromium());
  await checkDatabaseAccess();
  if (process.env.PREVIEW_URL) return;

  const [exitCode] = await once(
    spawnExpo('dev/browser', ['export', '--platform', 'web', '--no-minify']),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const port = await getFreePort();
  await app.listen({ host: '127.0.0.1', port });
  process.env.PREVIEW_URL = `http://localhost:${port}`;
  return () => app.close();
}
