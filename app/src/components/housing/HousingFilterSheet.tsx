import { zodResolver } from '@hookform/resolvers/zod';
import {
  HOUSING_KIND_LABELS,
  HOUSING_KINDS,
  type HousingFilters,
  MAX_BEDROOM_FILTER,
} from '@quadside/core/housing';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { Field, PriceRangeFields } from '../form';
import { Button, Chip, Row, Sheet } from '../ui';
import { filterFormSchema, toFilterFormValues } from './filterForm';
import { PeriodFields } from './PeriodFields';

const KIND_OPTIONS = HOUSING_KINDS.map((kind) => ({
  value: kind,
  label: HOUSING_KIND_LABELS[kind],
}));
const BEDROOM_OPTIONS = ['Studio', '1', '2', '3', `${MAX_BEDROOM_FILTER}+`].map((label, value) => ({
  value,
  label,
}));

interface OptionalChoiceProps {
  name: 'kind' | 'bedrooms';
  label: string;
  options: { value: string | number; label: string }[];
}

/** Pressing the selected chip clears the choice. */
function OptionalChoice({ name, label, options }: OptionalChoiceProps) {
  const { value, onChange } = useController({ name }).field;
  return (
    <Field label={label}>
      <Row wrap gap="sm">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface HousingFilterSheetProps {
  filters: HousingFilters;
  onApply(filters: HousingFilters): void;
  onClose(): void;
}

/** The sheet is open while it is mounted. */
export function HousingFilterSheet({ filters, onApply, onClose }: HousingFilterSheetProps) {
  const form = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFilterFormValues(filters),
  });

  function applyFilters(newFilters: HousingFilters) {
    onApply(newFilters);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Filters"
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button variant="tinted" label="Clear" onPress={() => applyFilters({})} />
          <Button grow label="Show places" onPress={form.handleSubmit(applyFilters)} />
        </Row>
      }
    >
      <FormProvider {...form}>
        <OptionalChoice name="kind" label="Kind" options={KIND_OPTIONS} />
        <PriceRangeFields
          control={form.control}
          min={{ name: 'minRentCents', label: 'Lowest rent' }}
          max={{ name: 'maxRentCents', label: 'Highest rent' }}
        />
        <OptionalChoice name="bedrooms" label="Bedrooms" options={BEDROOM_OPTIONS} />
        <PeriodFields isFilter />
      </FormProvider>
    </Sheet>
  );
}
