import type { FailingTransfer } from '@quadside/core/payments';
import { and, eq, gte, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { formatOrderNumber } from '../orders/orderRow';
import { orders } from '../orders/tables';
import { transfers } from './tables';

const MIN_FAILURE_COUNT = 3;
const MAX_LISTED_TRANSFER_COUNT = 200;

/** Returns the campus's transfers that keep failing, oldest first. */
export async function listFailingTransfers(
  { db }: Context,
  campusId: string,
): Promise<FailingTransfer[]> {
  const rows = await db
    .select({
      transfer: transfers,
      order: { serialNumber: orders.serialNumber, title: orders.title },
      recipientName: users.displayName,
    })
    .from(transfers)
    .innerJoin(orders, eq(orders.id, transfers.orderId))
    .innerJoin(users, eq(users.id, transfers.recipientId))
    .where(
      and(
        isNull(transfers.completedAt),
        gte(transfers.failureCount, MIN_FAILURE_COUNT),
        eq(orders.campusId, campusId),
      ),
    )
    .orderBy(transfers.createdAt)
    .limit(MAX_LISTED_TRANSFER_COUNT);
  return rows.map(({ transfer, order, recipientName }) => ({
    ...transfer,
    orderNumber: formatOrderNumber(order),
    orderTitle: order.title,
    recipientName,
    createdAt: transfer.createdAt.toISOString(),
    nextAttemptAt: transfer.nextAttemptAt.toISOString(),
  }));
}
