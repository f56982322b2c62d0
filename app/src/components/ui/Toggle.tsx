import { startTransition, useOptimistic } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';

interface ToggleProps {
  /** The accessible label. */
  label: string;
  value: boolean;
  /** If it returns a promise, the switch shows the new value until that promise resolves. */
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  // A native switch springs back unless its `value` changes in the render that follows the tap.
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  function handleValueChange(nextValue: boolean) {
    startTransition(async () => {
      setDisplayedValue(nextValue);
      await onChange(nextValue);
    });
  }

  return (
    <View style={styles.touchArea}>
      <Switch
        aria-label={label}
        value={displayedValue}
        onValueChange={handleValueChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.brandFill }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.onFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
