import { SORT_ORDER_LABELS } from '@quadside/core/search';
import type { FeedSearch } from '../../hooks/search/useFeedSearch';
import { Chip, ChipRow, RemovableChip, Row } from '../ui';
import { CATEGORY_OPTION_LABELS, CATEGORY_OPTIONS, toCategoryFilter } from './categoryOptions';
import { RentalDatesChip } from './RentalDatesChip';
import { SaveSearchChip } from './SaveSearchChip';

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
            isSelected={toCategoryFilter(option) === criteria.category}
            onPress={() => updateFilters({ category: toCategoryFilter(option) })}
          />
        ))}
      </Row>
    </ChipRow>
  );
}

interface AppliedSearchChipsProps {
  search: FeedSearch;
  correctedText: string | null | undefined;
}

/** The removable filters and the Save search chip. Renders nothing for the plain feed. */
export function AppliedSearchChips({ search, correctedText }: AppliedSearchChipsProps) {
  const { criteria, activeFilters, isNarrowed, sort } = search;
  if (!isNarrowed && sort === 'relevance') return null;
  return (
    <ChipRow>
      {isNarrowed && (
        <SaveSearchChip criteria={{ ...criteria, text: correctedText ?? criteria.text }} />
      )}
      {activeFilters.map(({ label, removal }) => (
        <RemovableChip key={label} label={label} onRemove={() => search.updateFilters(removal)} />
      ))}
      {sort !== 'relevance' && (
        <RemovableChip
          label={SORT_ORDER_LABELS[sort]}
          onRemove={() => search.setSort('relevance')}
        />
      )}
    </ChipRow>
  );
}
