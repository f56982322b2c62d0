import { and, gt, type SQL } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { type LoadedOrder, lockOrder } from '../reads/loadOrder';
import { orders } from '../tables';

const BATCH_SIZE = 500;
const WORKER_COUNT = 3;

async function* iterateOrderIds({ db }: Context, condition: SQL | undefined) {
  let batch: { id: string }[] = [];
  do {
    const lastId = batch.at(-1)?.id;
    batch = await db
      .select({ id: orders.id })
      .from(orders)
      .where(and(condition, lastId ? gt(orders.id, lastId) : undefined))
      .orderBy(orders.id)
      .limit(BATCH_SIZE);
    for (const { id } of batch) yield id;
  } while (batch.length === BATCH_SIZE);
}

/**
 * Calls `processOrder` for each order that matches `condition`, locked in its own transaction.
 * Another process may get there first, so `processOrder` checks again whether work is due. An
 * order that fails does not stop the rest, and the errors are thrown together at the end.
 */
export async function sweepOrders(
  context: Context,
  condition: SQL | undefined,
  processOrder: (transaction: Context, order: LoadedOrder) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const orderIds = iterateOrderIds(context, condition);

  async function runWorker(): Promise<void> {
    for await (const orderId of orderIds) {
      await runTransaction(context, async (transaction) =>
        processOrder(transaction, await lockOrder(transaction, orderId)),
      ).catch((error: unknown) => {
        context.logger.error({ err: error, orderId }, 'Order sweep failed');
        errors.push(error);
      });
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} orders failed`);
}
