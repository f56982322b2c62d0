import type { Category } from '@quadside/core/listings';
import { SORT_ORDER_LABELS } from '@quadside/core/search';
import type { FeedSearch } from '../../hooks/search/useFeedSearch';
import { Chip, ChipRow, type IconName, RemovableChip, Row } from '../ui';
import { CATEGORY_OPTION_LABELS, CATEGORY_OPTIONS, toCategoryFilter } from './categoryOptions';
import { RentalDatesChip } from './RentalDatesChip';

const CATEGORY_ICONS: Record<Category, IconName> = {
  textbooks: 'book-outline',
  furniture: 'bed-outline',
  electronics: 'laptop-outline',
  kitchen: 'restaurant-outline',
  clothing: 'shirt-outline',
  bikes: 'bicycle-outline',
  sports: 'basketball-outline',
  music: 'musical-notes-outline',
  games: 'game-controller-outline',
  tools: 'hammer-outline',
  supplies: 'pencil-outline',
  other: 'cube-outline',
};

export function CategoryChips({ search: { criteria, updateFilters } }: { search: FeedSearch }) {
  return (
    <ChipRow>
      {criteria.type === 'rental' && (
        <RentalDatesChip criteria={criteria} onChange={updateFilters} />
      )}
      <Row role="radiogroup" aria-label="Categories" gap="sm">
        {CATEGORY_OPTIONS.map((option) => (
          <Chip
            key={option}
            label={CATEGORY_OPTION_LABELS[option]}
            icon={option === 'all' ? undefined : CATEGORY_ICONS[option]}
            isSelected={toCategoryFilter(option) === criteria.category}
            onPress={() => updateFilters({ category: toCategoryFilter(option) })}
          />
        ))}
      </Row>
    </ChipRow>
  );
}

/** The removable filters and sort order. `CategoryChips` already shows the category. */
export function AppliedFilterChips({ search }: { search: FeedSearch }) {
  const { sort, setSort, updateFilters } = search;
  const filters = search.activeFilters.filter(({ removal }) => !('category' in removal));
  if (filters.length === 0 && sort === 'relevance') return null;
  return (
    <ChipRow>
      {filters.map(({ label, removal }) => (
        <RemovableChip key={label} label={label} onRemove={() => updateFilters(removal)} />
      ))}
      {sort !== 'relevance' && (
        <RemovableChip label={SORT_ORDER_LABELS[sort]} onRemove={() => setSort('relevance')} />
      )}
    </ChipRow>
  );
}
