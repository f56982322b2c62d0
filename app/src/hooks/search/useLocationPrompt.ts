import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { locationPermissionQueryOptions } from './useDistanceBand';

const DISMISSAL_STORAGE_KEY = 'locationPromptDismissed';

const dismissalQueryOptions = queryOptions({
  queryKey: ['device', DISMISSAL_STORAGE_KEY],
  queryFn: async () => (await AsyncStorage.getItem(DISMISSAL_STORAGE_KEY)) !== null,
  networkMode: 'always',
});

/** The system's permission dialog appears only after the member accepts the app's own offer. */
export function useLocationPrompt() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery(locationPermissionQueryOptions);
  const { data: isDismissed } = useQuery(dismissalQueryOptions);

  async function requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    queryClient.setQueryData(locationPermissionQueryOptions.queryKey, status);
  }

  async function dismissPrompt() {
    queryClient.setQueryData(dismissalQueryOptions.queryKey, true);
    await AsyncStorage.setItem(DISMISSAL_STORAGE_KEY, 'true');
  }

  const isVisible = permission === Location.PermissionStatus.UNDETERMINED && isDismissed === false;
  return { isVisible, requestPermission, dismissPrompt };
}
