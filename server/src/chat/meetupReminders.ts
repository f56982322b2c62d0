import { MEETUP_PURPOSE_LABELS } from '@quadside/core/chat';
import { formatTime } from '@quadside/core/common';
import { eq, lte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { campuses } from '../campuses/tables';
import type { Context } from '../context';
import { notifyUser } from '../notifications/delivery';
import { runBatches } from './batches';
import { findMeetupHandover } from './handovers';
import { canChat } from './membership';
import { subjectColumn } from './subjects';
import { meetups, threads } from './tables';

const BATCH_SIZE = 100;

const owners = alias(users, 'owners');

function lockDueReminders({ db, clock }: Context) {
  return db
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
    .where(lte(meetups.reminderDueAt, clock.now()))
    .limit(BATCH_SIZE)
    .for('no key update', { of: meetups, skipLocked: true });
}

type DueReminder = Awaited<ReturnType<typeof lockDueReminders>>[number];

async function remindMembers(
  transaction: Context,
  { meetup, thread, subject, timeZone, isThreadVisible }: DueReminder,
): Promise<void> {
  if (meetup.startsAt < transaction.clock.now()) return;
  const handover = await findMeetupHandover(transaction, thread, meetup);
  if (!handover) return;
  const { order } = handover;
  if (!order && !isThreadVisible) return;

  for (const userId of [thread.ownerId, thread.inquirerId]) {
    await notifyUser(transaction, {
      userId,
      kind: 'reminder',
      title: `${MEETUP_PURPOSE_LABELS[meetup.purpose]} at ${formatTime(meetup.startsAt, timeZone)}`,
      body: `You're meeting at ${meetup.spot} about ${subject.title}.`,
      target: order ? { type: 'order', id: order.id } : { type: 'thread', id: thread.id },
    });
  }
}

/** Reminds both members of each agreed meet-up that is about to start and is still needed. */
export function sendMeetupReminders(context: Context): Promise<void> {
  return runBatches(context, async (transaction) => {
    const reminders = await lockDueReminders(transaction);
    for (const reminder of reminders) {
      await transaction.db
        .update(meetups)
        .set({ reminderDueAt: null })
        .where(eq(meetups.id, reminder.meetup.id));
      await remindMembers(transaction, reminder);
    }
    return reminders.length;
  });
}
