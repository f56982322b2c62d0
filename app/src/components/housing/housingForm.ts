import { calendarDateSchema, formatPriceInput, priceTextSchema } from '@quadside/core/common';
import {
  areDatesOrdered,
  DATE_ORDER_MESSAGE,
  type Housing,
  housingFieldsSchema,
} from '@quadside/core/housing';
import { photoSchema } from '@quadside/core/media';
import { z } from 'zod';

const { rentCents, photoIds } = housingFieldsSchema.shape;

/** Converts the form's values to a `HousingInput`, by the same rules as the server. */
export const housingFormSchema = housingFieldsSchema
  .omit({ rentCents: true, photoIds: true })
  .extend({
    rent: priceTextSchema.pipe(rentCents),
    startDate: z.string().nullable().pipe(calendarDateSchema),
    photos: z
      .array(photoSchema)
      .transform((photos) => photos.map((photo) => photo.id))
      .pipe(photoIds),
  })
  .refine(areDatesOrdered, { path: ['endDate'], message: DATE_ORDER_MESSAGE })
  .transform(({ rent, photos, ...fields }) => ({ ...fields, rentCents: rent, photoIds: photos }));

export type HousingFormValues = z.input<typeof housingFormSchema>;

export const FORM_FIELD_BY_REQUEST_FIELD = {
  rentCents: 'rent',
  photoIds: 'photos',
  pin: 'address',
} as const;

export const EMPTY_HOUSING_FORM: HousingFormValues = {
  kind: 'sublet',
  address: '',
  placeId: null,
  pin: null,
  rent: '',
  startDate: null,
  endDate: null,
  bedrooms: 1,
  furnished: false,
  description: '',
  photos: [],
};

export function toHousingFormValues(housing: Housing): HousingFormValues {
  return {
    kind: housing.kind,
    address: housing.address,
    placeId: housing.placeId,
    pin: { lat: housing.lat, lng: housing.lng },
    rent: formatPriceInput(housing.rentCents),
    startDate: housing.startDate,
    endDate: housing.endDate,
    bedrooms: housing.bedrooms,
    furnished: housing.furnished,
    description: housing.description,
    photos: housing.photos,
  };
}
