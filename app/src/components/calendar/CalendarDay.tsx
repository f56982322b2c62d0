import { type CalendarDate, type DateRange, formatCalendarDate } from '@quadside/core/common';
import { View } from 'react-native';
import { type ColorName, createStyles, fonts, MIN_TOUCH_SIZE, radius } from '../../theme';
import { Text, Touchable } from '../ui';

export interface DayState {
  /** Omitted for a day that cannot be pressed. */
  onPress?(): void;
  /** The highlighted range that contains the day. */
  range?: DateRange;
  isStruckOut?: boolean;
  isDimmed?: boolean;
  /** Read out after the date, for example "taken". */
  statusLabel?: string;
}

export function CalendarDay({
  date,
  onPress,
  range,
  isStruckOut,
  isDimmed,
  statusLabel,
}: DayState & { date: CalendarDate }) {
  const styles = useStyles();
  const isStart = date === range?.startDate;
  const isEnd = date === range?.endDate;
  const dateLabel = formatCalendarDate(date, 'EEEE d MMMM yyyy');

  function getTextColor(): ColorName {
    if (isStart || isEnd) return 'onFill';
    if (isStruckOut) return onPress ? 'danger' : 'muted';
    return 'text';
  }

  return (
    <Touchable
      aria-label={statusLabel ? `${dateLabel}, ${statusLabel}` : dateLabel}
      disabled={!onPress}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.fill,
          range && styles.inRange,
          isStart && styles.rangeStart,
          isEnd && styles.rangeEnd,
          isStruckOut && onPress && styles.blocked,
          isDimmed && styles.dimmed,
        ]}
      >
        <Text
          color={getTextColor()}
          maxFontSizeMultiplier={1.4}
          style={[styles.number, isStruckOut && styles.struckOut]}
        >
          {formatCalendarDate(date, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch', height: MIN_TOUCH_SIZE, paddingVertical: 3 },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  inRange: { backgroundColor: colors.brandTint },
  rangeStart: {
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colors.brandFill,
  },
  rangeEnd: {
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.brandFill,
  },
  blocked: { marginHorizontal: 3, borderRadius: radius.card, backgroundColor: colors.dangerTint },
  dimmed: { opacity: 0.3 },
  number: { fontFamily: fonts.medium },
  struckOut: { fontFamily: fonts.regular, textDecorationLine: 'line-through' },
}));
