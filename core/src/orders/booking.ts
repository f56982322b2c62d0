import {
  addCalendarDays,
  type CalendarDate,
  countDays,
  type DateRange,
  formatCount,
} from '../common';

export const MAX_BOOKING_LEAD_DAYS = 90;
export const DATES_TAKEN_MESSAGE = 'Some of those days are taken. Choose other dates.';

interface BookingRules {
  /** The current date in the campus time zone. */
  today: CalendarDate;
  minDays: number;
  maxDays: number;
  bookedRanges: readonly DateRange[];
  blockedDates: readonly CalendarDate[];
}

function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Returns the user-facing reason why `range` cannot be booked, or undefined if it can. */
export function findBookingError(range: DateRange, rules: BookingRules): string | undefined {
  const { startDate, endDate } = range;
  if (endDate < startDate) return "The last day can't be before the first day.";
  if (startDate < rules.today) return 'That first day has already passed. Choose a later one.';
  if (startDate > addCalendarDays(rules.today, MAX_BOOKING_LEAD_DAYS))
    return `A rental can start at most ${MAX_BOOKING_LEAD_DAYS} days from today.`;

  const dayCount = countDays(range);
  if (dayCount < rules.minDays) return `Book at least ${formatCount(rules.minDays, 'day')}.`;
  if (dayCount > rules.maxDays) return `Book at most ${formatCount(rules.maxDays, 'day')}.`;

  const isTaken =
    rules.bookedRanges.some((booked) => doRangesOverlap(booked, range)) ||
    rules.blockedDates.some((date) => startDate <= date && date <= endDate);
  return isTaken ? DATES_TAKEN_MESSAGE : undefined;
}
