import { NotificationSubscriber } from '../../components/notifications/NotificationSubscriber';
import { ActivityScreen } from '../../screens/notifications/ActivityScreen';
import { NotificationChannelsScreen } from '../../screens/notifications/NotificationChannelsScreen';
import type { Area } from '../types';

export type NotificationParams = {
  Activity: undefined;
  NotificationChannels: undefined;
};

export const notificationArea: Area = {
  screens: { Activity: ActivityScreen, NotificationChannels: NotificationChannelsScreen },
  Subscriber: NotificationSubscriber,
};
