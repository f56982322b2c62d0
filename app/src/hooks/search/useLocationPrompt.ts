import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { getStorageEntry } from '../../services/deviceStorage';
import { locationPermissionQueryOptions } from './useDistanceBand';

const dismissalEntry = getStorageEntry<boolean>('locationPromptDismissed');

const dismissalQueryOptions = queryOptions({
  queryKey: ['device', 'locationPromptDismissed'],
  queryFn: async () => (await dismissalEntry.read()) ?? false,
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
    await dismissalEntry.write(true);
  }

  const isVisible = permission === Location.PermissionStatus.UNDETERMINED && isDismissed === false;
  return { isVisible, requestPermission, dismissPrompt };
}
