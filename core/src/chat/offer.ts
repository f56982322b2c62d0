import { z } from 'zod';
import { createCentsSchema, formatPrice, idSchema, timestampSchema } from '../common';
import { MAX_PRICE_CENTS } from '../listings';

export const AGREED_PRICE_HOURS = 24;
const MIN_OFFER_CENTS = 100;
const SUGGESTED_OFFER_FRACTIONS = [0.25, 0.5, 0.75];
const LOWEST_OPENING_FRACTION = 0.7;

/** `replaced` means that a later offer in the thread superseded it before it was answered. */
export const OFFER_STATUSES = ['pending', 'accepted', 'declined', 'replaced'] as const;

export const offerSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  amountCents: z.int(),
  /** For a counter-offer, the amount of the offer that it answers. */
  counteredCents: z.int().nullable(),
  status: z.enum(OFFER_STATUSES),
  /** When an accepted offer stops being the buyer's checkout price. */
  expiresAt: timestampSchema.nullable(),
});

export const offerAmountSchema = createCentsSchema(MAX_PRICE_CENTS).min(
  MIN_OFFER_CENTS,
  'Offer at least $1.',
);
export const offerAnswerSchema = z.enum(['accepted', 'declined']);

export type Offer = z.infer<typeof offerSchema>;
export type OfferAnswer = z.infer<typeof offerAnswerSchema>;

/** Schema for an offer on a listing priced at `askingCents`. */
export function createOfferAmountSchema(askingCents: number, currency: string) {
  return offerAmountSchema.max(
    askingCents,
    `An offer can't be more than the ${formatPrice(askingCents, currency)} asking price.`,
  );
}

/** Returns up to three whole-dollar amounts strictly between `lowCents` and `highCents`. */
export function suggestOfferAmounts(
  highCents: number,
  lowCents = highCents * LOWEST_OPENING_FRACTION,
): number[] {
  const amounts = SUGGESTED_OFFER_FRACTIONS.map(
    (fraction) => Math.round((lowCents + (highCents - lowCents) * fraction) / 100) * 100,
  );
  return [...new Set(amounts)].filter((cents) => cents > lowCents && cents < highCents);
}
