import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationsApi } from '../../services/api/notificationsApi';
import { usePagedQuery } from '../usePagedQuery';

const LIST_KEY = ['notifications', 'list'] as const;
const UNREAD_COUNT_KEY = ['notifications', 'unreadCount'] as const;

export function useActivity() {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => notificationsApi.listNotifications({ query: { cursor } }),
  });
}

export function useUnreadNotificationCount(): number {
  const query = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: () => notificationsApi.countUnread(),
  });
  return query.data?.unreadCount ?? 0;
}

export function useMarkActivityRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (until: string) => notificationsApi.markRead({ body: { until } }),
    async onSuccess() {
      // The open list keeps its unread markers, so the user can see which entries are new.
      await queryClient.invalidateQueries({ queryKey: LIST_KEY, refetchType: 'none' });
      await queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY });
    },
  });
}
