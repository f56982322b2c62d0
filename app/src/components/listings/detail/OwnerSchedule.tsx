import { type CalendarDate, formatCount, formatDateRange } from '@quadside/core/common';
import {
  type Availability,
  type Booking,
  containsDate,
  type ListingDetail,
} from '@quadside/core/listings';
import { View } from 'react-native';
import type { BookingState } from '../../../hooks/listings/useBooking';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { type DayState, MonthCalendar } from '../../calendar';
import { Avatar } from '../../members';
import { Button, Divider, ListRow, QueryView } from '../../ui';
import { CalendarSkeleton } from './DetailSkeleton';

/** The owner's bookings and blocked dates. Pressing a booking opens its order. */
export function OwnerSchedule({
  listing,
  booking,
}: {
  listing: ListingDetail;
  booking: BookingState;
}) {
  const navigation = useAppNavigation();
  const openOrder = ({ orderId }: Booking) => navigation.navigate('Order', { orderId });

  function getDayState({ bookings, blockedDates }: Availability, date: CalendarDate): DayState {
    const range = bookings.find((booked) => containsDate(booked, date));
    if (range)
      return {
        range,
        statusLabel: `booked by ${range.renter.displayName}`,
        onPress: () => openOrder(range),
      };
    return blockedDates.includes(date) ? { isStruckOut: true, statusLabel: 'blocked' } : {};
  }

  return (
    <QueryView query={booking.availability} skeleton={<CalendarSkeleton />}>
      {(availability) => (
        <>
          <MonthCalendar
            {...booking.rentalWindow}
            note={`${formatCount(availability.bookings.length, 'booking')} · ${formatCount(availability.blockedDates.length, 'day')} blocked`}
            getDayState={(date) => getDayState(availability, date)}
          />
          <View>
            {availability.bookings.map((booked) => (
              <View key={booked.orderId}>
                <Divider />
                <ListRow
                  leading={<Avatar member={booked.renter} size={40} />}
                  title={booked.renter.displayName}
                  subtitle={formatDateRange(booked)}
                  onPress={() => openOrder(booked)}
                />
              </View>
            ))}
            {listing.status === 'active' && (
              <Button
                isCompact
                variant="tinted"
                icon="calendar-outline"
                label="Block dates"
                onPress={() =>
                  navigation.navigate('ListingForm', { listingId: listing.id, step: 'dates' })
                }
              />
            )}
          </View>
        </>
      )}
    </QueryView>
  );
}
