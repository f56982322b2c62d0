import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { memoize } from './memoize';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

/** A `YYYY-MM-DD` date in the campus time zone. Lexical order equals chronological order. */
export type CalendarDate = string;

/** A range of calendar dates that includes both ends. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const calendarDateSchema = z.iso
  .date('Choose a date.')
  .regex(/^20/, 'Choose a date between 2000 and 2099.');

/** An instant as an ISO 8601 string in UTC. */
export const timestampSchema = z.iso
  .datetime('Choose a date and time.')
  .regex(/^20/, 'Choose a date between 2000 and 2099.');

// Only numeric fields, because Hermes does not support `timeZoneName: 'longOffset'`.
const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

// Intl is slow, and one request or screen converts the same minute many times.
const getWallClockMs = memoize((epochMinute: number, timeZone: string) => {
  const [month = NaN, day, year = NaN, hour, minute] = getWallClockFormat(timeZone)
    .format(epochMinute * MINUTE_MS)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
});

/** Returns a date whose UTC fields are what clocks in `timeZone` read at `instantMs`, to the minute. */
function getWallClock(instantMs: number, timeZone: string): Date {
  return new Date(getWallClockMs(Math.floor(instantMs / MINUTE_MS), timeZone));
}

/** Returns the calendar date that `instant` falls on in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): CalendarDate {
  return getWallClock(instant.getTime(), timeZone)
    .toISOString()
    .slice(0, CALENDAR_DATE_FORMAT.length);
}

/** Returns the hour, from 0 to 23, and the minute of `instant` in `timeZone`. */
export function getTimeOfDay(instant: Date, timeZone: string): TimeOfDay {
  const wallClock = getWallClock(instant.getTime(), timeZone);
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

/**
 * Returns the instant at which clocks in `timeZone` read `hour`:`minute` on `date`. At a daylight
 * saving change, a repeated time gives its first occurrence and a skipped time moves forward.
 */
export function getZonedInstant(date: CalendarDate, timeZone: string, hour = 0, minute = 0): Date {
  const wallClockMs = Date.parse(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const getOffsetMs = (instantMs: number) =>
    getWallClock(instantMs, timeZone).getTime() - instantMs;
  const beforeChangeMs = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
  const afterChangeMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
  const matchMs = [beforeChangeMs, afterChangeMs].find(
    (instantMs) => getWallClock(instantMs, timeZone).getTime() === wallClockMs,
  );
  return new Date(matchMs ?? beforeChangeMs);
}

/** Returns the first instant after `date` in `timeZone`. */
export function getEndOfDate(date: CalendarDate, timeZone: string): Date {
  return getZonedInstant(addCalendarDays(date, 1), timeZone);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), CALENDAR_DATE_FORMAT);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDays(range) }, (_value, index) =>
    addCalendarDays(range.startDate, index),
  );
}

const formatWithPattern = memoize((date: CalendarDate, pattern: string) =>
  format(parseISO(date), pattern),
);

/** Formats `date` with a date-fns `pattern`. The default gives "Fri 12 March". */
export function formatCalendarDate(date: CalendarDate, pattern = 'EEE d MMMM'): string {
  return formatWithPattern(date, pattern);
}

/** Formats a range as "Fri 12 – Sun 14 March". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatCalendarDate(startDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const start = formatCalendarDate(startDate, isSameMonth ? 'EEE d' : undefined);
  return `${start} – ${formatCalendarDate(endDate)}`;
}

/** Formats a time of day as "4:30 pm", with a no-break space so that it stays on one line. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

/** Formats the time of `instant` in `timeZone` as "4:30 pm". */
export function formatTime(instant: Date, timeZone: string): string {
  return formatTimeOfDay(getTimeOfDay(instant, timeZone));
}

/** Formats `instant` in `timeZone` as "Fri 12 March, 4:30 pm". */
export function formatDateTime(instant: Date, timeZone: string): string {
  return `${formatCalendarDate(getCalendarDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** Formats `date` as "Today", "Tomorrow" or "Yesterday", and otherwise as "Fri 12 March". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, 1)) return 'Tomorrow';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  return formatCalendarDate(date);
}
