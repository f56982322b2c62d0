import { formatCount } from '@quadside/core/common';
import type { BookingState } from '../../../hooks/listings/useBooking';
import { DateRangeCalendar } from '../../calendar';
import { QueryView } from '../../ui';
import { CalendarSkeleton } from './DetailSkeleton';

export function BookingCalendar({ booking }: { booking: BookingState }) {
  const { availability, rentalWindow, minDays, maxDays, range, setRange, isDateTaken } = booking;
  return (
    <QueryView query={availability} skeleton={<CalendarSkeleton />}>
      {() => (
        <DateRangeCalendar
          {...rentalWindow}
          note={
            minDays === maxDays
              ? `${formatCount(minDays, 'day')} at a time`
              : `${minDays} to ${maxDays} days`
          }
          range={range}
          onChange={setRange}
          isDateTaken={isDateTaken}
        />
      )}
    </QueryView>
  );
}
