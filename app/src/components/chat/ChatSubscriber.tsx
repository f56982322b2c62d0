import { useChatEvents } from '../../hooks/chat/useChatEvents';
import { useOutboxSender } from '../../hooks/chat/useOutboxSender';

/** Receives chat events and sends the outbox, whichever screen is open. */
export function ChatSubscriber() {
  useChatEvents();
  useOutboxSender();
  return null;
}
