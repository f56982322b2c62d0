import { eq } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { type Context, runTransaction } from '../context';
import { detachPhotos } from '../media/attachments';
import { hasActiveOrder } from '../orders/availability';
import { createConflictError } from '../platform/errors';
import { lockOwnListing } from './ownListings';
import { type ListingRow, listings } from './tables';

export function assertEditable({ status }: ListingRow): void {
  if (status === 'hidden')
    throw createConflictError('listing_hidden', "A moderator hid this, so it can't be changed.");
  if (status === 'sold')
    throw createConflictError('listing_sold', "This item is sold, so it can't be changed.");
}

/** An unpublished rental keeps its bookings. A sale has one buyer, so it stays up for them. */
export async function assertCanUnpublish(transaction: Context, listing: ListingRow): Promise<void> {
  if (listing.type === 'sale' && (await hasActiveOrder(transaction, listing.id)))
    throw createConflictError(
      'listing_has_order',
      "Someone is buying this, so it can't be unpublished until their order ends.",
    );
}

export function unpublishListing(
  context: Context,
  user: SessionUser,
  listingId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const listing = await lockOwnListing(transaction, user, listingId);
    assertEditable(listing);
    await assertCanUnpublish(transaction, listing);
    await transaction.db
      .update(listings)
      .set({ status: 'draft' })
      .where(eq(listings.id, listingId));
  });
}

export function deleteListing(
  context: Context,
  user: SessionUser,
  listingId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockOwnListing(transaction, user, listingId);
    if (await hasActiveOrder(transaction, listingId))
      throw createConflictError(
        'listing_has_order',
        "This has an order in progress, so it can't be deleted until that order ends.",
      );
    await transaction.db
      .update(listings)
      .set({ status: 'deleted', photos: [] })
      .where(eq(listings.id, listingId));
    await detachPhotos(transaction, [listingId]);
  });
}
