import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="smallLabel"
            color={option === value ? 'onFill' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {labels[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: 2, borderRadius: radius.control, backgroundColor: colors.mutedTint },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 14,
  },
  selected: { backgroundColor: colors.brandFill },
}));
