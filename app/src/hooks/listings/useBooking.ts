import { type CalendarDate, type DateRange } from '@quadside/core/common';
import { containsDate, type ListingDetail, MAX_RENTAL_DAYS } from '@quadside/core/listings';
import { findBookingError } from '@quadside/core/orders';
import { useState } from 'react';
import { useAvailability } from './useListing';
import { useRentalWindow } from './useRentalWindow';

/** Holds the availability of a rental and the dates that the viewer has selected. */
export function useBooking(listingId: string, listing: ListingDetail | undefined) {
  const availability = useAvailability(listingId, listing?.type === 'rental');
  const [range, setRange] = useState<DateRange | null>(null);
  const minDays = listing?.minDays ?? 1;
  const maxDays = listing?.maxDays ?? MAX_RENTAL_DAYS;
  const rentalWindow = useRentalWindow(maxDays);
  const { blockedDates = [], bookedRanges = [] } = availability.data ?? {};
  const rules = { today: rentalWindow.minDate, minDays, maxDays, blockedDates, bookedRanges };

  return {
    availability,
    rentalWindow,
    minDays,
    maxDays,
    range,
    setRange,
    errorMessage: range ? findBookingError(range, rules) : undefined,
    isDateTaken: (date: CalendarDate) =>
      blockedDates.includes(date) || bookedRanges.some((booked) => containsDate(booked, date)),
  };
}

export type BookingState = ReturnType<typeof useBooking>;
