import pg from 'pg';
import { createDatabase, type Database } from './database';

type Operation<Result> = (transaction: Database) => Promise<Result>;

const TRANSACTION = { begin: 'begin', commit: 'commit', rollback: 'rollback' };
const SAVEPOINT = {
  begin: 'savepoint nested',
  commit: 'release savepoint nested',
  rollback: 'rollback to savepoint nested; release savepoint nested',
};

// drizzle's own transaction() creates a new object each time, which defeats definePreparedQuery.
const databaseByClient = new WeakMap<pg.PoolClient, Database>();

async function runAtomically<Result>(
  db: Database,
  statements: typeof TRANSACTION,
  operation: Operation<Result>,
): Promise<Result> {
  await db.$client.query(statements.begin);
  try {
    const result = await operation(db);
    await db.$client.query(statements.commit);
    return result;
  } catch (error) {
    await db.$client.query(statements.rollback);
    throw error;
  }
}

/** Runs `operation` in a transaction, or in a savepoint if `db` is already a transaction. */
export async function runDatabaseTransaction<Result>(
  db: Database,
  operation: Operation<Result>,
): Promise<Result> {
  if (!(db.$client instanceof pg.Pool)) return runAtomically(db, SAVEPOINT, operation);

  const client = await db.$client.connect();
  const transaction = databaseByClient.get(client) ?? createDatabase(client);
  databaseByClient.set(client, transaction);
  try {
    return await runAtomically(transaction, TRANSACTION, operation);
  } finally {
    client.release();
  }
}
