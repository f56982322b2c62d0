import { type ColorName, createStyles, MIN_TOUCH_SIZE } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'outlined' | 'tinted' | 'filled' | 'onFill' | 'plain';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  outlined: 'text',
  tinted: 'brand',
  filled: 'onFill',
  onFill: 'onFill',
  plain: 'muted',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible label. */
  label: string;
  onPress(): void;
  /** Use `onFill` inside the violet header. */
  variant?: IconButtonVariant;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tinted: { backgroundColor: colors.brandTint },
  filled: { backgroundColor: colors.brandFill },
  onFill: { backgroundColor: colors.onFillTint },
  plain: {},
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
