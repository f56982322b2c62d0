import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, radius } from '../../theme';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. The parent control includes the count in its accessible label. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="badge" color="onFill" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
}));
