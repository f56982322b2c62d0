import { listActiveFilters } from '@quadside/core/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { FeedSearch } from '../../hooks/search/useFeedSearch';
import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../ui';
import { FilterSheet } from './FilterSheet';

/** Opens the filter sheet. Its badge counts the filters that the sheet sets. */
export function FilterButton({ search }: { search: FeedSearch }) {
  const { currency } = useAccount().campus;
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate, ...sheetCriteria } = search.criteria;
  const filterCount = listActiveFilters(sheetCriteria, currency).length;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        variant="tinted"
        icon="options-outline"
        label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
        badgeCount={filterCount}
        onPress={openSheet}
      />
      <FilterSheet isOpen={isOpen} search={search} onClose={() => setIsOpen(false)} />
    </>
  );
}
