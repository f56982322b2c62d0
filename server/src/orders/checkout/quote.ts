import { countDays, type DateRange, getCalendarDate } from '@quadside/core/common';
import { MAX_RENTAL_DAYS } from '@quadside/core/listings';
import {
  type CheckoutInput,
  computeOrderAmounts,
  DATES_TAKEN_MESSAGE,
  findBookingError,
  findRentalRange,
  type OrderAmounts,
} from '@quadside/core/orders';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { listBlockedDates } from '../../listings/blockedDates';
import type { ListingRow } from '../../listings/tables';
import { type ApiError, createConflictError, createFieldError } from '../../platform/errors';
import { getListingAvailability } from '../availability';
import type { OrderRow } from '../tables';

/** The amounts of a checkout and, for a rental, its dates. */
export type Quote = OrderAmounts & Pick<OrderRow, 'startDate' | 'endDate'>;

type QuotedListing = Pick<ListingRow, 'id' | 'type' | 'depositCents' | 'minDays' | 'maxDays'> & {
  unitPriceCents: number;
  /** The price of the buyer's accepted offer. */
  agreedPriceCents: number | null;
};

export function createListingUnavailableError(): ApiError {
  return createConflictError('listing_unavailable', 'This item is no longer available.');
}

export function createDatesTakenError(): ApiError {
  return createConflictError('dates_taken', DATES_TAKEN_MESSAGE);
}

async function assertBookable(
  context: Context,
  user: SessionUser,
  listing: QuotedListing,
  range: DateRange,
): Promise<void> {
  const { bookings, isOverdue } = await getListingAvailability(context, listing.id, user.timeZone);
  const errorMessage = findBookingError(range, {
    today: getCalendarDate(context.clock.now(), user.timeZone),
    minDays: listing.minDays ?? 1,
    maxDays: listing.maxDays ?? MAX_RENTAL_DAYS,
    blockedDates: await listBlockedDates(context, user, listing.id),
    // Holds are left to the `orders_no_overlap` constraint, because one may be the renter's own.
    bookedRanges: bookings.filter((booking) => !booking.isHold),
  });
  if (errorMessage === DATES_TAKEN_MESSAGE) throw createDatesTakenError();
  if (errorMessage) throw createFieldError({ startDate: errorMessage });
  if (isOverdue) {
    throw createConflictError(
      'rental_overdue',
      "The last renter is late, so this can't be booked until it's back.",
    );
  }
}

export async function buildQuote(
  context: Context,
  user: SessionUser,
  listing: QuotedListing,
  input: CheckoutInput,
): Promise<Quote> {
  if (listing.type === 'sale') {
    const unitPriceCents = listing.agreedPriceCents ?? listing.unitPriceCents;
    return { startDate: null, endDate: null, ...computeOrderAmounts({ unitPriceCents }) };
  }

  const range = findRentalRange(input);
  if (!range) throw createFieldError({ startDate: 'Choose the first and last day.' });
  await assertBookable(context, user, listing, range);
  const amounts = computeOrderAmounts({
    unitPriceCents: listing.unitPriceCents,
    dayCount: countDays(range),
    depositCents: listing.depositCents ?? 0,
  });
  return { ...range, ...amounts };
}
