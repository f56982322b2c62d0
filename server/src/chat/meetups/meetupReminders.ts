import { MEETUP_PURPOSE_LABELS } from '@quadside/core/chat';
import { formatTime } from '@quadside/core/common';
import { and, eq, lte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { campuses } from '../../campuses/tables';
import type { Context } from '../../context';
import { notifyUser } from '../../notifications/delivery';
import { sweepRows } from '../../sweeps';
import { meetups, threads } from '../tables';
import { canChat } from '../threads/membership';
import { subjectColumn } from '../threads/subjects';
import { findMeetupHandover } from './handovers';

const owners = alias(users, 'owners');

async function lockDueReminder({ db, clock }: Context, meetupId: string) {
  const [reminder] = await db
    .select({
      meetup: meetups,
      thread: threads,
      subject: subjectColumn,
      timeZone: campuses.timeZone,
      isThreadVisible: canChat(owners).mapWith(Boolean),
    })
    .from(meetups)
    .innerJoin(threads, eq(threads.id, meetups.threadId))
    .innerJoin(owners, eq(owners.id, threads.ownerId))
    .innerJoin(users, eq(users.id, threads.inquirerId))
    .innerJoin(campuses, eq(campuses.id, owners.campusId))
    .where(and(eq(meetups.id, meetupId), lte(meetups.reminderDueAt, clock.now())))
    .for('no key update', { of: meetups, skipLocked: true });
  return reminder;
}

async function sendReminder(transaction: Context, meetupId: string): Promise<void> {
  const reminder = await lockDueReminder(transaction, meetupId);
  if (!reminder) return;
  await transaction.db.update(meetups).set({ reminderDueAt: null }).where(eq(meetups.id, meetupId));

  const { meetup, thread, subject, timeZone, isThreadVisible } = reminder;
  if (meetup.startsAt < transaction.clock.now()) return;
  const handover = await findMeetupHandover(transaction, thread, meetup);
  if (!handover) return;
  const { order } = handover;
  if (!order && !isThreadVisible) return;

  for (const userId of [thread.ownerId, thread.inquirerId]) {
    const otherUserId = userId === thread.ownerId ? thread.inquirerId : thread.ownerId;
    await notifyUser(transaction, {
      userId,
      kind: 'reminder',
      authorId: order ? undefined : otherUserId,
      title: `${MEETUP_PURPOSE_LABELS[meetup.purpose]} at ${formatTime(meetup.startsAt, timeZone)}`,
      body: `You're meeting at ${meetup.spot} about ${subject.title}.`,
      target: order ? { type: 'order', id: order.id } : { type: 'thread', id: thread.id },
    });
  }
}

/** Reminds both members of each agreed meet-up that is about to start and is still needed. */
export function sendMeetupReminders(context: Context): Promise<void> {
  const isDue = lte(meetups.reminderDueAt, context.clock.now());
  return sweepRows(context, { idColumn: meetups.id, isDue }, sendReminder);
}
