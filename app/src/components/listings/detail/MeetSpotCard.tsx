import type { MeetSpot } from '@quadside/core/campuses';
import { StyleSheet } from 'react-native';
import { useDistanceBand } from '../../../hooks/search/useDistanceBand';
import { spacing } from '../../../theme';
import { MapPreview } from '../../map';
import { Card, ListRow } from '../../ui';

export function MeetSpotCard({ spot }: { spot: MeetSpot }) {
  const getBand = useDistanceBand();
  const band = getBand(spot);
  return (
    <Card style={styles.card}>
      <ListRow
        icon="location-outline"
        title={spot.label}
        subtitle={band ? `Meet-up area · ${band.label}` : 'Meet-up area'}
      />
      <MapPreview point={spot} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
