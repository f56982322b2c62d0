import type { Message } from '@quadside/core/chat';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStoreDispatch } from '../../redux/hooks';
import { entryRemoved } from '../../redux/outboxSlice';
import { useAccount } from '../useAccount';
import { useIsSocketConnected, useServerEvent } from '../useSocket';
import { cacheMessage, cacheReadMark, refreshQueries } from './chatCache';
import {
  getMessagesKey,
  getThreadKey,
  INBOX_KEY,
  ORDER_MEETUPS_KEY,
  THREADS_KEY,
} from './queryKeys';

/** Returns a function that shows a stored message, in place of its outbox entry if it has one. */
export function useReceiveMessage(): (message: Message) => void {
  const queryClient = useQueryClient();
  const dispatch = useStoreDispatch();
  const account = useAccount();
  return (message) => {
    cacheMessage(queryClient, message);
    if (message.senderId === account.id && message.localId) dispatch(entryRemoved(message.localId));
  };
}

/** Keeps the cached threads and messages synchronized with the server. */
export function useChatEvents(): void {
  const queryClient = useQueryClient();
  const account = useAccount();
  const isConnected = useIsSocketConnected();
  const receiveMessage = useReceiveMessage();
  const refreshKeys = (...queryKeys: QueryKey[]) =>
    queryKeys.forEach((queryKey) => void refreshQueries(queryClient, queryKey));

  // Refetches the changes made while the app was disconnected or closed.
  useEffect(() => {
    if (isConnected) void refreshQueries(queryClient, ['chat']);
  }, [isConnected, queryClient]);

  useServerEvent('message.new', (message) => {
    receiveMessage(message);
    refreshKeys(INBOX_KEY);
    // The listing's own screen shows the agreed price.
    if (message.offer?.status === 'accepted') refreshKeys(['listings']);
  });
  useServerEvent('read.mark', (readMark) => {
    cacheReadMark(queryClient, readMark);
    if (readMark.userId === account.id) refreshKeys(INBOX_KEY, ['notifications']);
  });
  useServerEvent('thread.update', ({ threadId }) =>
    refreshKeys(getThreadKey(threadId), getMessagesKey(threadId)),
  );
  useServerEvent('order.update', () => refreshKeys(INBOX_KEY, THREADS_KEY, ORDER_MEETUPS_KEY));
}
