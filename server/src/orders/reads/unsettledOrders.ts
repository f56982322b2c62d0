import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { transfers } from '../../payments/tables';
import { isActiveOrder } from '../availability';
import { orders } from '../tables';
import { isParty } from './ownOrder';

/** Whether `userId` has an open or disputable order, or a charge, refund or payout in progress. */
export async function hasUnsettledOrders({ db, clock }: Context, userId: string): Promise<boolean> {
  const now = clock.now();
  const isUnsettled = or(
    isActiveOrder(now),
    gt(orders.deadlineAt, now),
    isNotNull(orders.paymentCheckAt),
  );
  const orderCount = await db.$count(orders, and(isParty(userId), isUnsettled));
  const transferCount = await db.$count(
    transfers,
    and(eq(transfers.recipientId, userId), isNull(transfers.completedAt)),
  );
  return orderCount + transferCount > 0;
}
