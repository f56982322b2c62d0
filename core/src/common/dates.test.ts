import { describe, expect, it } from 'vitest';
import {
  calendarDateSchema,
  countDays,
  formatDateRange,
  formatDateTime,
  getCalendarDate,
  formatTime,
  getEndOfDate,
  getZonedInstant,
} from './dates';

const TIME_ZONE = 'America/Toronto';

describe('calendar dates', () => {
  it('uses the campus date while UTC is already on the next day', () => {
    expect(getCalendarDate(new Date('2027-03-06T02:30Z'), TIME_ZONE)).toBe('2027-03-05');
  });

  it.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-11-06', '2027-11-08'],
  ])('counts 3 days from %s to %s, across a daylight saving change', (startDate, endDate) => {
    expect(countDays({ startDate, endDate })).toBe(3);
  });

  it('ends a date at campus midnight after a daylight saving change', () => {
    expect(getEndOfDate('2027-03-14', TIME_ZONE).toISOString()).toBe('2027-03-15T04:00:00.000Z');
  });

  it.each(['2027-02-30', '0000-01-01', '5 March'])('rejects the date %j', (text) => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  });

  it.each([
    ['2027-03-12', '2027-03-14', 'Fri 12 – Sun 14 March'],
    ['2027-03-31', '2027-04-01', 'Wed 31 March – Thu 1 April'],
    ['2027-03-12', '2027-03-12', 'Fri 12 March'],
  ])('formats %s to %s as %j', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expected);
  });

  it.each([
    ['a skipped time', '2027-03-14', 2, '2027-03-14T07:30:00.000Z'],
    ['a time after the change', '2027-03-14', 14, '2027-03-14T18:30:00.000Z'],
    ['a repeated time', '2027-11-07', 1, '2027-11-07T05:30:00.000Z'],
  ])('resolves %s on the day of a daylight saving change', (_name, date, hour, expected) => {
    expect(getZonedInstant(date, TIME_ZONE, hour, 30).toISOString()).toBe(expected);
  });

  it.each([
    ['2027-03-06T05:05Z', '12:05\u00a0am'],
    ['2027-03-06T17:00Z', '12:00\u00a0pm'],
  ])('formats the time of %s as %s', (timestamp, expected) => {
    expect(formatTime(new Date(timestamp), TIME_ZONE)).toBe(expected);
  });

  it('formats an instant in the campus time zone', () => {
    expect(formatDateTime(new Date('2027-03-06T02:30Z'), TIME_ZONE)).toBe(
      'Fri 5 March, 9:30\u00a0pm',
    );
  });
});
