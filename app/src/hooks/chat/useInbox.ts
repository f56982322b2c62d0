import type { InboxFilter } from '@quadside/core/chat';
import { useQuery } from '@tanstack/react-query';
import { chatApi } from '../../services/api/chatApi';
import { usePagedQuery } from '../usePagedQuery';
import { INBOX_KEY } from './queryKeys';

export function useInbox(filter: InboxFilter, search: string) {
  return usePagedQuery({
    queryKey: [...INBOX_KEY, 'list', filter, search],
    fetchPage: (cursor, signal) =>
      chatApi.listThreads({ query: { cursor, filter, search }, signal }),
    keepPreviousItems: search !== '',
  });
}

export function useUnreadThreadCount(): number {
  const query = useQuery({
    queryKey: [...INBOX_KEY, 'unreadCount'],
    queryFn: () => chatApi.countUnreadThreads(),
  });
  return query.data?.unreadCount ?? 0;
}
