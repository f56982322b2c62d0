import { View } from 'react-native';
import { createStyles, fonts, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Text } from '../ui';

export function RentPin({ rent, isSelected }: { rent: string; isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.touchArea}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        <Text variant="smallLabel" color="onFill" allowFontScaling={false} style={styles.text}>
          {rent}
        </Text>
      </View>
    </View>
  );
}

export function ClusterPin({ pinCount }: { pinCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.touchArea}>
      <View style={styles.cluster}>
        <Text variant="smallLabel" color="brand" allowFontScaling={false} style={styles.text}>
          {pinCount}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const shape = {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    // A native marker clips whatever is drawn outside its view, so the shadow is small.
    boxShadow: `0 1px 4px ${colors.shadowStrong}`,
  } as const;
  return {
    touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xs },
    pin: {
      ...shape,
      height: 28,
      borderWidth: 1.5,
      borderColor: colors.onFill,
      backgroundColor: colors.brandFill,
    },
    selected: { height: 34, paddingHorizontal: spacing.md, backgroundColor: colors.accentFill },
    cluster: {
      ...shape,
      minWidth: 36,
      height: 36,
      borderWidth: 3,
      borderColor: colors.brand,
      backgroundColor: colors.card,
    },
    text: { fontFamily: fonts.bold },
  };
});
