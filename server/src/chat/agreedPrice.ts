import type { Thread } from '@quadside/core/chat';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { listings } from '../listings/tables';
import { offers, threads } from './tables';

/**
 * Returns the latest unexpired offer that was accepted between `buyerId` and the seller. The amount
 * is capped at the current asking price, so a later price drop applies and a free item stays free.
 */
export async function findAgreedPrice(
  { db, clock }: Context,
  listingId: string,
  buyerId: string,
): Promise<Thread['agreedPrice']> {
  const [offer] = await db
    .select({
      amountCents: sql<number>`least(${offers.amountCents}, ${listings.unitPriceCents})`,
      expiresAt: offers.expiresAt,
    })
    .from(threads)
    .innerJoin(offers, eq(offers.threadId, threads.id))
    .innerJoin(listings, eq(listings.id, threads.listingId))
    .where(
      and(
        eq(threads.listingId, listingId),
        eq(threads.inquirerId, buyerId),
        eq(listings.type, 'sale'),
        eq(offers.status, 'accepted'),
        gt(offers.expiresAt, clock.now()),
      ),
    )
    .orderBy(desc(offers.expiresAt))
    .limit(1);
  if (!offer?.expiresAt) return null;
  return { amountCents: offer.amountCents, expiresAt: offer.expiresAt.toISOString() };
}

/** Returns the checkout price that an accepted offer gives `buyerId`, if there is one. */
export async function findAgreedPriceCents(
  context: Context,
  listingId: string,
  buyerId: string,
): Promise<number | undefined> {
  return (await findAgreedPrice(context, listingId, buyerId))?.amountCents;
}
