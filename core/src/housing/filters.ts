import { z } from 'zod';
import { calendarDateSchema } from '../common';
import { HOUSING_KINDS, rentCentsSchema } from './housing';

/** The highest `bedrooms` filter value. It means this many or more. */
export const MAX_BEDROOM_FILTER = 4;

const rentQuerySchema = z.coerce.number<number>().pipe(rentCentsSchema);

/** The dates select the places that are available on at least one day of the range. */
export const housingFiltersSchema = z
  .object({
    kind: z.enum(HOUSING_KINDS),
    minRentCents: rentQuerySchema,
    maxRentCents: rentQuerySchema,
    bedrooms: z.coerce.number<number>().int().min(0).max(MAX_BEDROOM_FILTER),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
  })
  .partial();

export type HousingFilters = z.infer<typeof housingFiltersSchema>;

export function hasActiveFilters(filters: HousingFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
