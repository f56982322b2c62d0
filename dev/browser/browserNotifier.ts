import type { Notifier } from '@quadside/app/src/services/notifier';
import type { NotificationTarget } from '@quadside/core/notifications';

export function createBrowserNotifier(): Notifier {
  let openHandler: ((target: NotificationTarget | null) => void) | undefined;
  return {
    register: async () => (await Notification.requestPermission()) === 'granted',
    onMessage(handler) {
      openHandler = handler;
      return () => (openHandler = undefined);
    },
    async show(title, body, target = null) {
      new Notification(title, { body }).addEventListener('click', () => {
        window.focus();
        openHandler?.(target);
      });
    },
  };
}
