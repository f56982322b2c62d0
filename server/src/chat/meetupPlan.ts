import type { MeetupPlan } from '@quadside/core/chat';
import { and, eq, inArray } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isUserVisibleTo } from '../accounts/visibility';
import { getCampus } from '../campuses/campuses';
import type { Context } from '../context';
import { getFirstRow } from '../platform/database';
import { findOrderHandover, type Handover, isMeetupOf } from './handovers';
import { toMeetup } from './messageHistory';
import { meetups, threads } from './tables';
import { getOwnOrder, isThreadOfOrder } from './threadOrders';

export async function listSuggestedSpots(
  context: Context,
  user: SessionUser,
  { postSpot }: Handover,
): Promise<string[]> {
  const { meetSpots } = await getCampus(context, user.campusId);
  const campusSpots = meetSpots.map((spot) => spot.label);
  return [...new Set(postSpot ? [postSpot, ...campusSpots] : campusSpots)];
}

async function listOpenMeetups({ db }: Context, threadId: string, handover: Handover) {
  const rows = await db
    .select()
    .from(meetups)
    .where(and(isMeetupOf(threadId, handover), inArray(meetups.status, ['proposed', 'agreed'])));
  return rows.map(toMeetup);
}

/** `threadId` is null for an order whose parties have not opened a thread. */
export async function buildMeetupPlan(
  context: Context,
  user: SessionUser,
  handover: Handover,
  { threadId, isVisible }: { threadId: string | null; isVisible: boolean },
): Promise<MeetupPlan> {
  const openMeetups = threadId ? await listOpenMeetups(context, threadId, handover) : [];
  const { purpose, order } = handover;
  return {
    purpose,
    agreed: openMeetups.find((meetup) => meetup.status === 'agreed') ?? null,
    proposed: openMeetups.find((meetup) => meetup.status === 'proposed') ?? null,
    suggestedDate: (purpose === 'return' ? order?.endDate : order?.startDate) ?? null,
    suggestedSpots: await listSuggestedSpots(context, user, handover),
    allowsCustomSpot: isVisible,
  };
}

export async function findOrderMeetupPlan(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<MeetupPlan | null> {
  const order = await getOwnOrder(context, user, orderId);
  const handover = findOrderHandover(order);
  if (!handover) return null;

  const otherUserId = order.buyerId === user.id ? order.sellerId : order.buyerId;
  const rows = await context.db
    .select({ threadId: threads.id, isVisible: isUserVisibleTo(user).mapWith(Boolean) })
    .from(users)
    .leftJoin(threads, isThreadOfOrder(order))
    .where(eq(users.id, otherUserId));
  return buildMeetupPlan(context, user, handover, getFirstRow(rows));
}
