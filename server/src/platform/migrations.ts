import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../bundledPaths';
import { createWorkerLogger } from './jobWorker';
import type { Logger } from './logger';
import { SetupError } from './settings';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('quadside_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
