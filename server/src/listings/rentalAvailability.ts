import type { Availability } from '@quadside/core/listings';
import { and, eq, inArray } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import type { Context } from '../context';
import { type Booking, getListingAvailability } from '../orders/availability';
import { createNotFoundError } from '../platform/errors';
import { listBlockedDates } from './blockedDates';
import { isListingVisibleTo } from './conditions';
import { listings } from './tables';

async function attachRenters(
  { db }: Context,
  bookings: Booking[],
): Promise<Availability['bookings']> {
  const renterIds = bookings.map((booking) => booking.buyerId);
  const renters = await db
    .select(getMemberSummaryColumns(users))
    .from(users)
    .where(inArray(users.id, renterIds));
  return bookings.flatMap((booking) =>
    renters.filter(({ id }) => id === booking.buyerId).map((renter) => ({ ...booking, renter })),
  );
}

export async function getRentalAvailability(
  context: Context,
  user: SessionUser,
  listingId: string,
): Promise<Availability> {
  const [listing] = await context.db
    .select({ ownerId: listings.ownerId })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.id, listingId), isListingVisibleTo(user)));
  if (!listing) throw createNotFoundError('listing');

  const { bookings } = await getListingAvailability(context, listingId, user.timeZone);
  const paidBookings = bookings.filter((booking) => !booking.isHold);
  return {
    blockedDates: await listBlockedDates(context, user, listingId),
    // A new checkout replaces the viewer's own hold, so those dates are free to them.
    bookedRanges: bookings
      .filter((booking) => !booking.isHold || booking.buyerId !== user.id)
      .map(({ startDate, endDate }) => ({ startDate, endDate })),
    bookings: listing.ownerId === user.id ? await attachRenters(context, paidBookings) : [],
  };
}
