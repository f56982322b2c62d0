import type { ListingDetail } from '@quadside/core/listings';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { createConflictError, createNotFoundError } from '../platform/errors';
import { findDetailRow } from './detailQuery';
import { findMeetSpot } from './ownListings';

export async function getListingDetail(
  { db, clock }: Context,
  user: SessionUser,
  listingId: string,
): Promise<ListingDetail> {
  const listing = await findDetailRow(db, {
    listingId,
    viewerId: user.id,
    campusId: user.campusId,
    timeZone: user.timeZone,
    now: clock.now(),
  });
  if (!listing) throw createNotFoundError('listing');
  if (listing.status === 'draft')
    throw createConflictError('listing_is_draft', "This listing isn't published.");

  const { category, condition, unitPriceCents, publishedAt } = listing;
  const meetSpot = findMeetSpot(listing);
  // A moderator can hide a listing after its owner has turned it into an incomplete draft.
  if (!category || !condition || unitPriceCents === null || !publishedAt || !meetSpot)
    throw createNotFoundError('listing');

  const openOrders = listing.openOrders ?? [];
  const isSellerOfReserved = listing.status === 'reserved' && listing.owner.id === user.id;
  const viewerOrder = openOrders.find((order) => isSellerOfReserved || order.buyerId === user.id);
  const hasOtherHold = openOrders.some(
    (order) => order.status === 'pending_payment' && order.buyerId !== user.id,
  );
  return {
    isHeldByOther: listing.type === 'sale' && hasOtherHold,
    isOverdue: openOrders.some((order) => order.isOverdue),
    viewerOrder: viewerOrder ?? null,
    meetSpot,
    ...listing,
    category,
    condition,
    unitPriceCents,
    publishedAt: new Date(publishedAt).toISOString(),
  };
}
