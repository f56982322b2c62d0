import { formatPriceInput, optionalPriceTextSchema } from '@quadside/core/common';
import { CONDITIONS, LISTING_TYPES } from '@quadside/core/listings';
import {
  feedQuerySchema,
  type SearchCriteria,
  SORT_ORDERS,
  type SortOrder,
} from '@quadside/core/search';
import { z } from 'zod';
import { CATEGORY_OPTIONS, toCategoryFilter } from './categoryOptions';

/** Converts the form's values to a feed query, which the server's own schema then validates. */
export const filterFormSchema = z
  .object({
    type: z.enum(LISTING_TYPES),
    sort: z.enum(SORT_ORDERS),
    category: z.enum(CATEGORY_OPTIONS),
    conditions: z.array(z.enum(CONDITIONS)),
    minPriceCents: optionalPriceTextSchema,
    maxPriceCents: optionalPriceTextSchema,
  })
  .transform((values): z.input<typeof feedQuerySchema> => ({
    ...values,
    category: toCategoryFilter(values.category),
    conditions: values.conditions.length > 0 ? values.conditions : undefined,
    minPriceCents: values.minPriceCents ?? undefined,
    maxPriceCents: values.maxPriceCents ?? undefined,
  }))
  .pipe(feedQuerySchema);

export function toFilterFormValues(
  criteria: SearchCriteria,
  sort: SortOrder,
): z.input<typeof filterFormSchema> {
  return {
    type: criteria.type,
    sort,
    category: criteria.category ?? 'all',
    conditions: criteria.conditions ?? [],
    minPriceCents: formatPriceInput(criteria.minPriceCents),
    maxPriceCents: formatPriceInput(criteria.maxPriceCents),
  };
}
