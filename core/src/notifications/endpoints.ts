import { z } from 'zod';
import {
  createPageSchema,
  defineEndpoint,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import {
  notificationChannelsSchema,
  notificationSchema,
  notificationSettingsSchema,
  OPTIONAL_NOTIFICATION_KINDS,
} from './notification';

const kindParamsSchema = z.object({ kind: z.enum(OPTIONAL_NOTIFICATION_KINDS) });
const unsubscribeParamsSchema = kindParamsSchema.extend({ token: idSchema });

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  countUnread: defineEndpoint({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'Count unread notifications, except those that the Inbox shows as unread threads',
    response: z.object({ unreadCount: z.int() }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the notifications created at or before `until` as read',
    body: z.object({ until: timestampSchema }),
  }),
  getSettings: defineEndpoint({
    method: 'GET',
    path: '/notification-settings',
    summary: 'Read the channels that are enabled for each notification kind',
    response: notificationSettingsSchema,
  }),
  updateSettings: defineEndpoint({
    method: 'PUT',
    path: '/notification-settings/:kind',
    summary: 'Set the channels of one notification kind',
    params: kindParamsSchema,
    body: notificationChannelsSchema,
  }),
  getUnsubscribePage: defineEndpoint({
    method: 'GET',
    path: '/unsubscribe/:token/:kind',
    summary: 'Show the page that an unsubscribe link opens',
    access: 'public',
    params: unsubscribeParamsSchema,
  }),
  unsubscribe: defineEndpoint({
    method: 'POST',
    path: '/unsubscribe/:token/:kind',
    summary: 'Turn off the emails of one kind (RFC 8058 one-click)',
    access: 'public',
    params: unsubscribeParamsSchema,
  }),
};
