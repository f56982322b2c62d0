import { z } from 'zod';
import {
  calendarDateSchema,
  coordinatesSchema,
  createCentsSchema,
  createTextSchema,
} from '../common';
import { createPhotoIdsSchema } from '../media';
import {
  CATEGORIES,
  CONDITIONS,
  LISTING_TYPES,
  MAX_DEPOSIT_CENTS,
  MAX_PRICE_CENTS,
  MAX_RENTAL_DAYS,
} from './attributes';
import { normalizeCourseCode, normalizeIsbn } from './textbook';

export const LISTING_TITLE_MAX_LENGTH = 80;
const LISTING_DESCRIPTION_MAX_LENGTH = 2000;
export const MEET_LABEL_MAX_LENGTH = 80;
const MAX_BLOCKED_DATE_COUNT = 366;

/** Schema for an optional identifier. Blank input parses to null, other input to canonical form. */
function createIdentifierSchema(normalize: (text: string) => string | null, message: string) {
  return createTextSchema({ maxLength: 40 })
    .refine((text) => text === '' || normalize(text) !== null, message)
    .nullish()
    .transform((text) => normalize(text ?? ''));
}

const dayCountSchema = z
  .int('Enter a number of days.')
  .min(1, 'A rental lasts at least 1 day.')
  .max(MAX_RENTAL_DAYS, `A rental lasts at most ${MAX_RENTAL_DAYS} days.`);

/** The rules for the fields of every published listing. */
const listingFields = {
  title: createTextSchema({
    maxLength: LISTING_TITLE_MAX_LENGTH,
    requiredMessage: 'Enter a title.',
  }),
  description: createTextSchema({ maxLength: LISTING_DESCRIPTION_MAX_LENGTH, multiline: true }),
  category: z.enum(CATEGORIES, 'Choose a category.'),
  condition: z.enum(CONDITIONS, 'Choose the condition.'),
  courseCode: createIdentifierSchema(normalizeCourseCode, 'Enter one course code, like MATH 121.'),
  isbn: createIdentifierSchema(
    normalizeIsbn,
    "That ISBN doesn't add up. Check the 10 or 13 digits beside the barcode.",
  ),
  /** The sale price, or the daily rate of a rental. */
  unitPriceCents: createCentsSchema(MAX_PRICE_CENTS),
  meetSpot: z.object(
    {
      ...coordinatesSchema.shape,
      label: createTextSchema({
        maxLength: MEET_LABEL_MAX_LENGTH,
        requiredMessage: 'Name the spot, so people can find it.',
      }),
    },
    'Choose where to meet.',
  ),
};

/** The rules for the additional fields of a published rental. */
const rentalFields = {
  depositCents: createCentsSchema(MAX_DEPOSIT_CENTS),
  minDays: dayCountSchema,
  maxDays: dayCountSchema,
  blockedDates: z
    .array(calendarDateSchema)
    .max(MAX_BLOCKED_DATE_COUNT, `You can block up to ${MAX_BLOCKED_DATE_COUNT} days.`),
};

const publishedInputSchema = z.object({
  ...listingFields,
  isDraft: z.literal(false),
  photoIds: createPhotoIdsSchema(1),
});

/** A draft may omit any value, but the values that it has follow the same rules. */
const draftInputSchema = publishedInputSchema.extend({
  isDraft: z.literal(true),
  type: z.enum(LISTING_TYPES),
  title: createTextSchema({ maxLength: LISTING_TITLE_MAX_LENGTH }).default(''),
  description: listingFields.description.default(''),
  photoIds: createPhotoIdsSchema(0).default([]),
  category: listingFields.category.nullable().default(null),
  condition: listingFields.condition.nullable().default(null),
  unitPriceCents: listingFields.unitPriceCents.nullable().default(null),
  meetSpot: coordinatesSchema
    .extend({ label: createTextSchema({ maxLength: MEET_LABEL_MAX_LENGTH }) })
    .nullable()
    .default(null),
  depositCents: rentalFields.depositCents.nullable().default(null),
  minDays: rentalFields.minDays.nullable().default(null),
  maxDays: rentalFields.maxDays.nullable().default(null),
  blockedDates: rentalFields.blockedDates.default([]),
});

export const listingInputSchema = z.discriminatedUnion('isDraft', [
  draftInputSchema,
  z.discriminatedUnion('type', [
    publishedInputSchema.extend({ type: z.literal('sale') }),
    publishedInputSchema
      .extend({ ...rentalFields, type: z.literal('rental') })
      .refine((rental) => rental.minDays <= rental.maxDays, {
        path: ['maxDays'],
        error: "The longest rental can't be shorter than the shortest.",
      }),
  ]),
]);

export type ListingInput = z.output<typeof listingInputSchema>;

/** True when an order for the listing totals $0, deposit included, so it needs no payout setup. */
export function isFreeListing(listing: {
  unitPriceCents: number | null;
  depositCents?: number | null;
}): boolean {
  return !listing.unitPriceCents && !listing.depositCents;
}
