import {
  findTerm,
  formatPeriod,
  HOUSING_KIND_LABELS,
  type HousingFilters,
} from '@quadside/core/housing';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { createStyles, radius } from '../../theme';
import { ChipRow, RemovableChip } from '../ui';
import { formatBedroomFilter } from './filterForm';

function FloatingChip(props: ComponentProps<typeof RemovableChip>) {
  return (
    <View style={useStyles().outline}>
      <RemovableChip {...props} />
    </View>
  );
}

interface HousingFilterChipsProps {
  filters: HousingFilters;
  onChange(filters: HousingFilters): void;
}

/** The active filters, except a term, which the header shows. */
export function HousingFilterChips({ filters, onChange }: HousingFilterChipsProps) {
  const { formatPrice, getToday } = useCampusFormat();
  const { startDate, endDate, ...undatedFilters } = filters;
  const { kind, minRentCents, maxRentCents, bedrooms } = filters;
  const selectedTerm = findTerm(getToday(), filters);

  function renderFilter(name: keyof HousingFilters, label: string) {
    return (
      <FloatingChip label={label} onRemove={() => onChange({ ...filters, [name]: undefined })} />
    );
  }

  return (
    <ChipRow>
      {kind !== undefined && renderFilter('kind', HOUSING_KIND_LABELS[kind])}
      {minRentCents !== undefined &&
        renderFilter('minRentCents', `From ${formatPrice(minRentCents)}`)}
      {maxRentCents !== undefined &&
        renderFilter('maxRentCents', `Up to ${formatPrice(maxRentCents)}`)}
      {bedrooms !== undefined && renderFilter('bedrooms', formatBedroomFilter(bedrooms))}
      {(startDate ?? endDate) !== undefined && !selectedTerm && (
        <FloatingChip label={formatPeriod(filters)} onRemove={() => onChange(undatedFilters)} />
      )}
    </ChipRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: { borderWidth: 1.5, borderColor: colors.brand, borderRadius: radius.round },
}));
