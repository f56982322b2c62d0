import { formatDateRange, formatPrice } from '../common';
import { CATEGORY_LABELS, CONDITION_LABELS } from '../listings';
import type { SearchCriteria } from './criteria';

interface ActiveFilter {
  label: string;
  /** The change to the criteria that removes this filter. */
  removal: Partial<SearchCriteria>;
}

function formatPriceRange(
  { minPriceCents, maxPriceCents }: SearchCriteria,
  currency: string,
): string | undefined {
  const minPrice = minPriceCents ? formatPrice(minPriceCents, currency) : undefined;
  if (maxPriceCents === undefined) return minPrice && `${minPrice} and up`;
  if (maxPriceCents === 0) return 'Free';
  const maxPrice = formatPrice(maxPriceCents, currency);
  return minPrice ? `${minPrice} to ${maxPrice}` : `Up to ${maxPrice}`;
}

/** Describes each filter of `criteria` other than its type and text. */
export function listActiveFilters(criteria: SearchCriteria, currency: string): ActiveFilter[] {
  const { category, conditions, startDate, endDate } = criteria;
  const filters = [
    { label: category && CATEGORY_LABELS[category], removal: { category: undefined } },
    {
      label: startDate && endDate && formatDateRange({ startDate, endDate }),
      removal: { startDate: undefined, endDate: undefined },
    },
    {
      label: formatPriceRange(criteria, currency),
      removal: { minPriceCents: undefined, maxPriceCents: undefined },
    },
    {
      label: conditions?.map((condition) => CONDITION_LABELS[condition]).join(', '),
      removal: { conditions: undefined },
    },
  ];
  return filters.flatMap(({ label, removal }) => (label ? [{ label, removal }] : []));
}

/** Returns the title of a saved search. */
export function formatSearchName({ text, category }: SearchCriteria): string {
  if (text) return text;
  if (category) return CATEGORY_LABELS[category];
  return 'Anything';
}

/** Returns the line below `formatSearchName`: "For sale · Furniture · Up to $50". */
export function formatSearchScope(criteria: SearchCriteria, currency: string): string {
  const filterLabels = listActiveFilters(criteria, currency)
    .map((filter) => filter.label)
    .filter((label) => label !== formatSearchName(criteria));
  return [criteria.type === 'sale' ? 'For sale' : 'For rent', ...filterLabels].join(' · ');
}
