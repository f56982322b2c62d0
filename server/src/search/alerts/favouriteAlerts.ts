import { formatPrice } from '@quadside/core/common';
import { and, eq, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { isPostVisibleTo } from '../../accounts/visibility';
import { campuses } from '../../campuses/tables';
import type { Context } from '../../context';
import { isListingActive } from '../../listings/conditions';
import { listingCard } from '../../listings/listingCard';
import { listings } from '../../listings/tables';
import { favourites, type ListingEventRow } from '../tables';
import { formatCardPrice } from './alertEmails';
import { sendAlert } from './sendAlert';

const recipients = alias(users, 'recipients');

/** Tells the members who favourited a listing that its price dropped or that it was released. */
export async function alertFavouriteOwners(
  context: Context,
  { listingId, kind, previousPriceCents }: ListingEventRow,
): Promise<void> {
  const rows = await context.db
    .select({
      userId: recipients.id,
      authorId: listings.ownerId,
      currency: campuses.currency,
      card: listingCard,
    })
    .from(favourites)
    .innerJoin(recipients, eq(recipients.id, favourites.userId))
    .innerJoin(campuses, eq(campuses.id, recipients.campusId))
    .innerJoin(listings, eq(listings.id, favourites.listingId))
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        eq(favourites.listingId, listingId),
        isListingActive,
        ne(recipients.id, listings.ownerId),
        eq(recipients.suspended, false),
        isPostVisibleTo(recipients, listings),
      ),
    );

  for (const { userId, authorId, currency, card } of rows) {
    const savingCents = (previousPriceCents ?? 0) - card.unitPriceCents;
    // The seller can raise the price again before the sweep runs.
    if (kind === 'price_dropped' && savingCents <= 0) return;

    const price = formatCardPrice(card, currency);
    const content =
      kind === 'released'
        ? {
            title: `Available again: ${card.title}`,
            body: `It's no longer reserved. Price: ${price}.`,
          }
        : {
            title: `Price drop: ${card.title}`,
            body: `Now ${price}, down by ${formatPrice(savingCents, currency)}.`,
          };
    const notification = {
      ...content,
      userId,
      authorId,
      target: { type: 'listing', id: listingId },
      collapseKey: `favourite:${listingId}`,
    } as const;
    await sendAlert(context, notification, kind, [card]);
  }
}
