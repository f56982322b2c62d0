import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import { createTextSchema, idSchema, timestampSchema } from '../common';

export const REVIEW_WINDOW_DAYS = 14;
export const REVIEW_TEXT_MAX_LENGTH = 500;
export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

const STARS_MESSAGE = 'Choose 1 to 5 stars.';

export const reviewInputSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: createTextSchema({ maxLength: REVIEW_TEXT_MAX_LENGTH, multiline: true }),
});

export const reviewSchema = z.object({
  id: idSchema,
  stars: z.int(),
  text: z.string(),
  /** Null when the author deleted their account, or is not visible to the reader. */
  author: memberSummarySchema.pick({ displayName: true, photo: true }).nullable(),
  authorRole: z.enum(['buyer', 'seller', 'renter', 'owner']),
  createdAt: timestampSchema,
});

/** The reviews of one order, as one of its parties sees them. */
export const orderReviewsSchema = z.object({
  partnerName: z.string(),
  canReview: z.boolean(),
  /** The end of the review window. Null unless the order is completed. */
  closesAt: timestampSchema.nullable(),
  ownReview: reviewSchema.extend({ isSealed: z.boolean() }).nullable(),
  /** Null while the partner's review is sealed or unwritten. */
  partnerReview: reviewSchema.nullable(),
  hasPartnerReviewed: z.boolean(),
});

export const memberProfileSchema = memberSummarySchema.extend({
  programme: z.string().nullable(),
  createdAt: timestampSchema,
  /** The number of distinct members that this member has completed an order with. */
  partnerCount: z.int(),
  /** Published reviews by star value, from 5 down to 1. */
  ratingBreakdown: z.array(z.object({ stars: z.int(), reviewCount: z.int() })),
});

export type ReviewInput = z.infer<typeof reviewInputSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type OrderReviews = z.infer<typeof orderReviewsSchema>;
export type MemberProfile = z.infer<typeof memberProfileSchema>;
