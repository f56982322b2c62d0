import { and, gt, type SQL } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { type LoadedOrder, lockOrder } from '../reads/loadOrder';
import { orders } from '../tables';

const BATCH_SIZE = 500;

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
  let batch: { id: string }[] = [];
  do {
    const lastId = batch.at(-1)?.id;
    batch = await context.db
      .select({ id: orders.id })
      .from(orders)
      .where(and(condition, lastId ? gt(orders.id, lastId) : undefined))
      .orderBy(orders.id)
      .limit(BATCH_SIZE);
    for (const { id: orderId } of batch) {
      await runTransaction(context, async (transaction) =>
        processOrder(transaction, await lockOrder(transaction, orderId)),
      ).catch((error: unknown) => {
        context.logger.error({ err: error, orderId }, 'Order sweep failed');
        errors.push(error);
      });
    }
  } while (batch.length === BATCH_SIZE);
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} orders failed`);
}
