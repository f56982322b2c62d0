import {
  type NotificationChannels,
  type NotificationSettings,
  type OptionalNotificationKind,
} from '@quadside/core/notifications';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { notificationSettings } from './tables';

export async function getNotificationSettings(
  { db }: Context,
  userId: string,
): Promise<NotificationSettings> {
  const rows = await db
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  const getChannels = (kind: OptionalNotificationKind) =>
    rows.find((row) => row.kind === kind) ?? { push: true, email: true };
  return {
    message: getChannels('message'),
    offer: getChannels('offer'),
    order: getChannels('order'),
    reminder: getChannels('reminder'),
    alert: getChannels('alert'),
  };
}

export async function updateNotificationSettings(
  { db }: Context,
  userId: string,
  kind: OptionalNotificationKind,
  channels: Partial<NotificationChannels>,
): Promise<void> {
  await db
    .insert(notificationSettings)
    .values({ userId, kind, ...channels })
    .onConflictDoUpdate({
      target: [notificationSettings.userId, notificationSettings.kind],
      set: channels,
    });
}

/** Turns off emails of `kind` for the owner of `token`. Returns false if no account has it. */
export async function unsubscribeByToken(
  context: Context,
  token: string,
  kind: OptionalNotificationKind,
): Promise<boolean> {
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.unsubscribeToken, token), isNull(users.deletedAt)));
  if (!user) return false;
  await updateNotificationSettings(context, user.id, kind, { email: false });
  return true;
}
