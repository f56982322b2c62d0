import type { Thread } from '@quadside/core/chat';
import { and, desc, eq, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { listings } from '../../listings/tables';
import { definePreparedQuery } from '../../platform/database';
import { offers, threads } from '../tables';

// The alias lets an outer query on `listings` pass its own id column.
const offeredListings = alias(listings, 'offered_listings');

/**
 * Subquery of the latest unexpired offer that `buyerId` and the seller agreed on. The amount is
 * capped at the current asking price, so a later price drop applies and a free item stays free.
 */
function buildAgreedOfferQuery(
  listingId: string | SQLWrapper,
  buyerId: string | SQLWrapper,
  now: Date | SQLWrapper,
) {
  const cappedAmount = sql<number>`least(${offers.amountCents}, ${offeredListings.unitPriceCents})`;
  return new QueryBuilder()
    .select({ amountCents: cappedAmount.as('agreed_cents'), expiresAt: offers.expiresAt })
    .from(threads)
    .innerJoin(offers, eq(offers.threadId, threads.id))
    .innerJoin(offeredListings, eq(offeredListings.id, threads.listingId))
    .where(
      and(
        eq(threads.listingId, listingId),
        eq(threads.inquirerId, buyerId),
        eq(offeredListings.type, 'sale'),
        eq(offers.status, 'accepted'),
        gt(offers.expiresAt, now),
      ),
    )
    .orderBy(desc(offers.expiresAt))
    .limit(1)
    .as('agreed_offer');
}

/** Selects the checkout price that an accepted offer gives `buyerId`, or null. */
export function selectAgreedPriceCents(
  ...parameters: Parameters<typeof buildAgreedOfferQuery>
): SQL<number | null> {
  const agreedOffer = buildAgreedOfferQuery(...parameters);
  return sql`(select ${agreedOffer.amountCents} from ${agreedOffer})`;
}

const getAgreedOfferQuery = definePreparedQuery((db) => {
  const { placeholder } = sql;
  const agreedOffer = buildAgreedOfferQuery(
    placeholder('listingId'),
    placeholder('buyerId'),
    placeholder('now'),
  );
  return db.select().from(agreedOffer).prepare('find_agreed_offer');
});

export async function findAgreedPrice(
  { db, clock }: Context,
  listingId: string,
  buyerId: string,
): Promise<Thread['agreedPrice']> {
  const [offer] = await getAgreedOfferQuery(db).execute({ listingId, buyerId, now: clock.now() });
  if (!offer?.expiresAt) return null;
  return { amountCents: offer.amountCents, expiresAt: offer.expiresAt.toISOString() };
}
