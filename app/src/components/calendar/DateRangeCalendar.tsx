import { type CalendarDate, type DateRange, listDates } from '@quadside/core/common';
import { containsDate } from '@quadside/core/listings';
import type { DayState } from './CalendarDay';
import { type CalendarProps, MonthCalendar } from './MonthCalendar';

interface DateRangeCalendarProps extends CalendarProps {
  range: DateRange | null;
  onChange(range: DateRange | null): void;
  /** A taken date cannot be pressed, and a range cannot span it. */
  isDateTaken?(date: CalendarDate): boolean;
}

/** The first press selects one day. Pressing a later day extends it, and the same day clears it. */
export function DateRangeCalendar({
  range,
  onChange,
  isDateTaken = () => false,
  ...calendarProps
}: DateRangeCalendarProps) {
  function getNextRange(date: CalendarDate): DateRange | null {
    const singleDay = { startDate: date, endDate: date };
    if (!range || range.startDate !== range.endDate || date < range.startDate) return singleDay;
    if (date === range.startDate) return null;
    const extended = { startDate: range.startDate, endDate: date };
    return listDates(extended).some(isDateTaken) ? singleDay : extended;
  }

  function getDayState(date: CalendarDate): DayState {
    if (isDateTaken(date)) return { isStruckOut: true, statusLabel: 'taken' };
    const onPress = () => onChange(getNextRange(date));
    return range && containsDate(range, date)
      ? { onPress, range, statusLabel: 'selected' }
      : { onPress };
  }

  return (
    <MonthCalendar {...calendarProps} initialDate={range?.startDate} getDayState={getDayState} />
  );
}
