export type { DayState } from './CalendarDay';
export * from './DateRangeCalendar';
export * from './MonthCalendar';
