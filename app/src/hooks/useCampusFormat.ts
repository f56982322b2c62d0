import {
  formatMoney,
  formatPrice,
  formatRelativeDate,
  formatTime,
  getCalendarDate,
} from '@quadside/core/common';
import { useMemo } from 'react';
import { getServerTime } from '../services/serverClock';
import { useAccount } from './useAccount';

/** Returns formatters bound to the campus's currency and time zone. */
export function useCampusFormat() {
  const { currency, timeZone } = useAccount().campus;
  return useMemo(() => {
    const getToday = () => getCalendarDate(getServerTime(), timeZone);
    const formatDay = (timestamp: string) =>
      formatRelativeDate(getCalendarDate(new Date(timestamp), timeZone), getToday());
    const formatClockTime = (timestamp: string) => formatTime(new Date(timestamp), timeZone);
    return {
      getToday,
      /** "$81.50" */
      formatMoney: (cents: number) => formatMoney(cents, currency),
      /** "$40" */
      formatPrice: (cents: number) => formatPrice(cents, currency),
      /** "Today" or "Fri 12 March" */
      formatDay,
      /** "4:30 pm" */
      formatTime: formatClockTime,
      /** "Today, 4:30 pm" */
      formatTimestamp: (timestamp: string) =>
        `${formatDay(timestamp)}, ${formatClockTime(timestamp)}`,
    };
  }, [currency, timeZone]);
}

export type CampusFormat = ReturnType<typeof useCampusFormat>;
