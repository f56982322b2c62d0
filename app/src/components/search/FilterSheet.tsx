import { zodResolver } from '@hookform/resolvers/zod';
import { type Condition, CONDITION_LABELS, CONDITIONS } from '@quadside/core/listings';
import { SORT_ORDER_LABELS, SORT_ORDERS } from '@quadside/core/search';
import { Controller, useForm } from 'react-hook-form';
import type { FeedSearch } from '../../hooks/search/useFeedSearch';
import { Field, FormChoiceField, PriceRangeFields } from '../form';
import { Button, Chip, Row, Sheet } from '../ui';
import { CATEGORY_OPTION_LABELS, CATEGORY_OPTIONS } from './categoryOptions';
import { filterFormSchema, toFilterFormValues } from './filterForm';

interface FilterSheetProps {
  isOpen: boolean;
  search: FeedSearch;
  onClose(): void;
}

export function FilterSheet({ isOpen, search, onClose }: FilterSheetProps) {
  const { type } = search.criteria;
  const appliedValues = toFilterFormValues(search.criteria, search.sort);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filterFormSchema),
    values: appliedValues,
  });
  const priceNoun = type === 'rental' ? 'per day' : 'price';

  const applyFilters = handleSubmit(
    ({ sort, category, conditions, minPriceCents, maxPriceCents }) => {
      search.setSort(sort);
      search.updateFilters({ category, conditions, minPriceCents, maxPriceCents });
      onClose();
    },
  );

  function cancelChanges() {
    reset(appliedValues);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Filter and sort"
      onClose={cancelChanges}
      footer={
        <Row gap="sm">
          <Button
            variant="tinted"
            label="Reset"
            onPress={() => reset(toFilterFormValues({ type }, 'relevance'))}
          />
          <Button grow label="Show results" onPress={applyFilters} />
        </Row>
      }
    >
      <PriceRangeFields
        control={control}
        min={{ name: 'minPriceCents', label: `Min ${priceNoun}` }}
        max={{ name: 'maxPriceCents', label: `Max ${priceNoun}` }}
      />
      <Controller
        control={control}
        name="conditions"
        render={({ field }) => <ConditionsField value={field.value} onChange={field.onChange} />}
      />
      <FormChoiceField
        control={control}
        name="sort"
        label="Sort by"
        options={SORT_ORDERS}
        labels={SORT_ORDER_LABELS}
      />
      <FormChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        labels={CATEGORY_OPTION_LABELS}
      />
    </Sheet>
  );
}

interface ConditionsFieldProps {
  value: Condition[];
  onChange(value: Condition[]): void;
}

function ConditionsField({ value, onChange }: ConditionsFieldProps) {
  // The order is fixed, so the same choice is always the same saved search.
  function toggleCondition(toggled: Condition) {
    onChange(
      CONDITIONS.filter((condition) =>
        condition === toggled ? !value.includes(condition) : value.includes(condition),
      ),
    );
  }

  return (
    <Field label="Condition">
      <Row wrap gap="sm">
        {CONDITIONS.map((condition) => (
          <Chip
            key={condition}
            role="checkbox"
            label={CONDITION_LABELS[condition]}
            isSelected={value.includes(condition)}
            onPress={() => toggleCondition(condition)}
          />
        ))}
      </Row>
    </Field>
  );
}
