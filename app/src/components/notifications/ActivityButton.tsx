import { useUnreadNotificationCount } from '../../hooks/notifications/useActivity';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../ui';

/** The bell in a tab header. It opens the activity list. */
export function ActivityButton() {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      variant="onFill"
      icon="notifications-outline"
      label={unreadCount > 0 ? `Activity, ${unreadCount} new` : 'Activity'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
