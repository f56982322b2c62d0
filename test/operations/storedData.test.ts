import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { createTestResources } from '../support/testResources';
import { readRestoredData, startPopulatedServer } from './storedData';

const RELEASES_DIRECTORY = join(import.meta.dirname, 'releases');

let target;
beforeEach(async () => void (target = await createTestResources()));
afterEach(() => target.release());

async function runSql(databaseUrl, text) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

/** A dump is only certain to restore on a server of the same major version as pg_dump. */
async function hasCompatiblePgDump(databaseUrl) {
  const clientVersion = spawnSync('pg_dump', ['--version']).stdout?.toString().match(/\d+/)?.[0];
  const { rows } = await runSql(databaseUrl, 'show server_version');
  return Number(clientVersion) === parseInt(rows[0].server_version);
}

/** Runs the shell block of docs/operating.md that starts with `commandName`. */
function runDocumentedSteps(commandName, workingDirectory, databaseUrl, mediaDirectory) {
  const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  const [script] = manual.match(new RegExp(`^${commandName}[^\`]+`, 'm'));
  execFileSync('sh', ['-ec', script], {
    cwd: workingDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
  });
}

it('restores a backup made by the documented steps', async ({ skip }) => {
  skip(
    !(await hasCompatiblePgDump(target.databaseUrl)),
    "PATH has no pg_dump of the server's version",
  );
  const { server, snapshot } = await startPopulatedServer();
  onTestFinished(server.stop);
  const backupDirectory = mkdtempSync(join(tmpdir(), 'quadside-backup-'));
  onTestFinished(() => rmSync(backupDirectory, { recursive: true }));
  const { databaseUrl, mediaDirectory } = server.context.settings;

  runDocumentedSteps('pg_dump', backupDirectory, databaseUrl, mediaDirectory);
  runDocumentedSteps('pg_restore', backupDirectory, target.databaseUrl, target.directory);

  expect(await readRestoredData(target, snapshot)).toEqual(snapshot.data);
});

it.each(readdirSync(RELEASES_DIRECTORY))('opens the data of release %s', async (version) => {
  const fixtureDirectory = join(RELEASES_DIRECTORY, version);
  const snapshot = JSON.parse(readFileSync(join(fixtureDirectory, 'snapshot.json'), 'utf8'));
  await runSql(
    target.databaseUrl,
    gunzipSync(readFileSync(join(fixtureDirectory, 'database.sql.gz'))).toString(),
  );
  cpSync(join(fixtureDirectory, 'media'), target.directory, { recursive: true });

  expect(await readRestoredData(target, snapshot)).toMatchObject(snapshot.data);
});
