import { formatCalendarDate, getCalendarDate } from '@quadside/core/common';

/** Formats the month of `timestamp` in `timeZone` as "Sep 2026". */
export function formatJoinMonth(timestamp: string, timeZone: string): string {
  return formatCalendarDate(getCalendarDate(new Date(timestamp), timeZone), 'MMM yyyy');
}
