import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useBottomPadding, usePullToRefresh } from '../../hooks/useScrollBehavior';
import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { QueryFallback } from './QueryView';

// Each cell carries half of the gap between cells.
const CELL_PADDING = spacing.md / 2;
const LIST_PADDING = spacing.lg - CELL_PADDING;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** Shown when the list has loaded and has no items. */
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and spans the full screen width. */
  header?: ReactElement;
  columnCount?: number;
  /** The list scrolls to the top when this value changes, as it must for a new search. */
  scrollResetKey?: string;
}

/** A virtualized, endless list with pull to refresh and its loading, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
  columnCount,
  scrollResetKey,
}: PagedListProps<Item>) {
  const { refetch } = query;
  const { colors } = useTheme();
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(refetch);

  // Pressing the active tab again scrolls to the top and refreshes.
  useScrollToTop(listRef);
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) void refetch();
      }),
    [navigation, refetch],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      numColumns={columnCount}
      // New items arrive at the top, and must be visible when the list is scrolled to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: LIST_PADDING,
        paddingTop: LIST_PADDING,
        paddingBottom,
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={styles.cell}>
          {query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.cell} />
          )}
          {query.isFetchNextPageError && (
            <Button variant="plain" label="Couldn't load more. Try again" onPress={loadNextPage} />
          )}
        </>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  header: { marginHorizontal: -LIST_PADDING, paddingVertical: CELL_PADDING },
});
