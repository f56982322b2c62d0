import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../../theme';

interface MapFrameProps {
  height: number;
  /** Lets touches reach the scroll view or the button around the map. */
  ignoresTouches?: boolean;
  children: ReactNode;
}

/** The rounded box of a map inside a card or a form. */
export function MapFrame({ height, ignoresTouches, children }: MapFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }, ignoresTouches && styles.passThrough]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
  passThrough: { pointerEvents: 'none' },
}));
