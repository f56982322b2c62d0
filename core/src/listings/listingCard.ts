import { z } from 'zod';
import { TRUST_TIERS } from '../accounts';
import { idSchema } from '../common';
import { photoSchema } from '../media';
import { CONDITIONS, LISTING_STATUSES, LISTING_TYPES } from './attributes';

/** A published listing as feeds show it. The detail screen renders from it while loading. */
export const listingCardSchema = z.object({
  id: idSchema,
  type: z.enum(LISTING_TYPES),
  status: z.enum(LISTING_STATUSES),
  title: z.string(),
  courseCode: z.string().nullable(),
  condition: z.enum(CONDITIONS),
  /** The sale price, or the daily rate of a rental. */
  unitPriceCents: z.int(),
  coverPhoto: photoSchema,
  meetLat: z.number(),
  meetLng: z.number(),
  ownerTrustTier: z.enum(TRUST_TIERS),
});

export type ListingCard = z.infer<typeof listingCardSchema>;
