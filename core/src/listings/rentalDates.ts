import type { CalendarDate, DateRange } from '@quadside/core/common';

export function containsDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}
