import { and, eq, gt, lte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { enqueueOptionalEmail } from '../../notifications/delivery';
import { getNotificationSettings } from '../../notifications/settings';
import { sweepRows } from '../../sweeps';
import { messages, threadMembers, threads } from '../tables';
import { canChat, isThreadMember } from '../threads/membership';
import { subjectColumn } from '../threads/subjects';
import { NOTIFICATION_KIND_BY_MESSAGE_KIND } from './appendMessage';
import { selectMessages } from './messageHistory';

const recipients = alias(users, 'recipients');

function lockDueEmails({ db, clock }: Context, threadId: string) {
  return db
    .select({
      member: threadMembers,
      senderName: users.displayName,
      subject: subjectColumn,
      isThreadVisible: canChat(recipients).mapWith(Boolean),
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .innerJoin(recipients, eq(recipients.id, threadMembers.userId))
    .innerJoin(users, eq(users.id, threadMembers.otherUserId))
    .where(and(eq(threadMembers.threadId, threadId), lte(threadMembers.emailDueAt, clock.now())))
    .for('no key update', { of: threadMembers, skipLocked: true });
}

type DueEmail = Awaited<ReturnType<typeof lockDueEmails>>[number];

async function emailUnreadMessages(
  transaction: Context,
  { member, senderName, subject }: DueEmail,
): Promise<void> {
  const settings = await getNotificationSettings(transaction, member.userId);
  const unreadMessages = await selectMessages(
    transaction,
    member.threadId,
    and(gt(messages.sequence, member.readSequence), eq(messages.senderId, member.otherUserId)),
  );
  const lines = unreadMessages
    .map(({ kind, body }) => ({
      kind: NOTIFICATION_KIND_BY_MESSAGE_KIND[kind],
      text: kind === 'text' ? `“${body}”` : `${body}.`,
    }))
    .filter((line) => settings[line.kind].email)
    .reverse();
  const [firstLine] = lines;
  if (!firstLine) return;

  await enqueueOptionalEmail(transaction, member.userId, firstLine.kind, {
    subject: `${senderName} wrote to you about ${subject.title}`,
    heading: `${senderName} is waiting for your reply`,
    paragraphs: [
      `About ${subject.title}:`,
      ...lines.map((line) => line.text),
      'Open your Inbox in Quadside to answer. Replies to this email go to our support team.',
    ],
  });
}

async function sendThreadEmails(transaction: Context, threadId: string): Promise<void> {
  for (const dueEmail of await lockDueEmails(transaction, threadId)) {
    await transaction.db
      .update(threadMembers)
      .set({ emailDueAt: null })
      .where(isThreadMember(threadId, dueEmail.member.userId));
    if (dueEmail.isThreadVisible) await emailUnreadMessages(transaction, dueEmail);
  }
}

/** Sends one email for each thread whose oldest unread message has reached its email deadline. */
export function sendUnreadEmails(context: Context): Promise<void> {
  const isDue = lte(threadMembers.emailDueAt, context.clock.now());
  return sweepRows(context, { idColumn: threadMembers.threadId, isDue }, sendThreadEmails);
}
