import { randomUUID } from 'expo-crypto';
import { shallowEqual } from 'react-redux';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { draftChanged, entryQueued } from '../../redux/outboxSlice';
import type { OutboxContent, OutboxEntry } from '../../services/outboxStorage';

/** Returns the unacknowledged messages of a thread, oldest first. */
export function useOutboxEntries(threadId: string): OutboxEntry[] {
  return useStoreSelector(
    (state) => state.outbox.entries.filter((entry) => entry.threadId === threadId),
    shallowEqual,
  );
}

export function useQueueMessage(threadId: string): (content: OutboxContent) => void {
  const dispatch = useStoreDispatch();
  return (content) => dispatch(entryQueued({ localId: randomUUID(), threadId, content }));
}

/** Like `useState` for the composer's text, which is kept when the user leaves the thread. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const dispatch = useStoreDispatch();
  const draft = useStoreSelector((state) => state.outbox.drafts[threadId] ?? '');
  return [draft, (text) => dispatch(draftChanged({ threadId, text }))];
}
