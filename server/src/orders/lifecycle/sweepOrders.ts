import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { sweepRows } from '../../sweeps';
import { type LoadedOrder, lockOrder } from '../reads/loadOrder';
import { orders } from '../tables';

/** Runs `sweepRows` on the orders that match `isDue`, and passes each to `processOrder` locked. */
export function sweepOrders(
  context: Context,
  isDue: SQL | undefined,
  processOrder: (transaction: Context, order: LoadedOrder) => Promise<void>,
): Promise<void> {
  return sweepRows(context, { idColumn: orders.id, isDue }, async (transaction, orderId) =>
    processOrder(transaction, await lockOrder(transaction, orderId)),
  );
}
