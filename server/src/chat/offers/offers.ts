import {
  AGREED_PRICE_HOURS,
  createOfferAmountSchema,
  findNegotiablePriceCents,
  type Offer,
  type OfferAnswer,
} from '@quadside/core/chat';
import { formatPrice, HOUR_MS } from '@quadside/core/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { getFirstRow } from '../../platform/database';
import { createConflictError } from '../../platform/errors';
import { parseInput } from '../../transport/errorMapping';
import { appendMessage } from '../messages/appendMessage';
import { toOffer } from '../rowMapping';
import { offers } from '../tables';
import {
  createThreadNotFoundError,
  lockMembership,
  requireVisibleMembership,
} from '../threads/membership';
import { getThreadSubject } from '../threads/subjects';

/** Returns the asking price of the thread's listing. Throws unless that listing takes offers. */
async function requireNegotiablePrice(context: Context, threadId: string): Promise<number> {
  const subject = await getThreadSubject(context, threadId);
  const askingCents = findNegotiablePriceCents(subject);
  if (askingCents !== undefined) return askingCents;

  if (subject.type !== 'sale')
    throw createConflictError('offers_closed', 'Offers are only for items that are for sale.');
  if (subject.status !== 'available')
    throw createConflictError('offers_closed', 'This item is no longer available.');
  throw createConflictError('offers_closed', "This item is free, so there's nothing to offer.");
}

export function makeOffer(
  context: Context,
  user: SessionUser,
  threadId: string,
  amountCents: number,
): Promise<Offer> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const membership = requireVisibleMembership(await lockMembership(transaction, user, threadId));
    const askingCents = await requireNegotiablePrice(transaction, threadId);
    const amountSchema = createOfferAmountSchema(askingCents, user.currency);
    parseInput(z.object({ amountCents: amountSchema }), { amountCents });

    const [replacedOffer] = await db
      .update(offers)
      .set({ status: 'replaced' })
      .where(and(eq(offers.threadId, threadId), eq(offers.status, 'pending')))
      .returning();
    const isCounter = replacedOffer?.senderId === membership.otherUserId;
    const rows = await db
      .insert(offers)
      .values({
        threadId,
        senderId: user.id,
        amountCents,
        counteredCents: isCounter ? replacedOffer.amountCents : null,
        status: 'pending',
        createdAt: clock.now(),
      })
      .returning();
    const offer = toOffer(getFirstRow(rows));
    const body = `${isCounter ? 'Countered with' : 'Offered'} ${formatPrice(amountCents, user.currency)}`;
    await appendMessage(transaction, membership, { kind: 'offer', body, offer });
    return offer;
  });
}

export function answerOffer(
  context: Context,
  user: SessionUser,
  offerId: string,
  status: OfferAnswer,
): Promise<Offer> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const [storedOffer] = await db.select().from(offers).where(eq(offers.id, offerId));
    if (!storedOffer) throw createThreadNotFoundError();
    const { threadId, senderId } = storedOffer;
    const membership = requireVisibleMembership(await lockMembership(transaction, user, threadId));
    if (senderId === user.id)
      throw createConflictError('own_offer', "You can't answer your own offer.");

    const isAccepted = status === 'accepted';
    if (isAccepted) await requireNegotiablePrice(transaction, threadId);
    const expiresAt = addMilliseconds(clock.now(), AGREED_PRICE_HOURS * HOUR_MS);
    const [answeredOffer] = await db
      .update(offers)
      .set({ status, expiresAt: isAccepted ? expiresAt : null })
      .where(and(eq(offers.id, offerId), eq(offers.status, 'pending')))
      .returning();
    if (!answeredOffer)
      throw createConflictError('offer_closed', 'This offer was already answered or replaced.');

    const offer = toOffer(answeredOffer);
    const body = `${isAccepted ? 'Accepted' : 'Declined'} the ${formatPrice(offer.amountCents, user.currency)} offer`;
    await appendMessage(transaction, membership, { kind: 'notice', body, offer });
    return offer;
  });
}
