import { notificationEndpoints } from '@quadside/core/notifications';
import type { Context } from '../context';
import { sendPage } from '../platform/htmlPage';
import type { Registry } from '../registry';
import {
  countUnreadNotifications,
  deleteOldNotifications,
  listNotifications,
  markNotificationsRead,
} from './activity';
import {
  getNotificationSettings,
  unsubscribeByToken,
  updateNotificationSettings,
} from './settings';
import {
  buildUnsubscribedPage,
  buildUnsubscribeFormPage,
  UNKNOWN_TOKEN_PAGE,
} from './unsubscribePages';

export function registerNotifications(registry: Registry, context: Context): void {
  registry.addRoute(notificationEndpoints.listNotifications, ({ user, query }) =>
    listNotifications(context, user, query.cursor),
  );
  registry.addRoute(notificationEndpoints.countUnread, async ({ user }) => ({
    unreadCount: await countUnreadNotifications(context, user),
  }));
  registry.addRoute(notificationEndpoints.markRead, ({ user, body }) =>
    markNotificationsRead(context, user.id, new Date(body.until)),
  );
  registry.addRoute(notificationEndpoints.getSettings, ({ user }) =>
    getNotificationSettings(context, user.id),
  );
  registry.addRoute(notificationEndpoints.updateSettings, ({ user, params, body }) =>
    updateNotificationSettings(context, user.id, params.kind, body),
  );

  registry.addRawRoute(notificationEndpoints.getUnsubscribePage, ({ params }, reply) =>
    sendPage(reply, buildUnsubscribeFormPage(params.kind)),
  );
  registry.addRawRoute(notificationEndpoints.unsubscribe, async ({ params }, reply) => {
    const isUnsubscribed = await unsubscribeByToken(context, params.token, params.kind);
    return isUnsubscribed
      ? sendPage(reply, buildUnsubscribedPage(params.kind))
      : sendPage(reply.code(404), UNKNOWN_TOKEN_PAGE);
  });

  registry.addSweep('delete_old_notifications', () => deleteOldNotifications(context));
}
