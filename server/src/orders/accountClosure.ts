import type { OrderRecord } from '@quadside/core/orders';
import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { transfers } from '../payments/tables';
import { isActiveOrder } from './availability';
import { isParty } from './reads/listOrders';
import { loadHistory, selectJoinedOrders } from './reads/loadOrder';
import { toOrderRecord } from './reads/orderRecord';
import { orders } from './tables';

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

/** Returns every paid order of `user`, oldest first. */
export async function listOrderRecords(
  context: Context,
  user: SessionUser,
): Promise<OrderRecord[]> {
  const rows = await selectJoinedOrders(context.db, context.clock.now())
    .where(and(isParty(user.id), isNotNull(orders.paidAt)))
    .orderBy(orders.createdAt);
  const records: OrderRecord[] = [];
  for (const row of rows) records.push(toOrderRecord(await loadHistory(context, row)));
  return records;
}
