import type { Account } from '@quadside/core/accounts';
import type { Message } from '@quadside/core/chat';
import { getCalendarDate, MINUTE_MS } from '@quadside/core/common';
import type { OutboxEntry } from '../../services/outboxStorage';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface MessageItem {
  type: 'message';
  key: string;
  message: Message;
  /** Consecutive messages of one sender form a group, and only its last one shows the time. */
  isLastInGroup: boolean;
}

export type TimelineItem =
  | MessageItem
  | { type: 'outbox'; key: string; entry: OutboxEntry }
  | { type: 'day'; key: string; timestamp: string };

function isSameGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.senderId === message.senderId &&
    nextMessage.kind !== 'notice' &&
    Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt) < GROUP_INTERVAL_MS
  );
}

/** Merges `messages` (newest first), `entries` (oldest first) and day dividers, newest first. */
export function buildTimeline(
  messages: Message[],
  entries: OutboxEntry[],
  account: Account,
): TimelineItem[] {
  const { timeZone } = account.campus;
  // An own message keeps the key of its outbox entry, so its row stays mounted when it is stored.
  const getKey = ({ id, senderId, localId }: Message) => (senderId === account.id && localId) || id;
  // A message whose acknowledgement was lost is in the history and still in the outbox.
  const storedKeys = new Set(messages.map(getKey));
  const items = entries
    .filter((entry) => !storedKeys.has(entry.localId))
    .map((entry): TimelineItem => ({ type: 'outbox', key: entry.localId, entry }))
    .reverse();

  const dates = messages.map((message) => getCalendarDate(new Date(message.sentAt), timeZone));
  messages.forEach((message, index) => {
    const isLastInGroup =
      dates[index] !== dates[index - 1] || !isSameGroup(message, messages[index - 1]);
    items.push({ type: 'message', key: getKey(message), message, isLastInGroup });
    if (dates[index] !== dates[index + 1])
      items.push({ type: 'day', key: `day:${message.id}`, timestamp: message.sentAt });
  });
  return items;
}
