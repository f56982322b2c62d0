import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import type { Notifier } from '@quadside/app/src/services/notifier';
import { type NotificationTarget, notificationTargetSchema } from '@quadside/core/notifications';

const CHANNEL_ID = 'activity';

/** Raises on-device notifications. Create it at start-up, as notifee's background event requires. */
export function createNotifeeNotifier(): Notifier {
  const handlers = new Set<(target: NotificationTarget | null) => void>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS) return;
    const target = notificationTargetSchema.safeParse(detail.notification?.data).data ?? null;
    for (const handler of handlers) handler(target);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: 'Activity',
        importance: AndroidImportance.HIGH,
      });
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async show(title, body, target) {
      await notifee.displayNotification({
        title,
        body,
        data: target ?? {},
        android: { channelId: CHANNEL_ID, pressAction: { id: 'default' } },
      });
    },
  };
}
