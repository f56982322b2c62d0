import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When defined, the chip is a toggle. Otherwise it is a button. */
  isSelected?: boolean;
  /** The role of a toggle: `radio` for a single choice, `checkbox` for several. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, role = 'radio', icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="smallLabel" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** An active filter. Pressing it removes the filter. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove(): void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Remove ${label}`}
      onPress={() => onRemove()}
      style={[styles.chip, styles.removable]}
    >
      <Text variant="smallLabel" color="brand">
        {label}
      </Text>
      <Icon name="close" size={16} color="brand" />
    </Touchable>
  );
}

/** A full-width row of chips that scrolls horizontally. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipsProps<Option> {
  options: readonly Option[];
  getLabel(option: Option): string;
  value: Option;
  onChange(option: Option): void;
}

/** A `ChipRow` that selects one of `options`. */
export function FilterChips<Option>({
  options,
  getLabel,
  value,
  onChange,
}: FilterChipsProps<Option>) {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={getLabel(option)}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  removable: {
    paddingRight: spacing.md,
    borderColor: colors.brandTint,
    backgroundColor: colors.brandTint,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
