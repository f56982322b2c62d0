import type { Coordinates } from '@quadside/core/common';
import { View } from 'react-native';
import type { MapMarker } from '../../services/mapView';
import { createStyles, radius } from '../../theme';
import { Column } from '../ui';

function PointPin() {
  const styles = useStyles();
  return (
    <Column align="center">
      <Column align="center" justify="center" style={styles.head}>
        <View style={styles.dot} />
      </Column>
      <View style={styles.stem} />
    </Column>
  );
}

/** Returns the marker of a single chosen point. */
export function buildPointMarker(point: Coordinates): MapMarker {
  return { key: 'point', point, label: 'Pin', anchor: 'bottom', content: <PointPin /> };
}

const useStyles = createStyles(({ colors }) => ({
  head: {
    width: 30,
    height: 30,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.onFill },
  stem: { width: 3, height: 10, borderRadius: 2, backgroundColor: colors.accentFill },
}));
