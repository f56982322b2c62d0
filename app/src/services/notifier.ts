import type { NotificationTarget } from '@quadside/core/notifications';

/** The boundary to system notifications. An entry point may pass an implementation to `App`. */
export interface Notifier {
  /** Requests permission. Resolves to false when the user denies it. */
  register(): Promise<boolean>;
  /** Calls `handler` when the user opens a notification. Returns the unsubscribe function. */
  onMessage(handler: (target: NotificationTarget | null) => void): () => void;
  show(title: string, body: string, target?: NotificationTarget | null): Promise<void>;
}
