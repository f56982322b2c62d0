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

/** Keeps the cached threads and messages in step with the server. */
export function useChatEvents(): void {
  const queryClient = useQueryClient();
  const account = useAccount();
  const isConnected = useIsSocketConnected();
  const receiveMessage = useReceiveMessage();
  const refresh = (...queryKeys: QueryKey[]) =>
    queryKeys.forEach((queryKey) => void refreshQueries(queryClient, queryKey));

  // Catches up on what happened while the app was disconnected or closed.
  useEffect(() => {
    if (isConnected) void refreshQueries(queryClient, ['chat']);
  }, [isConnected, queryClient]);

  useServerEvent('message.new', (message) => {
    receiveMessage(message);
    refresh(INBOX_KEY);
    // The listing's own screen shows the agreed price.
    if (message.offer?.status === 'accepted') refresh(['listings']);
  });
  useServerEvent('read.mark', (readMark) => {
    cacheReadMark(queryClient, readMark);
    if (readMark.userId === account.id) refresh(INBOX_KEY, ['notifications']);
  });
  useServerEvent('thread.update', ({ threadId }) =>
    refresh(getThreadKey(threadId), getMessagesKey(threadId)),
  );
  useServerEvent('order.update', () => refresh(INBOX_KEY, THREADS_KEY, ORDER_MEETUPS_KEY));
}
