import { buildEndpointPath } from '@quadside/core/common';
import {
  notificationEndpoints,
  type NotificationKind,
  type NotificationTarget,
} from '@quadside/core/notifications';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { definePreparedQuery, getFirstRow } from '../platform/database';
import type { EmailContent } from '../platform/emailTemplate';
import { enqueueEmail } from '../platform/mail';
import { insertRow } from '../platform/rowWrites';
import { toNotification } from './activity';
import { notifications, notificationSettings } from './tables';

export interface NewNotification {
  userId: string;
  /** The member whose message or post it quotes. It is listed only while they are visible. */
  authorId?: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget | null;
  /** Replaces the user's earlier notification with the same key, such as a thread id. */
  collapseKey?: string;
  /** Set when a receipt or a batched email already covers the event. */
  skipEmail?: boolean;
}

type Recipient = NonNullable<Awaited<ReturnType<typeof findRecipient>>>;

const getRecipientQuery = definePreparedQuery((db) =>
  db
    .select({
      address: users.email,
      unsubscribeToken: users.unsubscribeToken,
      push: notificationSettings.push,
      email: notificationSettings.email,
    })
    .from(users)
    .leftJoin(
      notificationSettings,
      and(
        eq(notificationSettings.userId, users.id),
        eq(notificationSettings.kind, sql.placeholder('kind')),
      ),
    )
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
    .prepare('find_notification_recipient'),
);

async function findRecipient({ db }: Context, userId: string, kind: NotificationKind) {
  const [recipient] = await getRecipientQuery(db).execute({ userId, kind });
  return recipient;
}

async function emailRecipient(
  { db, settings }: Context,
  recipient: Recipient,
  kind: NotificationKind,
  content: EmailContent,
): Promise<void> {
  if (recipient.address === null || recipient.email === false) return;
  const unsubscribePath = buildEndpointPath(notificationEndpoints.unsubscribe, {
    token: recipient.unsubscribeToken,
    kind,
  });
  const unsubscribeUrl = kind === 'account' ? undefined : settings.publicUrl + unsubscribePath;
  await enqueueEmail(db, recipient.address, { ...content, unsubscribeUrl });
}

async function saveNotification(
  { db, clock }: Context,
  fields: Omit<NewNotification, 'skipEmail'>,
) {
  const values = { isRead: false, createdAt: clock.now(), ...fields };
  if (fields.collapseKey === undefined) {
    const row = { id: randomUUID(), ...values };
    await insertRow(db, notifications, row);
    return row;
  }
  const rows = await db
    .insert(notifications)
    .values(values)
    .onConflictDoUpdate({ target: [notifications.userId, notifications.collapseKey], set: values })
    .returning();
  return getFirstRow(rows);
}

/** Adds a notification to the activity list, emits it to the user's devices and emails it. */
export async function notifyUser(
  context: Context,
  { skipEmail, ...fields }: NewNotification,
): Promise<void> {
  const { userId, kind, title, body } = fields;
  const recipient = await findRecipient(context, userId, kind);
  if (!recipient) return;

  const row = await saveNotification(context, fields);
  context.realtime.emit(`user:${userId}`, 'notification.new', {
    notification: toNotification(row),
    isSilent: recipient.push === false,
  });
  if (!skipEmail)
    await emailRecipient(context, recipient, kind, {
      subject: title,
      heading: title,
      paragraphs: [body],
    });
}

/** Enqueues an email with an unsubscribe link, unless `userId` turned off emails of `kind`. */
export async function enqueueOptionalEmail(
  context: Context,
  userId: string,
  kind: NotificationKind,
  content: EmailContent,
): Promise<void> {
  const recipient = await findRecipient(context, userId, kind);
  if (recipient) await emailRecipient(context, recipient, kind, content);
}
