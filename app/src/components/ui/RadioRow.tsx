import type { ReactNode } from 'react';
import { createStyles, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  trailing?: ReactNode;
}

/** A full-width option of a single choice. */
export function RadioRow({ label, isSelected, onPress, trailing }: RadioRowProps) {
  const styles = useStyles();
  return (
    <Row style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={styles.radio}
      >
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isSelected ? 'brand' : 'muted'}
        />
        <Text variant="label">{label}</Text>
      </Touchable>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  radio: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
}));
