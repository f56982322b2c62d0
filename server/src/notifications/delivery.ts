import { buildEndpointPath } from '@quadside/core/common';
import {
  notificationEndpoints,
  type NotificationKind,
  type NotificationTarget,
} from '@quadside/core/notifications';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { type Database, definePreparedQuery } from '../platform/database';
import type { EmailContent } from '../platform/emailTemplate';
import { enqueueEmail } from '../platform/mail';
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

type Recipient = Awaited<ReturnType<typeof selectRecipient>>[number];

const { placeholder } = sql;

function selectRecipient(db: Database) {
  return db
    .select({
      address: sql<string | null>`${users.email}`.as('address'),
      unsubscribeToken: users.unsubscribeToken,
      push: notificationSettings.push,
      email: notificationSettings.email,
    })
    .from(users)
    .leftJoin(
      notificationSettings,
      and(
        eq(notificationSettings.userId, users.id),
        eq(notificationSettings.kind, placeholder('kind')),
      ),
    )
    .where(and(eq(users.id, placeholder('userId')), isNull(users.deletedAt)));
}

const getRecipientQuery = definePreparedQuery((db) =>
  selectRecipient(db).prepare('find_notification_recipient'),
);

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

/** Returns the recipient and the saved notification's id, or no row for a deleted account. */
const getSaveQuery = definePreparedQuery((db) => {
  const recipient = db.$with('recipient').as(selectRecipient(db));
  const saved = db.$with('saved', { id: notifications.id }).as(sql`
    insert into ${notifications}
      (user_id, collapse_key, author_id, kind, title, body, target, is_read, created_at)
    select ${placeholder('userId')}, ${placeholder('collapseKey')}, ${placeholder('authorId')},
      ${placeholder('kind')}, ${placeholder('title')}, ${placeholder('body')},
      ${placeholder('target')}, ${placeholder('isRead')}, ${placeholder('createdAt')}
    from recipient
    on conflict (user_id, collapse_key) do update set
      author_id = excluded.author_id, kind = excluded.kind, title = excluded.title,
      body = excluded.body, target = excluded.target, is_read = excluded.is_read,
      created_at = excluded.created_at
    returning id`);
  return db
    .with(recipient, saved)
    .select()
    .from(recipient)
    .crossJoin(saved)
    .prepare('save_notification');
});

/** Adds a notification to the activity list, emits it to the user's devices and emails it. */
export async function notifyUser(
  context: Context,
  { skipEmail, ...fields }: NewNotification,
): Promise<void> {
  const { userId, kind, title, body } = fields;
  const createdAt = context.clock.now();
  const values = { authorId: null, collapseKey: null, isRead: false, createdAt, ...fields };
  const [row] = await getSaveQuery(context.db).execute(values);
  if (!row) return;

  const { recipient, saved } = row;
  context.realtime.emit(`user:${userId}`, 'notification.new', {
    notification: toNotification({ id: saved.id, ...values }),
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
  const [recipient] = await getRecipientQuery(context.db).execute({ userId, kind });
  if (recipient) await emailRecipient(context, recipient, kind, content);
}
