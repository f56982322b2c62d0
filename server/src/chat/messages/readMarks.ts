import type { ReadMark } from '@quadside/core/chat';
import { and, count, eq, gt, lt, min } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { markCollapsedNotificationRead } from '../../notifications/activity';
import { getFirstRow } from '../../platform/database';
import { messages, threadMembers } from '../tables';
import {
  isThreadMember,
  listThreadRooms,
  lockMembership,
  requireVisibleMembership,
} from '../threads/membership';
import { getEmailDueAt } from './appendMessage';

/** Marks the messages up to `sequence` as read. A read mark never moves back. */
export function markThreadRead(
  context: Context,
  user: SessionUser,
  { threadId, sequence: requestedSequence }: Omit<ReadMark, 'userId'>,
): Promise<ReadMark> {
  return runTransaction(context, async (transaction) => {
    const { db, realtime } = transaction;
    const { thread, otherUserId } = requireVisibleMembership(
      await lockMembership(transaction, user, threadId),
    );
    const sequence = Math.min(requestedSequence, thread.lastSequence);
    const { unreadCount, oldestUnreadAt } = getFirstRow(
      await db
        .select({ unreadCount: count(), oldestUnreadAt: min(messages.sentAt) })
        .from(messages)
        .where(
          and(
            eq(messages.threadId, threadId),
            gt(messages.sequence, sequence),
            eq(messages.senderId, otherUserId),
          ),
        ),
    );
    const emailDueAt = oldestUnreadAt && getEmailDueAt(oldestUnreadAt);
    const { rowCount } = await db
      .update(threadMembers)
      .set({ readSequence: sequence, unreadCount, emailDueAt })
      .where(and(isThreadMember(threadId, user.id), lt(threadMembers.readSequence, sequence)));

    const readMark = { threadId, userId: user.id, sequence };
    if (rowCount) realtime.emit(listThreadRooms(thread), 'read.mark', readMark);
    if (unreadCount === 0) await markCollapsedNotificationRead(transaction, user.id, threadId);
    return readMark;
  });
}
