import type { MeetupPurpose } from '@quadside/core/chat';
import type { OrderStatus } from '@quadside/core/orders';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { isListingActive } from '../../listings/conditions';
import { listings } from '../../listings/tables';
import { type OrderRow, orders } from '../../orders/tables';
import { type MeetupRow, meetups, type ThreadRow } from '../tables';
import { getThreadSubject } from '../threads/subjects';
import { isThreadOfOrder } from '../threads/threadOrders';

const UNFINISHED_ORDER_STATUSES: readonly OrderStatus[] = ['paid', 'picked_up', 'disputed'];

interface OrderHandover {
  order: OrderRow;
  purpose: MeetupPurpose;
  /** The spot that the post names. */
  postSpot: string;
}

/** A handover with no order: before payment, or for a housing post or a request. */
interface PostHandover {
  order?: undefined;
  threadId: string;
  purpose: MeetupPurpose;
  postSpot?: string;
}

/** An exchange that is still to happen. It has at most one agreed and one proposed meet-up. */
export type Handover = OrderHandover | PostHandover;

/** A meet-up that was proposed before payment belongs to the next order that was paid. */
const meetupOrderId = sql`coalesce(${meetups.orderId}, (
  select ${orders.id} from ${orders}
  where ${isThreadOfOrder(meetups.threadId, orders)} and ${orders.paidAt} >= ${meetups.createdAt}
  order by ${orders.paidAt} limit 1
))`;

/** SQL condition on `meetups`: those proposed for `handover`. An order's can be in several threads. */
export function isMeetupOf(handover: Handover): SQL | undefined {
  const hasPurpose = eq(meetups.purpose, handover.purpose);
  return handover.order
    ? and(
        hasPurpose,
        isThreadOfOrder(meetups.threadId, handover.order),
        eq(meetupOrderId, handover.order.id),
      )
    : and(hasPurpose, eq(meetups.threadId, handover.threadId), isNull(meetupOrderId));
}

export function findOrderHandover(order: OrderRow): OrderHandover | undefined {
  if (!UNFINISHED_ORDER_STATUSES.includes(order.status)) return undefined;
  const postSpot = order.meetSpot.label;
  if (!order.pickedUpAt) return { purpose: 'pickup', order, postSpot };
  const isReturnDue = order.kind === 'rental' && !order.returnedAt;
  return isReturnDue ? { purpose: 'return', order, postSpot } : undefined;
}

async function findPostHandover(
  context: Context,
  thread: ThreadRow,
): Promise<PostHandover | undefined> {
  const threadId = thread.id;
  if (thread.listingId) {
    const [listing] = await context.db
      .select({ meetLabel: listings.meetLabel })
      .from(listings)
      .where(and(eq(listings.id, thread.listingId), isListingActive));
    return listing && { threadId, purpose: 'pickup', postSpot: listing.meetLabel ?? undefined };
  }
  const subject = await getThreadSubject(context, threadId);
  if (subject.status === 'removed') return undefined;
  return thread.housingId
    ? { threadId, purpose: 'viewing', postSpot: subject.title }
    : { threadId, purpose: 'pickup' };
}

/** Returns the next handover of `threadOrders`, or else that of the post itself. */
export async function findThreadHandover(
  context: Context,
  thread: ThreadRow,
  threadOrders: OrderRow[],
): Promise<Handover | undefined> {
  return threadOrders.map(findOrderHandover).find(Boolean) ?? findPostHandover(context, thread);
}

/** Returns the handover that `meetup` is for, unless it is complete or cancelled. */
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
