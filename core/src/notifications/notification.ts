import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const NOTIFICATION_RETENTION_DAYS = 90;

/** The kinds that a member can turn off. */
export const OPTIONAL_NOTIFICATION_KINDS = [
  'message',
  'offer',
  'order',
  'reminder',
  'alert',
] as const;
export type OptionalNotificationKind = (typeof OPTIONAL_NOTIFICATION_KINDS)[number];

/** `account` covers moderation decisions, and is always delivered. */
export const NOTIFICATION_KINDS = [...OPTIONAL_NOTIFICATION_KINDS, 'account'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_KIND_LABELS: Record<OptionalNotificationKind, string> = {
  message: 'Messages',
  offer: 'Offers and meet-ups',
  order: 'Order updates',
  reminder: 'Reminders',
  alert: 'Matches and price drops',
};

/** The record whose screen opens when a notification is tapped. */
export const notificationTargetSchema = z.object({
  type: z.enum(['order', 'thread', 'listing', 'housing', 'request', 'savedSearch', 'member']),
  id: idSchema,
});

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema.nullable(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});

export const notificationChannelsSchema = z.object({ push: z.boolean(), email: z.boolean() });

export const notificationSettingsSchema = z.record(
  z.enum(OPTIONAL_NOTIFICATION_KINDS),
  notificationChannelsSchema,
);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationChannels = z.infer<typeof notificationChannelsSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export interface NotificationServerEvents {
  /** `isSilent` is true when the member turned `push` off: lists update, but no banner shows. */
  'notification.new': { notification: Notification; isSilent: boolean };
}
