import { z } from 'zod';
import {
  calendarDateSchema,
  createCentsSchema,
  createQueryArraySchema,
  createTextSchema,
  pageQuerySchema,
} from '../common';
import { CATEGORIES, CONDITIONS, LISTING_TYPES, MAX_PRICE_CENTS } from '../listings';

export const MAX_SEARCH_TEXT_LENGTH = 300;

/** Without search text, `relevance` is the same order as `newest`. */
export const SORT_ORDERS = ['relevance', 'newest', 'price_low', 'price_high'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  relevance: 'Best match',
  newest: 'Newest',
  price_low: 'Lowest price',
  price_high: 'Highest price',
};

export const searchTextSchema = createTextSchema({ maxLength: MAX_SEARCH_TEXT_LENGTH });

const priceCentsSchema = createCentsSchema(MAX_PRICE_CENTS);
const priceParameterSchema = z.coerce.number<number>().pipe(priceCentsSchema);

const criteriaFieldsSchema = z.object({
  type: z.enum(LISTING_TYPES),
  text: searchTextSchema.optional(),
  category: z.enum(CATEGORIES).optional(),
  conditions: z.array(z.enum(CONDITIONS)).min(1).max(CONDITIONS.length).optional(),
  minPriceCents: priceCentsSchema.optional(),
  maxPriceCents: priceCentsSchema.optional(),
  /** With `endDate`, keeps the rentals that are free on every day of the range. */
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
});

/** Selects a set of listings. The feed and saved searches share it. */
export type SearchCriteria = z.infer<typeof criteriaFieldsSchema>;

function validateRanges(
  { minPriceCents = 0, maxPriceCents, startDate, endDate }: Partial<SearchCriteria>,
  context: z.RefinementCtx,
): void {
  const addIssue = (field: keyof SearchCriteria, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (maxPriceCents !== undefined && maxPriceCents < minPriceCents)
    addIssue('maxPriceCents', "The maximum can't be below the minimum.");
  if (endDate && !startDate) addIssue('startDate', 'Choose the first day.');
  if (startDate && !endDate) addIssue('endDate', 'Choose the last day.');
  if (startDate && endDate && endDate < startDate)
    addIssue('endDate', "The last day can't be before the first.");
}

export const searchCriteriaSchema = criteriaFieldsSchema.superRefine(validateRanges);

export const feedQuerySchema = criteriaFieldsSchema
  .extend({
    ...pageQuerySchema.shape,
    sort: z.enum(SORT_ORDERS).default('relevance'),
    conditions: createQueryArraySchema(z.enum(CONDITIONS)).optional(),
    minPriceCents: priceParameterSchema.optional(),
    maxPriceCents: priceParameterSchema.optional(),
  })
  .superRefine(validateRanges);

export type FeedQuery = z.infer<typeof feedQuerySchema>;
