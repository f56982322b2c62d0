import type { Message, ReadMark, Thread } from '@quadside/core/chat';
import type { Page } from '@quadside/core/common';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { getMessagesKey, getThreadKey } from './queryKeys';

type MessageHistory = InfiniteData<Page<Message>>;

/** Refetches `queryKey`. A request in flight is discarded, because it may predate the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function insertMessage(history: MessageHistory, message: Message): MessageHistory {
  const pages = history.pages.map((page, index) => {
    if (index > 0) return page;
    const items = [message, ...page.items].sort(
      (first, second) => second.sequence - first.sequence,
    );
    return { ...page, items };
  });
  return { ...history, pages };
}

/** Adds `message` to the cached history, and refetches the history if its sequence reveals a gap. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getMessagesKey(message.threadId);
  const state = queryClient.getQueryState<MessageHistory>(queryKey);
  const cachedMessages = state?.data?.pages.flatMap((page) => page.items) ?? [];
  if (cachedMessages.some(({ id }) => id === message.id)) return;

  if (state?.data) queryClient.setQueryData(queryKey, insertMessage(state.data, message));
  // setQueryData() clears `isInvalidated`, so a history that was stale is invalidated again.
  const wasCurrent = state?.data && state.fetchStatus === 'idle' && !state.isInvalidated;
  const isNext = message.sequence === (cachedMessages[0]?.sequence ?? 0) + 1;
  if (!wasCurrent || !isNext) void refreshQueries(queryClient, queryKey);
}

export function cacheReadMark(queryClient: QueryClient, { threadId, userId, sequence }: ReadMark) {
  const queryKey = getThreadKey(threadId);
  queryClient.setQueryData<Thread>(queryKey, (thread) => {
    const field = userId === thread?.otherMember.id ? 'otherReadSequence' : 'readSequence';
    return thread && { ...thread, [field]: Math.max(thread[field], sequence) };
  });
  if (queryClient.isFetching({ queryKey }) > 0) void refreshQueries(queryClient, queryKey);
}
