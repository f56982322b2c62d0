import type { ListingType } from '@quadside/core/listings';
import type { SearchCriteria } from '@quadside/core/search';
import { useEffect, useState } from 'react';
import { readSearchHistory, writeSearchHistory } from '../../services/searchHistory';

const MAX_ENTRY_COUNT = 5;

/** The recent text searches of one feed tab, newest first. They are stored only on this device. */
export function useSearchHistory(type: ListingType) {
  const [entries, setEntries] = useState<SearchCriteria[]>([]);

  useEffect(() => {
    void readSearchHistory(type).then(setEntries);
  }, [type]);

  function storeEntries(nextEntries: SearchCriteria[]) {
    setEntries(nextEntries);
    void writeSearchHistory(type, nextEntries);
  }

  function listOtherEntries({ text }: SearchCriteria) {
    return entries.filter((entry) => entry.text?.toLowerCase() !== text?.toLowerCase());
  }

  /** Dates are omitted, because they expire. */
  function addEntry({ startDate, endDate, ...entry }: SearchCriteria) {
    if (entry.text) storeEntries([entry, ...listOtherEntries(entry)].slice(0, MAX_ENTRY_COUNT));
  }

  return {
    entries,
    addEntry,
    removeEntry: (entry: SearchCriteria) => storeEntries(listOtherEntries(entry)),
    clearEntries: () => storeEntries([]),
  };
}

export type SearchHistory = ReturnType<typeof useSearchHistory>;
