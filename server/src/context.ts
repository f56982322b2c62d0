import type { Payments } from './payments/payments';
import type { Clock } from './platform/clock';
import type { Database } from './platform/database';
import type { Logger } from './platform/logger';
import { createRealtime, type Realtime, type SocketCommand } from './platform/realtime';
import type { Settings } from './platform/settings';
import { runDatabaseTransaction } from './platform/transactions';

/** The dependencies of an operation, passed as its first argument. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  logger: Logger;
  realtime: Realtime;
  /** Undefined when the entry point supplied no implementation, which disables paying. */
  payments: Payments | undefined;
}

/**
 * Runs `operation` with a context whose `db` is one transaction. Socket events emitted through
 * that context are sent after the commit and discarded on rollback. A nested call is a savepoint.
 */
export async function runTransaction<Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const { result, commands } = await runDatabaseTransaction(context.db, async (db) => {
    const commands: SocketCommand[] = [];
    const realtime = createRealtime((newCommands) => commands.push(...newCommands));
    return { result: await operation({ ...context, db, realtime }), commands };
  });
  if (commands.length > 0) context.realtime.sendCommands(commands);
  return result;
}
