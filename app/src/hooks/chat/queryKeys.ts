/** The prefix of every Inbox list and of the unread count. */
export const INBOX_KEY = ['chat', 'inbox'] as const;
export const THREADS_KEY = ['chat', 'thread'] as const;
export const ORDER_MEETUPS_KEY = ['chat', 'orderMeetup'] as const;

export const getThreadKey = (threadId: string) => [...THREADS_KEY, threadId] as const;
export const getMessagesKey = (threadId: string) => ['chat', 'messages', threadId] as const;
