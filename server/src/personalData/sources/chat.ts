import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { meetups, messages, offers, threadMembers, threads } from '../../chat/tables';
import { detachPhotos } from '../../media/attachments';
import type { Database } from '../../platform/database';
import type { PersonalDataSource } from '../personalDataSource';

function isInThreadOf(db: Database, threadIdColumn: PgColumn, userId: string): SQL {
  return inArray(
    threadIdColumn,
    db
      .select({ id: threadMembers.threadId })
      .from(threadMembers)
      .where(eq(threadMembers.userId, userId)),
  );
}

/** Message sequences have no gaps, so a message keeps its row and loses its content. */
export const chatSource: PersonalDataSource = {
  userColumns: [
    threads.ownerId,
    threads.inquirerId,
    threadMembers.userId,
    threadMembers.otherUserId,
    messages.senderId,
    offers.senderId,
    meetups.proposerId,
  ],

  async exportRecords({ db }, user) {
    return {
      threads: await db
        .select({ ...getTableColumns(threads), readSequence: threadMembers.readSequence })
        .from(threadMembers)
        .innerJoin(threads, eq(threads.id, threadMembers.threadId))
        .where(eq(threadMembers.userId, user.id)),
      sentMessages: await db
        .select()
        .from(messages)
        .where(eq(messages.senderId, user.id))
        .orderBy(messages.sentAt),
      offers: await db
        .select()
        .from(offers)
        .where(isInThreadOf(db, offers.threadId, user.id)),
      meetups: await db
        .select()
        .from(meetups)
        .where(isInThreadOf(db, meetups.threadId, user.id)),
    };
  },

  async eraseRecords(transaction, userId) {
    const { db } = transaction;
    const isSentByUser = eq(messages.senderId, userId);
    await db.update(messages).set({ body: '', photo: null }).where(isSentByUser);
    await detachPhotos(
      transaction,
      db.select({ id: messages.id }).from(messages).where(isSentByUser),
    );

    const isSharedMeetup = isInThreadOf(db, meetups.threadId, userId);
    await db
      .update(meetups)
      .set({ spot: '' })
      .where(and(isSharedMeetup, eq(meetups.proposerId, userId)));
    await db.update(meetups).set({ reminderDueAt: null }).where(isSharedMeetup);
    await db
      .update(threadMembers)
      .set({ unreadCount: 0, emailDueAt: null })
      .where(isInThreadOf(db, threadMembers.threadId, userId));
  },
};
