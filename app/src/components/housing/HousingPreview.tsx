import type { Housing } from '@quadside/core/housing';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHousing } from '../../hooks/housing/useHousing';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { SafetyMenu } from '../safety/SafetyMenu';
import { Button, IconButton, QueryView, Row, SkeletonRows, useBottomPadding } from '../ui';
import { SheetSurface } from './HousingSheet';
import { HousingSummary } from './HousingSummary';

function PreviewContent({ housing, onClose }: { housing: Housing; onClose(): void }) {
  const navigation = useAppNavigation();
  const isOwner = useAccount().id === housing.owner.id;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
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
          <IconButton
            icon="flag-outline"
            label="Report or block"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        <IconButton icon="close" label="Close preview" onPress={onClose} />
      </Row>
      <SafetyMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        target={{ type: 'housing', id: housing.id }}
        member={housing.owner}
        onBlocked={onClose}
      />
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
