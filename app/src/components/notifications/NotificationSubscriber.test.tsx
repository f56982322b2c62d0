import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { pressText } from '../../../../test/app/interactions';
import { createMemoryNotifier } from '../../../../test/app/memoryNotifier';
import { renderScreen } from '../../../../test/app/renderScreen';
import { createTestServices } from '../../../../test/app/testServices';
import { useHasNotificationPermission } from '../../hooks/notifications/useNotificationChannels';
import { NotificationSubscriber } from './NotificationSubscriber';

const NOTIFICATION = {
  kind: 'message',
  title: 'Marcus Osei',
  body: 'Is 5 pm OK?',
  target: { type: 'thread', id: 'thread-1' },
};
const OPEN_CHAT_ACTION = { name: 'Chat', params: { threadId: 'thread-1' } };

function SubscriberScreen() {
  const hasPermission = useHasNotificationPermission();
  return (
    <>
      <NotificationSubscriber />
      {hasPermission !== undefined && <Text>Registered</Text>}
    </>
  );
}

async function receiveNotification({
  appState = 'active',
  isSilent = false,
  isPermissionGranted = true,
  params = undefined,
} = {}) {
  AppState.currentState = appState;
  const notifier = createMemoryNotifier({ isPermissionGranted });
  const { emitServerEvent, navigationActions } = await renderScreen(SubscriberScreen, {
    params,
    services: createTestServices({ notifier }),
  });
  await screen.findByText('Registered');
  await emitServerEvent('notification.new', { notification: NOTIFICATION, isSilent });
  return { notifier, navigationActions };
}

it('opens the target when the banner is pressed', async () => {
  const { navigationActions } = await receiveNotification();
  await pressText('Is 5 pm OK?');
  expect(navigationActions).toMatchObject([OPEN_CHAT_ACTION]);
});

it('shows no banner for the screen that is already open', async () => {
  await receiveNotification({ params: { threadId: 'thread-1' } });
  expect(screen.queryByText('Is 5 pm OK?')).toBeNull();
});

it('shows no banner for a silent notification', async () => {
  await receiveNotification({ isSilent: true });
  expect(screen.queryByText('Is 5 pm OK?')).toBeNull();
});

it('opens the target of a notification that the Notifier showed in the background', async () => {
  const { notifier, navigationActions } = await receiveNotification({ appState: 'background' });
  act(() => notifier.openNotification(0));
  expect(navigationActions).toMatchObject([OPEN_CHAT_ACTION]);
});

it('does not call the Notifier when permission is denied', async () => {
  const { notifier } = await receiveNotification({
    appState: 'background',
    isPermissionGranted: false,
  });
  expect(notifier.notifications).toEqual([]);
});
