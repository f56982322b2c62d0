import type { NotificationChannels, OptionalNotificationKind } from '@quadside/core/notifications';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationsApi } from '../../services/api/notificationsApi';
import { useAppServices } from '../../services/appServices';

const settingsQueryOptions = queryOptions({
  queryKey: ['account', 'notificationSettings'],
  queryFn: () => notificationsApi.getSettings(),
});

interface ChannelChange {
  kind: OptionalNotificationKind;
  channels: NotificationChannels;
}

export function useNotificationSettings() {
  return useQuery(settingsQueryOptions);
}

/** Updates the cached settings optimistically, and restores them if the request fails. */
export function useUpdateNotificationChannels() {
  const queryClient = useQueryClient();
  const { queryKey } = settingsQueryOptions;
  return useMutation({
    scope: { id: 'notificationChannels' },
    mutationFn: ({ kind, channels }: ChannelChange) =>
      notificationsApi.updateSettings({ params: { kind }, body: channels }),
    onMutate({ kind, channels }) {
      const previousSettings = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(
        queryKey,
        previousSettings && { ...previousSettings, [kind]: channels },
      );
      return previousSettings;
    },
    onError: (_error, _change, previousSettings) =>
      queryClient.setQueryData(queryKey, previousSettings),
  });
}

/** Registers with the `Notifier`. Undefined while pending, and when the app has no `Notifier`. */
export function useHasNotificationPermission(): boolean | undefined {
  const { notifier } = useAppServices();
  const query = useQuery({
    queryKey: ['device', 'notificationPermission'],
    queryFn: () => notifier?.register(),
    enabled: notifier !== undefined,
    networkMode: 'always',
  });
  return query.data;
}
