import type { ListingType } from '@quadside/core/listings';
import { listActiveFilters, type SearchCriteria, type SortOrder } from '@quadside/core/search';
import { useState } from 'react';
import { useAccount } from '../useAccount';
import { useDebouncedValue } from '../useDebouncedValue';

/** Holds what the member has typed and chosen on one feed tab. */
export function useFeedSearch(type: ListingType) {
  const [inputText, setInputText] = useState('');
  const [filters, setFilters] = useState<SearchCriteria>({ type });
  const [sort, setSort] = useState<SortOrder>('relevance');
  const debouncedText = useDebouncedValue(inputText.replace(/\s+/g, ' ').trim());
  // Clearing the field applies at once, without the debounce delay.
  const text = inputText && debouncedText ? debouncedText : undefined;
  const criteria: SearchCriteria = { ...filters, text };
  const activeFilters = listActiveFilters(criteria, useAccount().campus.currency);
  const isFiltered = text !== undefined || activeFilters.length > 0;

  function updateFilters(changes: Partial<SearchCriteria>) {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function replaceCriteria(nextCriteria: SearchCriteria) {
    setInputText(nextCriteria.text ?? '');
    setFilters(nextCriteria);
  }

  return {
    inputText,
    criteria,
    activeFilters,
    isFiltered,
    sort,
    setInputText,
    setSort,
    updateFilters,
    replaceCriteria,
  };
}

export type FeedSearch = ReturnType<typeof useFeedSearch>;
