import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import {
  type CalendarDate,
  calendarDateSchema,
  coordinatesSchema,
  createCentsSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common';
import { addressTextSchema } from '../geocoding';
import { createPhotoIdsSchema, photoSchema } from '../media';

export const HOUSING_KINDS = ['sublet', 'lease_takeover', 'roommate'] as const;
export type HousingKind = (typeof HOUSING_KINDS)[number];

export const HOUSING_KIND_LABELS: Record<HousingKind, string> = {
  sublet: 'Sublet',
  lease_takeover: 'Lease takeover',
  roommate: 'Roommate',
};

export const MAX_BEDROOM_COUNT = 12;
export const DATE_ORDER_MESSAGE = "The end date can't be before the start date.";

export const rentCentsSchema = createCentsSchema(1_000_000);

export const housingFieldsSchema = z.object({
  kind: z.enum(HOUSING_KINDS, 'Choose what you are offering.'),
  address: addressTextSchema,
  /** Selects one of the geocoder's suggestions when `address` is ambiguous. */
  placeId: createTextSchema({ maxLength: 200 }).nullable().default(null),
  /** Where the poster moved an approximate pin. It is ignored for an exact address. */
  pin: coordinatesSchema.nullable().default(null),
  rentCents: rentCentsSchema.min(1, 'Enter the monthly rent.'),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  /** 0 is a studio. */
  bedrooms: z.int().min(0).max(MAX_BEDROOM_COUNT),
  furnished: z.boolean(),
  description: createTextSchema({
    maxLength: 2000,
    requiredMessage: 'Describe the place.',
    multiline: true,
  }),
  photoIds: createPhotoIdsSchema(1),
});

/** A range of dates in which either end may be open. */
export interface Period {
  startDate?: CalendarDate | null;
  endDate?: CalendarDate | null;
}

export function areDatesOrdered(dates: Period): boolean {
  return !dates.startDate || !dates.endDate || dates.startDate <= dates.endDate;
}

export const housingInputSchema = housingFieldsSchema.refine(areDatesOrdered, {
  path: ['endDate'],
  message: DATE_ORDER_MESSAGE,
});

export const housingPinSchema = coordinatesSchema.extend({ id: idSchema, rentCents: z.int() });

export const housingCardSchema = housingPinSchema.extend({
  kind: z.enum(HOUSING_KINDS),
  /** `expired` is an active post whose end date has passed. */
  status: z.enum(['active', 'expired', 'taken', 'hidden']),
  address: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  bedrooms: z.int(),
  furnished: z.boolean(),
  coverPhoto: photoSchema.nullable(),
});

export const housingSchema = housingCardSchema.extend({
  placeId: z.string(),
  isApproximate: z.boolean(),
  description: z.string(),
  photos: z.array(photoSchema),
  owner: memberSummarySchema,
  createdAt: timestampSchema,
});

export type HousingInput = z.infer<typeof housingInputSchema>;
export type HousingPin = z.infer<typeof housingPinSchema>;
export type HousingCard = z.infer<typeof housingCardSchema>;
export type HousingStatus = HousingCard['status'];
export type Housing = z.infer<typeof housingSchema>;
