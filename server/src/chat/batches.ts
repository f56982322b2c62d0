import { type Context, runTransaction } from '../context';

/** Runs `processBatch` in one transaction after another, until it returns a row count of 0. */
export async function runBatches(
  context: Context,
  processBatch: (transaction: Context) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(context, processBatch);
  } while (rowCount > 0);
}
