import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  DAY_MS,
  getEndOfDate,
  getZonedInstant,
  HOUR_MS,
  MINUTE_MS,
} from '../common';

export const HOLD_MINUTES = 15;
export const MAX_HOLDS_PER_BUYER = 5;
export const PICKUP_WINDOW_DAYS = 7;
/** The time to report damage, dispute a sale, answer a return claim or return an overdue item. */
export const RESPONSE_WINDOW_HOURS = 48;
const MIN_RESUMED_WINDOW_MS = 24 * HOUR_MS;

/** Returns the dates of a rental, or undefined for a sale. */
export function findRentalRange(order: {
  startDate?: CalendarDate | null;
  endDate?: CalendarDate | null;
}): DateRange | undefined {
  const { startDate, endDate } = order;
  return startDate && endDate ? { startDate, endDate } : undefined;
}

export function getPickupOpenDate({ startDate }: DateRange): CalendarDate {
  return addCalendarDays(startDate, -1);
}

export function computeHoldDeadline(createdAt: Date): Date {
  return addMilliseconds(createdAt, HOLD_MINUTES * MINUTE_MS);
}

/** For a rental, the window starts no earlier than its first day and ends with its last day. */
export function computePickupDeadline(
  paidAt: Date,
  range: DateRange | undefined,
  timeZone: string,
): Date {
  const windowMs = PICKUP_WINDOW_DAYS * DAY_MS;
  if (!range) return addMilliseconds(paidAt, windowMs);
  const windowStart = max([paidAt, getZonedInstant(range.startDate, timeZone)]);
  return min([addMilliseconds(windowStart, windowMs), getEndOfDate(range.endDate, timeZone)]);
}

export function computeResponseDeadline(windowStart: Date): Date {
  return addMilliseconds(windowStart, RESPONSE_WINDOW_HOURS * HOUR_MS);
}

/** The response window that starts at `now`, or after the last rental day if that is later. */
export function computeReturnDeadline(now: Date, range: DateRange, timeZone: string): Date {
  return computeResponseDeadline(max([now, getEndOfDate(range.endDate, timeZone)]));
}

/** Postpones `deadlineAt` by `pausedMs`, and leaves at least 24 hours from `now`. */
export function computeResumedDeadline(now: Date, deadlineAt: Date, pausedMs: number): Date {
  return max([addMilliseconds(deadlineAt, pausedMs), addMilliseconds(now, MIN_RESUMED_WINDOW_MS)]);
}
