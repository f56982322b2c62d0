import { and, gt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { type Context, runTransaction } from './context';

const BATCH_SIZE = 500;
const WORKER_COUNT = 3;

interface DueRows {
  /** The UUID column whose values are passed to `processRow`. */
  idColumn: PgColumn;
  /** SQL condition on the table of `idColumn`. */
  isDue: SQL | undefined;
}

async function* iterateDueIds({ db }: Context, { idColumn, isDue }: DueRows) {
  let batch: { id: string }[] = [];
  do {
    const lastId = batch.at(-1)?.id;
    batch = await db
      .selectDistinct({ id: sql<string>`${idColumn}` })
      .from(idColumn.table)
      .where(and(isDue, lastId ? gt(idColumn, lastId) : undefined))
      .orderBy(idColumn)
      .limit(BATCH_SIZE);
    for (const { id } of batch) yield id;
  } while (batch.length === BATCH_SIZE);
}

/** Like `runTransaction`, but it logs an error with `rowId` and returns false instead of throwing. */
export async function attemptTransaction(
  context: Context,
  rowId: string,
  operation: (transaction: Context) => Promise<void>,
): Promise<boolean> {
  try {
    await runTransaction(context, operation);
    return true;
  } catch (error) {
    context.logger.error({ err: error, rowId }, 'Sweep failed on a row');
    return false;
  }
}

/**
 * Calls `processRow` for each due id, in its own transaction. Sweeps run concurrently on several
 * processes, so `processRow` locks the row and checks again that it is due. A row that fails does
 * not stop the others, and the next sweep retries it.
 */
export async function sweepRows(
  context: Context,
  dueRows: DueRows,
  processRow: (transaction: Context, id: string) => Promise<void>,
): Promise<void> {
  const dueIds = iterateDueIds(context, dueRows);
  let failureCount = 0;

  async function runWorker(): Promise<void> {
    for await (const id of dueIds) {
      const isProcessed = await attemptTransaction(context, id, (transaction) =>
        processRow(transaction, id),
      );
      if (!isProcessed) failureCount++;
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (failureCount > 0) throw new Error(`processRow failed for ${failureCount} rows`);
}
