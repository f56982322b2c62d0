import { addCalendarDays } from '@quadside/core/common';
import { MAX_BOOKING_LEAD_DAYS } from '@quadside/core/orders';
import { useCampusFormat } from '../useCampusFormat';

/** Returns the first and last dates that a booking of up to `maxDays` can include. */
export function useRentalWindow(maxDays: number) {
  const today = useCampusFormat().getToday();
  return { minDate: today, maxDate: addCalendarDays(today, MAX_BOOKING_LEAD_DAYS + maxDays - 1) };
}
