import type { Message, MessageKind } from '@quadside/core/chat';
import { MINUTE_MS } from '@quadside/core/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq, sql } from 'drizzle-orm';
import { getUser } from '../../accounts/users';
import type { Context } from '../../context';
import { notifyUser } from '../../notifications/delivery';
import { getFirstRow } from '../../platform/database';
import { type MessageCards, toMessage } from '../rowMapping';
import { messages, threadMembers, threads } from '../tables';
import { listThreadRooms, type Membership } from '../threads/membership';
import { getThreadSubject } from '../threads/subjects';

const UNREAD_EMAIL_DELAY_MS = 10 * MINUTE_MS;
const PREVIEW_LENGTH = 140;

export type NewMessage = Pick<Message, 'kind' | 'body'> &
  Partial<Pick<Message, 'localId' | 'photo'>> &
  MessageCards;

export const NOTIFICATION_KIND_BY_MESSAGE_KIND: Record<MessageKind, 'message' | 'offer'> = {
  text: 'message',
  photo: 'message',
  listing: 'message',
  offer: 'offer',
  meetup: 'offer',
  notice: 'offer',
};

export function getEmailDueAt(oldestUnreadAt: Date): Date {
  return addMilliseconds(oldestUnreadAt, UNREAD_EMAIL_DELAY_MS);
}

function buildPreview(body: string): string {
  // Spreading splits by code point, so the cut cannot leave an unpaired surrogate.
  const characters = [...body.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ellipsis;
}

async function updateInboxes({ db }: Context, { thread, otherUserId }: Membership, sentAt: Date) {
  const { userId, unreadCount, emailDueAt } = threadMembers;
  const isRecipient = eq(userId, otherUserId);
  await db
    .update(threadMembers)
    .set({
      lastMessageAt: sentAt,
      unreadCount: sql`${unreadCount} + (${isRecipient})::int`,
      // Only the first unread message schedules an email, so a thread sends one until it is read.
      emailDueAt: sql`case when ${isRecipient} and ${unreadCount} = 0
        then ${getEmailDueAt(sentAt)} else ${emailDueAt} end`,
    })
    .where(eq(threadMembers.threadId, thread.id));
}

async function notifyRecipient(context: Context, recipientId: string, message: Message) {
  const sender = await getUser(context, message.senderId);
  const subject = await getThreadSubject(context, message.threadId);
  await notifyUser(context, {
    userId: recipientId,
    authorId: sender.id,
    kind: NOTIFICATION_KIND_BY_MESSAGE_KIND[message.kind],
    title: `${sender.displayName} · ${subject.title}`,
    body: buildPreview(message.body),
    target: { type: 'thread', id: message.threadId },
    collapseKey: message.threadId,
    skipEmail: true,
  });
}

/** Stores the next message of a locked thread, and delivers it unless the thread is hidden. */
export async function appendMessage(
  transaction: Context,
  membership: Membership,
  { listing, offer, meetup, ...fields }: NewMessage,
): Promise<Message> {
  const { db, clock, realtime } = transaction;
  const { thread } = membership;
  const { sequence } = getFirstRow(
    await db
      .update(threads)
      .set({ lastSequence: sql`${threads.lastSequence} + 1` })
      .where(eq(threads.id, thread.id))
      .returning({ sequence: threads.lastSequence }),
  );
  const row = getFirstRow(
    await db
      .insert(messages)
      .values({
        ...fields,
        threadId: thread.id,
        sequence,
        senderId: membership.userId,
        listingId: listing?.id,
        offerId: offer?.id,
        meetupId: meetup?.id,
        sentAt: clock.now(),
      })
      .returning(),
  );
  await updateInboxes(transaction, membership, row.sentAt);

  const message = toMessage(row, { listing, offer, meetup });
  if (membership.isVisible) {
    realtime.emit(listThreadRooms(thread), 'message.new', message);
    if (offer || meetup)
      realtime.emit(listThreadRooms(thread), 'thread.update', { threadId: thread.id });
    await notifyRecipient(transaction, membership.otherUserId, message);
  }
  return message;
}
