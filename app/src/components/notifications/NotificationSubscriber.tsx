import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useHasNotificationPermission } from '../../hooks/notifications/useNotificationChannels';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useServerEvent } from '../../hooks/useSocket';
import { useOpenTarget } from '../../navigation/useOpenTarget';
import { useAppServices } from '../../services/appServices';
import { useToast } from '../ui';
import { KIND_APPEARANCE } from './kindAppearance';

/** Shows each notification as a banner in the foreground, and through the `Notifier` otherwise. */
export function NotificationSubscriber() {
  const { notifier } = useAppServices();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const hasPermission = useHasNotificationPermission();
  const invalidateNotifications = useInvalidate('notifications');
  const openTarget = useOpenTarget();
  const { showToast } = useToast();

  useEffect(() => notifier?.onMessage(openTarget), [notifier, openTarget]);

  useServerEvent('notification.new', ({ notification, isSilent }) => {
    invalidateNotifications();
    if (isSilent) return;

    const { kind, title, body, target } = notification;
    if (AppState.currentState === 'background') {
      if (hasPermission) void notifier?.show(title, body, target);
      return;
    }
    const currentParams = Object.values(navigationContainer?.getCurrentRoute()?.params ?? {});
    const isTargetOpen = target !== null && currentParams.includes(target.id);
    if (!isTargetOpen)
      showToast({
        ...KIND_APPEARANCE[kind],
        title,
        message: body,
        onPress: () => openTarget(target),
      });
  });

  return null;
}
