import { type CalendarDate, formatCalendarDate, getCalendarDate } from '@quadside/core/common';
import { containsDate } from '@quadside/core/listings';
import { and, eq, gte } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { getListingAvailability } from '../orders/availability';
import { createFieldError } from '../platform/errors';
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
  user: SessionUser,
  listingId: string,
  dates: CalendarDate[],
): Promise<void> {
  const { db } = transaction;
  await db.delete(blockedDates).where(eq(blockedDates.listingId, listingId));
  if (dates.length === 0) return;

  const { bookings } = await getListingAvailability(transaction, listingId, user.timeZone);
  const bookedDate = dates.find((date) => bookings.some((booking) => containsDate(booking, date)));
  if (bookedDate)
    throw createFieldError({
      blockedDates: `${formatCalendarDate(bookedDate)} is booked, so it can't be blocked.`,
    });
  await db
    .insert(blockedDates)
    .values(dates.map((date) => ({ listingId, date })))
    .onConflictDoNothing();
}
