import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { HousingCard } from '@quadside/core/housing';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import {
  Button,
  Divider,
  Icon,
  QueryFallback,
  Row,
  Text,
  Touchable,
  useBottomPadding,
} from '../ui';
import { HousingSummary } from './HousingSummary';

/** The surface of the sheet, and of the preview that covers it. */
export function SheetSurface({ style }: Pick<BottomSheetBackgroundProps, 'style'>) {
  return <View style={[style, useStyles().surface]} />;
}

function SheetHeader({ title, isExpanded }: { title: string; isExpanded: boolean }) {
  const styles = useStyles();
  const { expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={styles.header}
    >
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Row gap="xs">
        <Icon name={isExpanded ? 'map-outline' : 'list'} size={18} color="brand" />
        <Text variant="smallLabel" color="brand" maxFontSizeMultiplier={1.3}>
          {isExpanded ? 'Map' : 'List'}
        </Text>
      </Row>
    </Touchable>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

interface HousingSheetProps {
  title: string;
  query: PagedQuery<HousingCard>;
  emptyState: ReactElement;
  restingHeight: number;
  ref: Ref<BottomSheet>;
}

/** The draggable list of the places in the visible map area. */
export function HousingSheet({ title, query, emptyState, restingHeight, ref }: HousingSheetProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  // Offline, the previous area's places would otherwise stay listed under the new area's title.
  const cards = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <BottomSheet
      ref={ref}
      // An accessible container would hide its rows from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      topInset={spacing.sm}
      handleComponent={SheetHandle}
      backgroundComponent={SheetSurface}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <SheetHeader title={title} isExpanded={isExpanded} />
      <BottomSheetFlatList<HousingCard>
        data={cards}
        renderItem={({ item }: { item: HousingCard }) => (
          <View style={styles.row}>
            <HousingSummary card={item} />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={cards ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <Button variant="plain" label="Load more" onPress={loadNextPage} />
          ) : null
        }
        onEndReached={loadNextPage}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  surface: {
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  row: { paddingVertical: spacing.md },
}));
