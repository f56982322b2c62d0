import { runEntryPoint } from '@quadside/server/platform/entryPoint';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import packageJson from '../../package.json';
import { startPopulatedServer } from './storedData';

const FIXTURE_URL = new URL(`releases/${packageJson.version}/`, import.meta.url);

await runEntryPoint(async () => {
  // This fails if the version already has a fixture, because a released fixture never changes.
  await mkdir(FIXTURE_URL);
  const { server, snapshot } = await startPopulatedServer();
  const { databaseUrl, mediaDirectory } = server.context.settings;
  const dumpOptions = [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    '--exclude-schema=graphile_worker',
  ];
  // Without psql's backslash commands, any client can run the dump.
  const dump = execFileSync('pg_dump', [...dumpOptions, databaseUrl])
    .toString()
    .replace(/^\\.*$/gm, '');

  await writeFile(new URL('database.sql.gz', FIXTURE_URL), gzipSync(dump));
  await writeFile(new URL('snapshot.json', FIXTURE_URL), JSON.stringify(snapshot));
  await cp(mediaDirectory, new URL('media', FIXTURE_URL), { recursive: true });
  await server.stop();
});
