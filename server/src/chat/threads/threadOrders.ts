import { and, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { IdValue } from '../../accounts/visibility';
import type { Context } from '../../context';
import { type OrderRow, orders } from '../../orders/tables';
import { messages, type ThreadRow, threads } from '../tables';

/** A thread is about its own listing, or about the listings that were attached to its request. */
const threadListings = sql`
  select ${threads.id}, ${threads.listingId}, ${threads.inquirerId} from ${threads}
  union all
  select ${threads.id}, ${messages.listingId}, ${threads.ownerId}
  from ${messages} join ${threads} on ${threads.id} = ${messages.threadId}
  where ${messages.listingId} is not null`;

/** SQL condition: the buyer of `order` is in thread `threadId`, which is about its listing. */
export function isThreadOfOrder(
  threadId: IdValue,
  order: Record<'listingId' | 'buyerId', IdValue>,
): SQL {
  return sql`(${threadId}::uuid, ${order.listingId}::uuid, ${order.buyerId}::uuid) in (${threadListings})`;
}

/** Lists the paid orders of `thread`, oldest first. */
export function listThreadOrders({ db }: Context, thread: ThreadRow): Promise<OrderRow[]> {
  return db
    .select()
    .from(orders)
    .where(and(isThreadOfOrder(thread.id, orders), isNotNull(orders.paidAt)))
    .orderBy(orders.startDate, orders.paidAt);
}
