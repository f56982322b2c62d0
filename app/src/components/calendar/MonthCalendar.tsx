import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@quadside/core/common';
import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { spacing } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';
import { CalendarDay, type DayState } from './CalendarDay';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export interface CalendarProps {
  minDate: CalendarDate;
  maxDate: CalendarDate;
  /** Shown below the name of the month. */
  note?: string;
}

interface MonthCalendarProps extends CalendarProps {
  /** A date in the month that shows first. Defaults to `minDate`. */
  initialDate?: CalendarDate;
  /** Called for the dates from `minDate` to `maxDate`. Other dates are disabled. */
  getDayState(date: CalendarDate): DayState;
}

// `Calendar` memoizes its days and passes them no custom props, so they read their state here.
const DayStateContext = createContext<MonthCalendarProps['getDayState']>(() => ({}));

function ConnectedDay({ date }: { date?: DateData }) {
  const getDayState = useContext(DayStateContext);
  return date ? <CalendarDay date={date.dateString} {...getDayState(date.dateString)} /> : null;
}

function WeekdayHeader() {
  return (
    <Row aria-hidden>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text key={index} variant="smallLabel" color="muted" align="center" style={styles.weekday}>
          {initial}
        </Text>
      ))}
    </Row>
  );
}

/** Returns the 15th of the month of `date`. Adding 30 days to it always gives the next month. */
function getMidMonth(date: CalendarDate): CalendarDate {
  return formatCalendarDate(date, 'yyyy-MM-15');
}

/** One month at a time, with buttons for the months from `minDate` to `maxDate`. */
export function MonthCalendar({
  minDate,
  maxDate,
  note,
  initialDate = minDate,
  getDayState,
}: MonthCalendarProps) {
  const [month, setMonth] = useState(getMidMonth(initialDate));
  const getBoundedDayState = (date: CalendarDate) =>
    date < minDate || date > maxDate ? { isDimmed: true } : getDayState(date);

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column grow>
          <Text role="heading" variant="heading">
            {formatCalendarDate(month, 'MMMM yyyy')}
          </Text>
          {note ? (
            <Text variant="small" color="muted">
              {note}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= getMidMonth(minDate)}
          onPress={() => setMonth(getMidMonth(addCalendarDays(month, -30)))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= getMidMonth(maxDate)}
          onPress={() => setMonth(getMidMonth(addCalendarDays(month, 30)))}
        />
      </Row>
      <DayStateContext value={getBoundedDayState}>
        <Calendar
          initialDate={month}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={ConnectedDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </DayStateContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each day 44 points wide in a card on a 360-point screen.
  grid: { marginHorizontal: -spacing.sm, paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingVertical: spacing.sm },
});
