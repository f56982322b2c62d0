import { SetupError } from '@quadside/server/platform/settings';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/quadside';
const URL_HINT = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/quadside in .env';

const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

// `URL` rejects the socket form `postgres://user@/name?host=/path`, so a pattern splits the URL.
const DATABASE_URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)\/([^?]+)(.*)$/;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function splitDatabaseUrl() {
  const [, origin, name, query = ''] = DATABASE_URL_PATTERN.exec(getDatabaseUrl()) ?? [];
  if (!origin || !name)
    throw new SetupError(`DATABASE_URL has no database name. To fix it, ${URL_HINT}.`);
  return { origin, name: decodeURIComponent(name), query };
}

function buildSiblingUrl(databaseName: string): string {
  const { origin, query } = splitDatabaseUrl();
  return `${origin}/${databaseName}${query}`;
}

function describeFailure({ host, port, user }: pg.Client, error: NodeJS.ErrnoException): string {
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL role "${user}" cannot create databases. As a superuser, run: ALTER ROLE "${user}" CREATEDB;`;
  }
  if (error.code?.startsWith('28') || error.message.includes('password')) {
    return `PostgreSQL refused the login of role "${user}". To fix it, ${URL_HINT}.`;
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL reported: ${error.message}`;
  return `Cannot reach PostgreSQL at ${host}:${port}. Start it, or ${URL_HINT}.`;
}

/** Runs one statement. Throws a `SetupError` that gives the fix, with the pg error as its cause. */
async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new SetupError(describeFailure(client, error as NodeJS.ErrnoException), { cause: error });
  } finally {
    await client.end();
  }
}

function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  return runStatement(
    buildSiblingUrl('postgres'),
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runStatement(getDatabaseUrl(), 'select 1');
  } catch (error) {
    const { cause } = error as SetupError;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE)) throw error;
    await createDatabase(splitDatabaseUrl().name);
  }
}

/** Creates a database on the server of DATABASE_URL: a copy of `templateName`, or else empty. */
export async function createTemporaryDatabase(templateName?: string) {
  const name = `quadside_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return {
    name,
    url: buildSiblingUrl(name),
    drop: () => runStatement(buildSiblingUrl('postgres'), `drop database ${name} with (force)`),
  };
}
