import { formatCalendarDate, getCalendarDate } from '@quadside/core/common';
import { useAccount } from '../useAccount';

/** Returns a function that formats a timestamp as "Sep 2026", in the campus time zone. */
export function useFormatMonth(): (timestamp: string) => string {
  const { timeZone } = useAccount().campus;
  return (timestamp) =>
    formatCalendarDate(getCalendarDate(new Date(timestamp), timeZone), 'MMM yyyy');
}
