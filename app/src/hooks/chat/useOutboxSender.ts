import { chatEvents, type MessageContent } from '@quadside/core/chat';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useToast } from '../../components/ui';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { restoreOutbox } from '../../redux/outboxPersistence';
import { entryFailed, selectNextEntry } from '../../redux/outboxSlice';
import type { OutboxContent, OutboxEntry } from '../../services/outboxStorage';
import { getErrorMessage, isRetryableError } from '../../services/requestError';
import { sendClientEvent } from '../../services/socket';
import { usePhotoUpload } from '../photos/usePhotoUpload';
import { useAccount } from '../useAccount';
import { useIsSocketConnected, useSocket } from '../useSocket';
import { useReceiveMessage } from './useChatEvents';

const RETRY_DELAY_MS = 3000;

/** Sends the outbox one entry at a time, in order, while the socket is connected. */
export function useOutboxSender(): void {
  const dispatch = useStoreDispatch();
  const account = useAccount();
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const nextEntry = useStoreSelector(selectNextEntry);
  const receiveMessage = useReceiveMessage();
  const { mutateAsync: uploadPhoto } = usePhotoUpload();
  const { showToast } = useToast();
  const [retryCount, triggerRetry] = useReducer((count: number) => count + 1, 0);

  async function prepareContent(content: OutboxContent): Promise<MessageContent> {
    if (content.kind === 'text') return content;
    if (content.kind === 'listing') return { kind: 'listing', listingId: content.listing.id };
    const photo = await uploadPhoto({ uri: content.uri, visibility: 'private' });
    return { kind: 'photo', photoId: photo.id };
  }

  const sendEntry = useEffectEvent(async (entry: OutboxEntry, signal: AbortSignal) => {
    const { threadId, localId } = entry;
    let content: MessageContent | undefined;
    try {
      content = await prepareContent(entry.content);
      if (signal.aborted) return;
      const payload = { threadId, localId, content };
      const message = await sendClientEvent(socket, chatEvents.sendMessage, payload);
      if (!signal.aborted) receiveMessage(message);
    } catch (error) {
      if (signal.aborted) return;
      // A failed upload has had its own retry, and must not block the later entries.
      if (content && isRetryableError(error)) {
        const timer = setTimeout(triggerRetry, RETRY_DELAY_MS);
        signal.addEventListener('abort', () => clearTimeout(timer));
        return;
      }
      const errorMessage = getErrorMessage(error);
      dispatch(entryFailed({ localId, errorMessage }));
      showToast({
        title: 'Message not sent',
        message: errorMessage,
        icon: 'alert',
        tone: 'danger',
      });
    }
  });

  useEffect(() => void dispatch(restoreOutbox(account.id)), [dispatch, account.id]);

  useEffect(() => {
    if (!nextEntry || !isConnected) return;
    const controller = new AbortController();
    void sendEntry(nextEntry, controller.signal);
    return () => controller.abort();
  }, [nextEntry, isConnected, retryCount]);
}
