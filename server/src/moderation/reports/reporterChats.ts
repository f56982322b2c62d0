import { REPORTED_MESSAGE_COUNT } from '@quadside/core/moderation';
import { and, desc, eq } from 'drizzle-orm';
import { messages, threadMembers } from '../../chat/tables';
import type { Context } from '../../context';

/** Returns true if `userId` is a member of the thread of `messageId`. */
export async function canReadMessage(
  { db }: Context,
  userId: string,
  messageId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threadMembers, eq(threadMembers.threadId, messages.threadId))
    .where(and(eq(messages.id, messageId), eq(threadMembers.userId, userId)));
  return rows.length > 0;
}

/** Returns the text of the latest messages from `senderId` to `recipientId`, oldest first. */
export async function listReceivedMessages(
  { db }: Context,
  recipientId: string,
  senderId: string,
): Promise<string[]> {
  const rows = await db
    .select({ body: messages.body })
    .from(messages)
    .innerJoin(threadMembers, eq(threadMembers.threadId, messages.threadId))
    .where(and(eq(threadMembers.userId, recipientId), eq(messages.senderId, senderId)))
    .orderBy(desc(messages.sentAt))
    .limit(REPORTED_MESSAGE_COUNT);
  return rows.map((row) => row.body).reverse();
}
