import type { ChatServerEvents } from '../chat';
import type { HousingServerEvents } from '../housing';
import type { NotificationServerEvents } from '../notifications';
import type { OrderServerEvents } from '../orders';

/** Maps each server-to-client socket event to its payload. */
export interface ServerEvents
  extends ChatServerEvents, HousingServerEvents, NotificationServerEvents, OrderServerEvents {
  /** The signed-in account changed on the server, so the client refetches it. */
  'account.update': Record<string, never>;
}

export type ServerEventName = keyof ServerEvents;
