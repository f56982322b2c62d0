import {
  coordinatesSchema,
  formatPriceInput,
  optionalPriceTextSchema,
} from '@quadside/core/common';
import {
  type EditableListing,
  editableListingSchema,
  listingInputSchema,
  type ListingType,
} from '@quadside/core/listings';
import { z } from 'zod';

const DEFAULT_MAX_DAYS = 7;

/** What the form holds, valid or not. */
export const listingFormValuesSchema = editableListingSchema
  .pick({
    type: true,
    photos: true,
    title: true,
    category: true,
    condition: true,
    description: true,
    blockedDates: true,
  })
  .extend({
    isDraft: z.boolean(),
    courseCode: z.string(),
    isbn: z.string(),
    price: z.string(),
    deposit: z.string(),
    minDays: z.int(),
    maxDays: z.int(),
    meetPoint: coordinatesSchema.nullable(),
    meetLabel: z.string(),
  });

export type ListingFormValues = z.infer<typeof listingFormValuesSchema>;

export const FORM_FIELD_BY_REQUEST_FIELD: Record<string, keyof ListingFormValues> = {
  photoIds: 'photos',
  unitPriceCents: 'price',
  depositCents: 'deposit',
  meetSpot: 'meetPoint',
  'meetSpot.label': 'meetLabel',
};

/** Parses the typed price and deposit. A sale ignores a deposit that was typed for a rental. */
export function parseAmounts({
  type,
  price,
  deposit,
}: Pick<ListingFormValues, 'type' | 'price' | 'deposit'>) {
  return {
    price: optionalPriceTextSchema.safeParse(price),
    deposit: optionalPriceTextSchema.safeParse(type === 'rental' ? deposit : ''),
  };
}

/** Converts the form to a request, and reports the request's issues at the form's fields. */
export const listingFormSchema = listingFormValuesSchema.transform((values, context) => {
  const { price, deposit } = parseAmounts(values);
  const input = listingInputSchema.safeParse({
    ...values,
    ...(values.category !== 'textbooks' && { courseCode: null, isbn: null }),
    photoIds: values.photos.map((photo) => photo.id),
    unitPriceCents: price.data,
    depositCents: deposit.data ?? (values.isDraft ? null : 0),
    meetSpot: values.meetPoint && { ...values.meetPoint, label: values.meetLabel },
  });

  const addIssue = (field: string, message: string) =>
    context.addIssue({
      code: 'custom',
      message,
      path: [FORM_FIELD_BY_REQUEST_FIELD[field] ?? field],
    });
  price.error?.issues.forEach((issue) => addIssue('price', issue.message));
  deposit.error?.issues.forEach((issue) => addIssue('deposit', issue.message));
  input.error?.issues.forEach((issue) => addIssue(issue.path.join('.'), issue.message));
  return input.data ?? z.NEVER;
});

export function toFormValues(
  listing: Partial<EditableListing> & { type: ListingType },
): ListingFormValues {
  const { meetSpot } = listing;
  return {
    isDraft: false,
    type: listing.type,
    photos: listing.photos ?? [],
    title: listing.title ?? '',
    category: listing.category ?? null,
    courseCode: listing.courseCode ?? '',
    isbn: listing.isbn ?? '',
    condition: listing.condition ?? null,
    description: listing.description ?? '',
    price: formatPriceInput(listing.unitPriceCents),
    deposit: formatPriceInput(listing.depositCents),
    minDays: listing.minDays ?? 1,
    maxDays: listing.maxDays ?? DEFAULT_MAX_DAYS,
    blockedDates: listing.blockedDates ?? [],
    meetPoint: meetSpot ? { lat: meetSpot.lat, lng: meetSpot.lng } : null,
    meetLabel: meetSpot?.label ?? '',
  };
}
