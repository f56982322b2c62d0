import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { useIsOnline } from './useIsOnline';

/** Returns the bottom padding that lets content scroll clear of the tab bar or the home bar. */
export function useBottomPadding(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
}

/** Returns `RefreshControl` props. The spinner shows for a pull, and not for background refetches. */
export function usePullToRefresh(refetch: (() => unknown) | undefined) {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function onRefresh() {
    setIsRefetching(true);
    await refetch?.();
    setIsRefetching(false);
  }

  // An offline refetch stays pending until the device reconnects.
  return { refreshing: isRefetching && isOnline, onRefresh };
}
