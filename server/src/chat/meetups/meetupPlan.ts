import type { MeetupPlan } from '@quadside/core/chat';
import { and, eq, inArray } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { isUserVisibleTo } from '../../accounts/visibility';
import { getCampus } from '../../campuses/campuses';
import type { Context } from '../../context';
import { getOtherPartyId } from '../../orders/orderRow';
import { getOwnOrder } from '../../orders/reads/ownOrder';
import { toMeetup } from '../rowMapping';
import { meetups } from '../tables';
import { findOrderHandover, type Handover, isMeetupOf } from './handovers';

export async function listSuggestedSpots(
  context: Context,
  user: SessionUser,
  { postSpot }: Handover,
): Promise<string[]> {
  const { meetSpots } = await getCampus(context, user.campusId);
  const campusSpots = meetSpots.map((spot) => spot.label);
  return [...new Set(postSpot ? [postSpot, ...campusSpots] : campusSpots)];
}

async function listOpenMeetups({ db }: Context, handover: Handover) {
  const rows = await db
    .select()
    .from(meetups)
    .where(and(isMeetupOf(handover), inArray(meetups.status, ['proposed', 'agreed'])));
  return rows.map(toMeetup);
}

export async function buildMeetupPlan(
  context: Context,
  user: SessionUser,
  handover: Handover,
  { allowsCustomSpot }: Pick<MeetupPlan, 'allowsCustomSpot'>,
): Promise<MeetupPlan> {
  const openMeetups = await listOpenMeetups(context, handover);
  const { purpose, order } = handover;
  return {
    purpose,
    agreed: openMeetups.find((meetup) => meetup.status === 'agreed') ?? null,
    proposed: openMeetups.find((meetup) => meetup.status === 'proposed') ?? null,
    suggestedDate: (purpose === 'return' ? order?.endDate : order?.startDate) ?? null,
    suggestedSpots: await listSuggestedSpots(context, user, handover),
    allowsCustomSpot,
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

  const visibleCount = await context.db.$count(
    users,
    and(eq(users.id, getOtherPartyId(order, user.id)), isUserVisibleTo(user)),
  );
  return buildMeetupPlan(context, user, handover, { allowsCustomSpot: visibleCount > 0 });
}
