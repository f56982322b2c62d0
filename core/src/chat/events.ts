export interface ChatServerEvents {
  'thread.update': { threadId: string };
}
