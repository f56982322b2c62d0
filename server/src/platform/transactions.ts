import { sql } from 'drizzle-orm';
import pg from 'pg';
import { type Database, getClientDatabase, isDatabaseError } from './database';

type Operation<Result> = (transaction: Database) => Promise<Result>;

const MAX_ATTEMPT_COUNT = 3;
const TRANSACTION = { begin: 'begin', commit: 'commit', rollback: 'rollback' };
const SAVEPOINT = {
  begin: 'savepoint nested',
  commit: 'release savepoint nested',
  rollback: 'rollback to savepoint nested; release savepoint nested',
};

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

async function runWithDeadlockRetry<Result>(
  db: Database,
  operation: Operation<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runAtomically(db, TRANSACTION, operation);
    } catch (error) {
      if (!isDatabaseError(error, 'deadlock') || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/**
 * Runs `operation` in a transaction, or in a savepoint if `db` is already a transaction. If
 * PostgreSQL aborts the transaction to resolve a deadlock, `operation` runs again.
 */
export async function runDatabaseTransaction<Result>(
  db: Database,
  operation: Operation<Result>,
): Promise<Result> {
  if (!(db.$client instanceof pg.Pool)) return runAtomically(db, SAVEPOINT, operation);

  const client = await db.$client.connect();
  try {
    // drizzle's own transaction() creates a new object each time, so definePreparedQuery would miss.
    return await runWithDeadlockRetry(getClientDatabase(client), operation);
  } finally {
    client.release();
  }
}

/** Waits for the advisory lock named `key`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Database, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
