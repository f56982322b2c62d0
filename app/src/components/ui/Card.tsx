import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { Touchable } from './Touchable';

interface SurfaceProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface CardProps extends SurfaceProps {
  onPress?(): void;
  accessibilityLabel?: string;
}

export function Card({ children, style, onPress, accessibilityLabel }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of `ListRow`s, separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().rowGroup}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** The violet gradient surface. Its content uses the `onFill` colours. */
export function BrandSurface({ children, style }: SurfaceProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  rowGroup: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.line },
}));
