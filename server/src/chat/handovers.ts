import type { MeetupPurpose } from '@quadside/core/chat';
import type { OrderStatus } from '@quadside/core/orders';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { listings } from '../listings/tables';
import { type OrderRow, orders } from '../orders/tables';
import { getThreadSubject } from './subjects';
import { type MeetupRow, meetups, type ThreadRow, threads } from './tables';

const UNFINISHED_ORDER_STATUSES: readonly OrderStatus[] = ['paid', 'picked_up', 'disputed'];

/** An exchange that is still to happen. It has at most one agreed and one proposed meet-up. */
export interface Handover {
  purpose: MeetupPurpose;
  /** Undefined before payment, and for housing and requests. */
  order?: OrderRow;
  /** The spot that the post names. */
  postSpot?: string;
}

/** A meet-up that was proposed before payment belongs to the next order that was paid. */
const meetupOrderId = sql`coalesce(${meetups.orderId}, (
  select ${orders.id} from ${orders}
  join ${threads} on ${threads.listingId} = ${orders.listingId} and ${threads.inquirerId} = ${orders.buyerId}
  where ${threads.id} = ${meetups.threadId} and ${orders.paidAt} >= ${meetups.createdAt}
  order by ${orders.paidAt} limit 1
))`;

/** SQL condition on `meetups`: the meet-ups that were proposed for `handover`. */
export function isMeetupOf(threadId: string, { purpose, order }: Handover): SQL | undefined {
  return and(
    eq(meetups.threadId, threadId),
    eq(meetups.purpose, purpose),
    sql`${meetupOrderId} is not distinct from ${order?.id ?? null}`,
  );
}

export function findOrderHandover(order: OrderRow): Handover | undefined {
  if (!UNFINISHED_ORDER_STATUSES.includes(order.status)) return undefined;
  const postSpot = order.meetSpot.label;
  if (!order.pickedUpAt) return { purpose: 'pickup', order, postSpot };
  const isReturnDue = order.kind === 'rental' && !order.returnedAt;
  return isReturnDue ? { purpose: 'return', order, postSpot } : undefined;
}

async function findPostHandover(
  context: Context,
  thread: ThreadRow,
): Promise<Handover | undefined> {
  if (thread.listingId) {
    const [listing] = await context.db
      .select({ meetLabel: listings.meetLabel })
      .from(listings)
      .where(and(eq(listings.id, thread.listingId), eq(listings.status, 'active')));
    return listing && { purpose: 'pickup', postSpot: listing.meetLabel ?? undefined };
  }
  const subject = await getThreadSubject(context, thread.id);
  if (subject.status === 'removed') return undefined;
  return thread.housingId ? { purpose: 'viewing', postSpot: subject.title } : { purpose: 'pickup' };
}

/** Returns the next handover of `threadOrders`, or else that of the post itself. */
export async function findThreadHandover(
  context: Context,
  thread: ThreadRow,
  threadOrders: OrderRow[],
): Promise<Handover | undefined> {
  return threadOrders.map(findOrderHandover).find(Boolean) ?? findPostHandover(context, thread);
}

/** Returns the handover that `meetup` is for, unless it has happened or fallen through. */
export async function findMeetupHandover(
  context: Context,
  thread: ThreadRow,
  meetup: MeetupRow,
): Promise<Handover | undefined> {
  const orderId = sql`(select ${meetupOrderId} from ${meetups} where ${meetups.id} = ${meetup.id})`;
  const [order] = await context.db.select().from(orders).where(eq(orders.id, orderId));
  const handover = order ? findOrderHandover(order) : await findPostHandover(context, thread);
  return handover?.purpose === meetup.purpose ? handover : undefined;
}
