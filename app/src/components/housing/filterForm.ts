import {
  calendarDateSchema,
  formatPriceInput,
  optionalPriceTextSchema,
} from '@quadside/core/common';
import {
  areDatesOrdered,
  DATE_ORDER_MESSAGE,
  formatBedrooms,
  HOUSING_KINDS,
  type HousingFilters,
  MAX_BEDROOM_FILTER,
  rentCentsSchema,
} from '@quadside/core/housing';
import { z } from 'zod';

const rentTextSchema = optionalPriceTextSchema.pipe(rentCentsSchema.nullable());

export const filterFormSchema = z
  .object({
    kind: z.enum(HOUSING_KINDS).nullable(),
    minRentCents: rentTextSchema,
    maxRentCents: rentTextSchema,
    bedrooms: z.int().nullable(),
    startDate: calendarDateSchema.nullable(),
    endDate: calendarDateSchema.nullable(),
  })
  .refine(areDatesOrdered, { path: ['endDate'], message: DATE_ORDER_MESSAGE })
  .refine(({ minRentCents, maxRentCents }) => (minRentCents ?? 0) <= (maxRentCents ?? Infinity), {
    path: ['maxRentCents'],
    message: "This can't be below the lowest rent.",
  })
  .transform((values): HousingFilters =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
  );

export function toFilterFormValues(filters: HousingFilters): z.input<typeof filterFormSchema> {
  return {
    kind: filters.kind ?? null,
    minRentCents: formatPriceInput(filters.minRentCents),
    maxRentCents: formatPriceInput(filters.maxRentCents),
    bedrooms: filters.bedrooms ?? null,
    startDate: filters.startDate ?? null,
    endDate: filters.endDate ?? null,
  };
}

export function formatBedroomFilter(bedroomCount: number): string {
  return bedroomCount === MAX_BEDROOM_FILTER
    ? `${bedroomCount}+ bedrooms`
    : formatBedrooms(bedroomCount);
}
