import type { ListingCard } from '@quadside/core/listings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { Card, Column, PagedList, Row, Skeleton, SkeletonBlock } from '../ui';
import { ListingTile, TILE_PHOTO_ASPECT_RATIO } from './ListingTile';

interface ListingGridProps {
  query: PagedQuery<ListingCard>;
  emptyState: ReactNode;
  /** Scrolls with the grid, and spans the full screen width. */
  header?: ReactElement;
  /** The grid scrolls to the top when this changes. */
  scrollResetKey?: string;
}

/** An endless two-column list of `ListingTile`s. */
export function ListingGrid(listProps: ListingGridProps) {
  return (
    <PagedList
      {...listProps}
      columnCount={2}
      renderItem={(card) => <ListingTile card={card} />}
      skeleton={
        <Skeleton>
          <SkeletonTileRow />
          <SkeletonTileRow />
        </Skeleton>
      }
    />
  );
}

function SkeletonTileRow() {
  return (
    <Row gap="md">
      <SkeletonTile />
      <SkeletonTile />
    </Row>
  );
}

function SkeletonTile() {
  return (
    <Card style={styles.tile}>
      <View style={styles.photo}>
        <SkeletonBlock height="100%" borderRadius={0} />
      </View>
      <Column gap="sm" style={styles.details}>
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: TILE_PHOTO_ASPECT_RATIO },
  details: { padding: spacing.md },
});
