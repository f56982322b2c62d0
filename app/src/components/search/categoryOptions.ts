import { CATEGORIES, type Category, CATEGORY_LABELS } from '@quadside/core/listings';

export const CATEGORY_OPTIONS = ['all', ...CATEGORIES] as const;
export const CATEGORY_OPTION_LABELS = { all: 'All', ...CATEGORY_LABELS };

export function toCategoryFilter(option: (typeof CATEGORY_OPTIONS)[number]): Category | undefined {
  return option === 'all' ? undefined : option;
}
