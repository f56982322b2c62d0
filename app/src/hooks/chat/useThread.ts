import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { chatApi } from '../../services/api/chatApi';
import { usePagedQuery } from '../usePagedQuery';
import { getMessagesKey, getThreadKey } from './queryKeys';

const SUBJECT_POLL_INTERVAL_MS = 20_000;

export function useThread(threadId: string) {
  return useQuery({
    queryKey: getThreadKey(threadId),
    queryFn: () => chatApi.getThread({ params: { id: threadId } }),
    subscribed: useIsFocused(),
    // No event reports that the post was edited or sold to someone else, or that an offer expired.
    refetchInterval: SUBJECT_POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

/** `data` holds the loaded messages, newest first. */
export function useMessages(threadId: string) {
  return usePagedQuery({
    queryKey: getMessagesKey(threadId),
    fetchPage: (cursor) => chatApi.listMessages({ params: { id: threadId }, query: { cursor } }),
  });
}
