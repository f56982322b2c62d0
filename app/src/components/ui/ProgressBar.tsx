import { View } from 'react-native';
import { type ColorName, createStyles, radius, useTheme } from '../../theme';

/** A decorative bar filled to `fraction`, from 0 to 1. Adjacent text states the value. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const width = `${Math.min(fraction, 1) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.mutedTint },
  fill: { height: 8, borderRadius: radius.round },
}));
