import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { formatCount } from '@quadside/core/common';
import type { HousingCard, HousingPin } from '@quadside/core/housing';
import { type ReactElement, type Ref, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useBottomPadding } from '../../hooks/useScrollBehavior';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Button, Divider, Icon, ListRow, QueryFallback, Row, Text, Touchable } from '../ui';
import { HousingSummary } from './HousingSummary';

/** The surface of the sheet, and of the preview that covers it. */
export function SheetSurface({ style }: Pick<BottomSheetBackgroundProps, 'style'>) {
  return <View style={[style, useStyles().surface]} />;
}

function SheetHeader({ title, isExpanded }: { title: string; isExpanded: boolean }) {
  const styles = useStyles();
  const { expand, collapse } = useBottomSheet();
  useHardwareBack(isExpanded, collapse);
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

function OfflineRow() {
  return (
    <ListRow
      icon="cloud-offline-outline"
      tone="warning"
      title="Reconnect to list every place here"
    />
  );
}

function formatTitle(pins: HousingPin[] | undefined): string {
  if (!pins) return 'Places in this area';
  return `${pins.length === 0 ? 'No places' : formatCount(pins.length, 'place')} in this area`;
}

interface HousingSheetProps {
  /** The pins in the visible map area. */
  pins: HousingPin[] | undefined;
  query: PagedQuery<HousingCard>;
  emptyState: ReactElement;
  collapsedHeight: number;
  ref: Ref<BottomSheet>;
}

/** The draggable list of the places in the visible map area. */
export function HousingSheet({ pins, query, emptyState, collapsedHeight, ref }: HousingSheetProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  // Offline, a new area cannot load, so the previous area's places that are in view are listed.
  const isPartial = query.isPaused && (query.isPlaceholderData || !query.data);
  const cards = isPartial
    ? query.data?.filter((card) => pins?.some((pin) => pin.id === card.id))
    : query.data;
  const fallback = cards ? emptyState : <QueryFallback query={query} />;

  // Placeholder data means that the area or the filters have just changed.
  useEffect(() => {
    if (query.isPlaceholderData) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.isPlaceholderData]);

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
      <SheetHeader title={formatTitle(pins)} isExpanded={isExpanded} />
      <BottomSheetFlatList<HousingCard>
        ref={listRef}
        data={cards}
        renderItem={({ item }: { item: HousingCard }) => (
          <View style={styles.row}>
            <HousingSummary card={item} />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={isPartial ? OfflineRow : null}
        ListEmptyComponent={isPartial ? null : fallback}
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
    boxShadow: `0 0 0 1px ${colors.line}, ${shadows.floating}`,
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
