import { type CalendarDate, getCalendarDate } from '@quadside/core/common';
import { and, eq, gte } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { blockedDates } from './tables';

/** Returns the blocked dates from today on, in order. */
export async function listBlockedDates(
  { db, clock }: Context,
  user: SessionUser,
  listingId: string,
): Promise<CalendarDate[]> {
  const today = getCalendarDate(clock.now(), user.timeZone);
  const rows = await db
    .select({ date: blockedDates.date })
    .from(blockedDates)
    .where(and(eq(blockedDates.listingId, listingId), gte(blockedDates.date, today)))
    .orderBy(blockedDates.date);
  return rows.map((row) => row.date);
}

/** Makes `dates` the only blocked dates. The caller holds the lock on the listing. */
export async function replaceBlockedDates(
  transaction: Context,
  listingId: string,
  dates: CalendarDate[],
): Promise<void> {
  const { db } = transaction;
  await db.delete(blockedDates).where(eq(blockedDates.listingId, listingId));
  if (dates.length === 0) return;

  await db
    .insert(blockedDates)
    .values(dates.map((date) => ({ listingId, date })))
    .onConflictDoNothing();
}
