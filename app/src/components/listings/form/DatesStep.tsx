import { type CalendarDate, formatCount } from '@quadside/core/common';
import { containsDate, MAX_RENTAL_DAYS } from '@quadside/core/listings';
import { useController } from 'react-hook-form';
import { useAvailability } from '../../../hooks/listings/useListing';
import type { ListingForm } from '../../../hooks/listings/useListingForm';
import { useRentalWindow } from '../../../hooks/listings/useRentalWindow';
import { type DayState, MonthCalendar } from '../../calendar';
import { Field, StepperField } from '../../form';
import { Card, Row, SectionTitle } from '../../ui';

interface DatesStepProps {
  form: ListingForm;
  listingId: string;
  /** A listing that was never published has no bookings to load. */
  canHaveBookings: boolean;
}

export function DatesStep({ form: { control }, listingId, canHaveBookings }: DatesStepProps) {
  const minDays = useController({ control, name: 'minDays' }).field;
  const maxDays = useController({ control, name: 'maxDays' }).field;
  const { field: blockedDates, fieldState } = useController({ control, name: 'blockedDates' });
  const rentalWindow = useRentalWindow(MAX_RENTAL_DAYS);
  const { data: availability } = useAvailability(listingId, canHaveBookings);

  function getDayState(date: CalendarDate): DayState {
    if (blockedDates.value.includes(date)) {
      const onPress = () =>
        blockedDates.onChange(blockedDates.value.filter((other) => other !== date));
      return { onPress, isStruckOut: true, statusLabel: 'blocked' };
    }
    const range = availability?.bookedRanges.find((booked) => containsDate(booked, date));
    if (range) return { range, statusLabel: 'booked' };
    return { onPress: () => blockedDates.onChange([...blockedDates.value, date].sort()) };
  }

  return (
    <>
      <Card>
        <SectionTitle icon="time-outline" title="Rental length" />
        <Row wrap gap="lg" justify="space-between">
          <StepperField
            label="Minimum days"
            value={minDays.value}
            min={1}
            max={maxDays.value}
            onChange={minDays.onChange}
          />
          <StepperField
            label="Maximum days"
            value={maxDays.value}
            min={minDays.value}
            max={MAX_RENTAL_DAYS}
            onChange={maxDays.onChange}
          />
        </Row>
      </Card>
      <Card>
        <Field label="Tap the days you need it yourself" error={fieldState.error?.message}>
          <MonthCalendar
            {...rentalWindow}
            note={`${formatCount(blockedDates.value.length, 'day')} blocked`}
            getDayState={getDayState}
          />
        </Field>
      </Card>
    </>
  );
}
