import {
  findMeetupTimeError,
  type Meetup,
  MEETUP_PURPOSE_LABELS,
  type MeetupAnswer,
  type MeetupProposal,
} from '@quadside/core/chat';
import { formatDateTime, HOUR_MS } from '@quadside/core/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { notifyUser } from '../../notifications/delivery';
import { emitOrderUpdate } from '../../orders/orderRow';
import { getOwnOrder } from '../../orders/reads/ownOrder';
import { getFirstRow } from '../../platform/database';
import { createConflictError, createFieldError } from '../../platform/errors';
import { appendMessage } from '../messages/appendMessage';
import { toMeetup } from '../rowMapping';
import { type MeetupRow, meetups } from '../tables';
import {
  createThreadNotFoundError,
  lockMembership,
  type Membership,
  requireVisibleMembership,
} from '../threads/membership';
import { upsertOrderThread } from '../threads/openThread';
import { listThreadOrders } from '../threads/threadOrders';
import {
  findMeetupHandover,
  findOrderHandover,
  findThreadHandover,
  type Handover,
  isMeetupOf,
} from './handovers';
import { listSuggestedSpots } from './meetupPlan';

const REMINDER_LEAD_TIME_MS = HOUR_MS;

/** The member who changes a meet-up, their locked thread, and the handover that it is for. */
interface MeetupScope {
  user: SessionUser;
  membership: Membership;
  handover: Handover;
}

function requireHandover(handover: Handover | undefined): Handover {
  if (!handover) throw createConflictError('no_handover', "There's nothing to meet up for now.");
  return handover;
}

async function sendMeetupMessage(
  transaction: Context,
  { user, membership, handover: { order } }: MeetupScope,
  verb: string,
  row: MeetupRow,
): Promise<Meetup> {
  const meetup = toMeetup(row);
  const kind = meetup.status === 'proposed' ? 'meetup' : 'notice';
  const body = `${verb} ${formatDateTime(row.startsAt, user.timeZone)} at ${meetup.spot}`;
  await appendMessage(transaction, membership, { kind, body, meetup });
  if (!order) return meetup;

  emitOrderUpdate(transaction, order);
  // A hidden thread delivers nothing, so the other party is pointed to the order instead.
  if (!membership.isVisible) {
    await notifyUser(transaction, {
      userId: membership.otherUserId,
      kind: 'offer',
      title: `${MEETUP_PURPOSE_LABELS[meetup.purpose]} of ${order.title}`,
      body,
      target: { type: 'order', id: order.id },
      collapseKey: membership.thread.id,
    });
  }
  return meetup;
}

/** Marks the other meet-up of `handover` that has the status of `meetup` as replaced. */
async function replacePreviousMeetup({ db }: Context, handover: Handover, meetup: MeetupRow) {
  await db
    .update(meetups)
    .set({ status: 'replaced', reminderDueAt: null })
    .where(and(isMeetupOf(handover), eq(meetups.status, meetup.status), ne(meetups.id, meetup.id)));
}

async function insertProposal(
  transaction: Context,
  scope: MeetupScope,
  proposal: MeetupProposal,
): Promise<Meetup> {
  const { user, membership, handover } = scope;
  const startsAt = new Date(proposal.startsAt);
  const createdAt = transaction.clock.now();
  const errorMessage = findMeetupTimeError(startsAt, createdAt);
  if (errorMessage) throw createFieldError({ startsAt: errorMessage });
  const isSpotAllowed =
    membership.isVisible ||
    (await listSuggestedSpots(transaction, user, handover)).includes(proposal.spot);
  if (!isSpotAllowed) throw createFieldError({ spot: 'Choose one of the listed spots.' });

  const meetup = getFirstRow(
    await transaction.db
      .insert(meetups)
      .values({
        threadId: membership.thread.id,
        orderId: handover.order?.id,
        proposerId: user.id,
        purpose: handover.purpose,
        status: 'proposed',
        spot: proposal.spot,
        startsAt,
        createdAt,
      })
      .returning(),
  );
  await replacePreviousMeetup(transaction, handover, meetup);
  return sendMeetupMessage(transaction, scope, 'Suggested', meetup);
}

export function proposeMeetup(
  context: Context,
  user: SessionUser,
  threadId: string,
  proposal: MeetupProposal,
): Promise<Meetup> {
  return runTransaction(context, async (transaction) => {
    const membership = requireVisibleMembership(await lockMembership(transaction, user, threadId));
    const threadOrders = await listThreadOrders(transaction, membership.thread);
    const handover = requireHandover(
      await findThreadHandover(transaction, membership.thread, threadOrders),
    );
    return insertProposal(transaction, { user, membership, handover }, proposal);
  });
}

/** Unlike `proposeMeetup`, it works across a block, because the order must still be handed over. */
export function proposeOrderMeetup(
  context: Context,
  user: SessionUser,
  orderId: string,
  proposal: MeetupProposal,
): Promise<Meetup> {
  return runTransaction(context, async (transaction) => {
    const order = await getOwnOrder(transaction, user, orderId);
    const handover = requireHandover(findOrderHandover(order));
    const threadId = await upsertOrderThread(transaction, order);
    const membership = await lockMembership(transaction, user, threadId);
    return insertProposal(transaction, { user, membership, handover }, proposal);
  });
}

/** Applies `changes` to the meet-up. Throws unless its status is one of `expectedStatuses`. */
async function updateMeetup(
  { db }: Context,
  meetupId: string,
  expectedStatuses: MeetupRow['status'][],
  changes: Pick<MeetupRow, 'status' | 'reminderDueAt'>,
): Promise<MeetupRow> {
  const [meetup] = await db
    .update(meetups)
    .set(changes)
    .where(and(eq(meetups.id, meetupId), inArray(meetups.status, expectedStatuses)))
    .returning();
  if (!meetup)
    throw createConflictError('meetup_closed', 'This meet-up was already answered or changed.');
  return meetup;
}

async function acceptMeetup(transaction: Context, scope: MeetupScope, proposal: MeetupRow) {
  if (proposal.proposerId === scope.user.id)
    throw createConflictError('own_meetup', "You can't accept your own suggestion.");
  if (proposal.startsAt <= transaction.clock.now())
    throw createConflictError('meetup_passed', 'That time has passed. Suggest another.');

  const meetup = await updateMeetup(transaction, proposal.id, ['proposed'], {
    status: 'agreed',
    reminderDueAt: subMilliseconds(proposal.startsAt, REMINDER_LEAD_TIME_MS),
  });
  await replacePreviousMeetup(transaction, scope.handover, meetup);
  return sendMeetupMessage(transaction, scope, 'Agreed to', meetup);
}

async function cancelMeetup(transaction: Context, scope: MeetupScope, { id }: MeetupRow) {
  const meetup = await updateMeetup(transaction, id, ['proposed', 'agreed'], {
    status: 'cancelled',
    reminderDueAt: null,
  });
  return sendMeetupMessage(transaction, scope, 'Called off', meetup);
}

export function answerMeetup(
  context: Context,
  user: SessionUser,
  meetupId: string,
  status: MeetupAnswer,
): Promise<Meetup> {
  return runTransaction(context, async (transaction) => {
    const [meetup] = await transaction.db.select().from(meetups).where(eq(meetups.id, meetupId));
    if (!meetup) throw createThreadNotFoundError();
    const membership = await lockMembership(transaction, user, meetup.threadId);
    const handover = await findMeetupHandover(transaction, membership.thread, meetup);
    if (!handover?.order) requireVisibleMembership(membership);

    const scope = { user, membership, handover: requireHandover(handover) };
    return status === 'agreed'
      ? acceptMeetup(transaction, scope, meetup)
      : cancelMeetup(transaction, scope, meetup);
  });
}
