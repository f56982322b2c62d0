import { StyleSheet, Switch, View } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';

interface ToggleProps {
  /** The accessible label. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.touchArea}>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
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
