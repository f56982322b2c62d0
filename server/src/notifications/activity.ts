import { DAY_MS, type Page, PAGE_SIZE } from '@quadside/core/common';
import { type Notification, NOTIFICATION_RETENTION_DAYS } from '@quadside/core/notifications';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, desc, eq, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isUserVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { notifications } from './tables';

const RETENTION_MS = NOTIFICATION_RETENTION_DAYS * DAY_MS;

export function toNotification(
  row: Pick<typeof notifications.$inferSelect, keyof Notification>,
): Notification {
  const { id, kind, title, body, target, isRead } = row;
  return { id, kind, title, body, target, isRead, createdAt: row.createdAt.toISOString() };
}

/** SQL condition: a notification of `user` whose author, if it has one, is visible to them. */
function isNotificationVisibleTo(user: SessionUser): SQL | undefined {
  const isAuthorVisible = sql`exists (
    select 1 from ${users} where ${users.id} = ${notifications.authorId} and ${isUserVisibleTo(user)}
  )`;
  return and(
    eq(notifications.userId, user.id),
    or(isNull(notifications.authorId), isAuthorVisible),
  );
}

export async function listNotifications(
  { db }: Context,
  user: SessionUser,
  cursor: string | undefined,
): Promise<Page<Notification>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        isNotificationVisibleTo(user),
        buildBeforeCursorCondition(cursor, notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, toNotification, (row) => [row.createdAt, row.id]);
}

/** Excludes notifications that target a thread, because the Inbox badge counts those. */
export function countUnreadNotifications({ db }: Context, user: SessionUser): Promise<number> {
  return db.$count(
    notifications,
    and(
      isNotificationVisibleTo(user),
      eq(notifications.isRead, false),
      sql`${notifications.target} ->> 'type' is distinct from 'thread'`,
    ),
  );
}

export async function markNotificationsRead(
  { db }: Context,
  userId: string,
  until: Date,
): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.isRead, false),
        lte(notifications.createdAt, until),
      ),
    );
}

export async function markCollapsedNotificationRead(
  { db }: Context,
  userId: string,
  collapseKey: string,
): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(notifications.userId, userId), eq(notifications.collapseKey, collapseKey)));
}

export async function deleteOldNotifications({ db, clock }: Context): Promise<void> {
  await db
    .delete(notifications)
    .where(lt(notifications.createdAt, subMilliseconds(clock.now(), RETENTION_MS)));
}
