import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'accent' | 'danger' | 'secondary' | 'tinted' | 'plain' | 'plainDanger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onFill', fill: 'brandFill' },
  accent: { content: 'onFill', fill: 'accentFill' },
  danger: { content: 'onFill', fill: 'dangerFill' },
  secondary: { content: 'brand', border: 'brand' },
  tinted: { content: 'brand', fill: 'brandTint' },
  plain: { content: 'brand' },
  plainDanger: { content: 'danger' },
};

export interface ButtonProps {
  label: string;
  /** If it returns a promise, further presses are ignored until that promise settles. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  grow,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const isHandlingPress = useRef(false);
  const { content, fill, border } = VARIANT_COLORS[variant];

  async function handlePress() {
    // A second tap can arrive before `isLoading` has rendered.
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        isCompact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={18} color={content} />
      )}
      <Text
        variant="label"
        color={content}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={!isCompact && styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: 14 },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  label: { fontSize: 16 },
});
