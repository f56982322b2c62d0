import { findTerm, type HousingFilters, listUpcomingTerms } from '@quadside/core/housing';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';

const TERM_ICONS = {
  Fall: 'leaf-outline',
  Winter: 'snow-outline',
  Summer: 'sunny-outline',
} as const;

interface HousingFilterBarProps {
  filters: HousingFilters;
  onChange(filters: HousingFilters): void;
  onOpenFilters(): void;
}

/** The card in the Housing header: the term shortcuts and the filter button. */
export function HousingFilterBar({ filters, onChange, onOpenFilters }: HousingFilterBarProps) {
  const styles = useStyles();
  const today = useCampusFormat().getToday();
  const { startDate, endDate, ...undatedFilters } = filters;
  const selectedTerm = findTerm(today, { startDate, endDate });

  return (
    <Row gap="xs" style={styles.bar}>
      {listUpcomingTerms(today).map(({ name, ...dates }) => {
        const isSelected = name === selectedTerm?.name;
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undatedFilters : { ...filters, ...dates })}
            style={[styles.term, isSelected && styles.selected]}
          >
            <Icon name={TERM_ICONS[name]} size={16} color={isSelected ? 'onFill' : 'brand'} />
            <Text
              variant="smallLabel"
              color={isSelected ? 'onFill' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
      <IconButton variant="tinted" icon="options-outline" label="Filters" onPress={onOpenFilters} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { padding: spacing.xs, borderRadius: radius.control, backgroundColor: colors.card },
  term: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.brandFill },
}));
