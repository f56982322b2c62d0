import { countDays, type DateRange, formatCount, formatDateRange } from '@quadside/core/common';
import type { ListingDetail } from '@quadside/core/listings';
import { computeOrderAmounts } from '@quadside/core/orders';
import { useState } from 'react';
import type { BookingState } from '../../../hooks/listings/useBooking';
import { useStartCheckout } from '../../../hooks/orders/useStartCheckout';
import { useCampusFormat } from '../../../hooks/useCampusFormat';
import { MessageButton } from '../../chat/MessageButton';
import { Button, Column, Row, Sheet, Text } from '../../ui';
import { BookingCalendar } from './BookingCalendar';

interface RentalActionsProps {
  listing: ListingDetail;
  booking: BookingState;
  canOrder: boolean;
}

/** The footer of a rental. Until dates are selected, its button opens the calendar in a sheet. */
export function RentalActions({ listing, booking, canOrder }: RentalActionsProps) {
  const checkout = useStartCheckout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { range, errorMessage } = booking;

  function requestRental() {
    setIsSheetOpen(!range);
    if (range)
      checkout.mutate(
        { listingId: listing.id, ...range },
        { onSuccess: () => booking.setRange(null) },
      );
  }

  const summary = errorMessage ? (
    <Text role="alert" variant="smallLabel" color="warning" align="center">
      {errorMessage}
    </Text>
  ) : (
    range && <RentalTotal listing={listing} range={range} />
  );

  return (
    <>
      {!isSheetOpen && summary}
      <Row gap="sm">
        <MessageButton variant="secondary" target={{ listingId: listing.id }} />
        <Button
          grow
          label="Request rental"
          disabled={!canOrder || errorMessage !== undefined}
          isLoading={checkout.isPending}
          onPress={requestRental}
        />
      </Row>
      <Sheet
        isOpen={isSheetOpen}
        title="Pick the first and last day"
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            {summary}
            <Button
              label="Continue"
              disabled={!canOrder || !range || errorMessage !== undefined}
              onPress={requestRental}
            />
          </>
        }
      >
        <BookingCalendar booking={booking} />
      </Sheet>
    </>
  );
}

function RentalTotal({ listing, range }: { listing: ListingDetail; range: DateRange }) {
  const { formatMoney, formatPrice } = useCampusFormat();
  const { unitPriceCents } = listing;
  const dayCount = countDays(range);
  const { depositCents, feeCents, totalCents } = computeOrderAmounts({
    unitPriceCents,
    dayCount,
    depositCents: listing.depositCents ?? 0,
  });
  const terms = [
    `${formatCount(dayCount, 'day')} × ${formatPrice(unitPriceCents)}`,
    depositCents > 0 && `${formatPrice(depositCents)} deposit`,
    feeCents > 0 && `${formatPrice(feeCents)} fee`,
  ];
  return (
    <Column accessible aria-live="polite">
      <Row gap="md" justify="space-between">
        <Text variant="label">{formatDateRange(range)}</Text>
        <Column>
          <Text variant="heading">{formatMoney(totalCents)}</Text>
        </Column>
      </Row>
      <Text variant="small" color="muted">
        {terms.filter(Boolean).join(' + ')}
      </Text>
    </Column>
  );
}
