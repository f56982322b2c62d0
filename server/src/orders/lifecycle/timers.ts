import { listAllowedActions } from '@quadside/core/orders';
import { and, isNull, lte, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { orders } from '../tables';
import { getOrderState } from './orderState';
import { sweepOrders } from './sweepOrders';
import { applyTransition } from './transition';

/** A hold with an unresolved intent is left to its payment check, which asks the processor first. */
export function applyDueTimers(context: Context): Promise<void> {
  const isDue = and(
    lte(orders.deadlineAt, context.clock.now()),
    ne(orders.status, 'completed'),
    isNull(orders.paymentCheckAt),
  );
  return sweepOrders(context, isDue, async (transaction, order) => {
    const [action] = listAllowedActions(getOrderState(order, transaction.clock.now()), 'timer');
    if (action) await applyTransition(transaction, order, { action, actor: 'timer' });
  });
}
