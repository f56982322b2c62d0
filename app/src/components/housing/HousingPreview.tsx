import type { Housing } from '@quadside/core/housing';
import { StyleSheet, View } from 'react-native';
import { useHousing } from '../../hooks/housing/useHousing';
import { useAccount } from '../../hooks/useAccount';
import { useBottomPadding } from '../../hooks/useScrollBehavior';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { SafetyButton } from '../safety/SafetyButton';
import { Button, IconButton, QueryView, Row, SkeletonRows } from '../ui';
import { SheetSurface } from './HousingSheet';
import { HousingSummary } from './HousingSummary';

function PreviewContent({ housing, onClose }: { housing: Housing; onClose(): void }) {
  const navigation = useAppNavigation();
  const isOwner = useAccount().id === housing.owner.id;
  return (
    <>
      <HousingSummary card={housing} />
      <Row gap="sm">
        <Button
          grow
          isCompact
          label="View details"
          onPress={() => navigation.navigate('HousingDetail', { housingId: housing.id })}
        />
        {!isOwner && (
          <SafetyButton
            icon="flag-outline"
            target={{ type: 'housing', id: housing.id }}
            member={housing.owner}
            onBlocked={onClose}
          />
        )}
        <IconButton icon="close" label="Close preview" onPress={onClose} />
      </Row>
    </>
  );
}

interface HousingPreviewProps {
  housingId: string;
  minHeight: number;
  onClose(): void;
}

/** The selected pin's place, shown over the sheet. */
export function HousingPreview({ housingId, minHeight, onClose }: HousingPreviewProps) {
  const query = useHousing(housingId);
  const paddingBottom = useBottomPadding();
  return (
    <View aria-live="polite" style={[styles.panel, { minHeight, paddingBottom }]}>
      <SheetSurface style={StyleSheet.absoluteFill} />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(housing) => <PreviewContent housing={housing} onClose={onClose} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
