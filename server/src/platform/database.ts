import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from './logger';

/** The connection pool, or one transaction on it from `runDatabaseTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool | pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 20_000;
// A new connection has to prepare and plan its statements again.
const IDLE_TIMEOUT_MS = 120_000;
const RELEASE_DELAY_MS = 500;
const SQL_STATES = {
  deadlock: '40P01',
  /** Raised by the `reject_deleted_author` trigger. */
  deletedAuthor: 'QS001',
};

/**
 * The socket.io adapter does not release a client whose connection has closed. Each PostgreSQL
 * restart would shrink its pool, until every event waited forever.
 */
function releaseClosedClients(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', async () => {
      if (!acquiredClients.has(client)) return;
      // A second release throws, so the client's holder gets time to release it first.
      await sleep(RELEASE_DELAY_MS);
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // A connection sends each query at once, without waiting for the results of earlier ones.
    pipeline: true,
  });
  // A dropped connection emits `error`, which terminates the process unless it has a listener.
  const logError = (error: Error) => logger.warn({ err: error }, 'PostgreSQL connection error');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  releaseClosedClients(pool);
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

const databaseByClient = new WeakMap<pg.PoolClient, Database>();

/** Returns the same object for each use of `client`, so that its prepared queries are reused. */
export function getClientDatabase(client: pg.PoolClient): Database {
  const db = databaseByClient.get(client) ?? createDatabase(client);
  databaseByClient.set(client, db);
  return db;
}

export function isDatabaseError(error: unknown, name: keyof typeof SQL_STATES): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError && cause.code === SQL_STATES[name];
}

/** Returns the first row of a query that always yields one, such as `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least 1 row, received 0');
  return row;
}

/** Memoizes a prepared statement per `Database`, so its SQL is built once. */
export function definePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    let query = queryByDatabase.get(db);
    if (!query) {
      query = prepare(db);
      queryByDatabase.set(db, query);
    }
    return query;
  };
}

/** Like `definePreparedQuery`, for a statement that has one variant for each `key`. */
export function createStatementCache<Statement>() {
  const getStatementsByKey = definePreparedQuery(() => new Map<string, Statement>());
  return function getStatement(db: Database, key: string, prepare: () => Statement): Statement {
    const statementsByKey = getStatementsByKey(db);
    const statement = statementsByKey.get(key) ?? prepare();
    statementsByKey.set(key, statement);
    return statement;
  };
}
