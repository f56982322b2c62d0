import { chatEvents, type Message, type Thread } from '@quadside/core/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { sendClientEvent } from '../../services/socket';
import { useIsSocketConnected, useSocket } from '../useSocket';

const subscribeToForeground = (onChange: () => void) => focusManager.subscribe(onChange);

/** Marks `messages` as read while the thread is on screen and the app is in the foreground. */
export function useMarkThreadRead(thread: Thread, messages: Message[]): void {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) =>
      sendClientEvent(socket, chatEvents.markRead, { threadId: thread.id, sequence }),
  });

  const newestReceived = messages.find((message) => message.senderId === thread.otherMember.id);
  const sequence = newestReceived?.sequence ?? 0;
  const shouldMark = isConnected && isFocused && isForeground && sequence > thread.readSequence;
  useEffect(() => {
    if (shouldMark) markRead(sequence);
  }, [shouldMark, sequence, markRead]);
}
