import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressText } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { notificationsApi } from '../../services/api/notificationsApi';
import { RequestError } from '../../services/requestError';
import { ActivityScreen } from './ActivityScreen';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'order',
  title: 'Your desk lamp sold',
  body: 'Arrange the pickup with Priya.',
  target: { type: 'order', id: 'order-1' },
  createdAt: '2027-01-08T15:00:00.000Z',
  isRead: false,
};

const listNotifications = jest.spyOn(notificationsApi, 'listNotifications');
const markRead = jest.spyOn(notificationsApi, 'markRead').mockResolvedValue(undefined);

beforeEach(() => listNotifications.mockResolvedValue({ items: [NOTIFICATION], nextCursor: null }));

it('opens the target of a pressed notification', async () => {
  const { navigationActions } = await renderScreen(ActivityScreen);
  await pressText('Your desk lamp sold');
  expect(navigationActions).toMatchObject([{ name: 'Order', params: { orderId: 'order-1' } }]);
});

it('marks the listed notifications as read', async () => {
  await renderScreen(ActivityScreen);
  await waitFor(() =>
    expect(markRead).toHaveBeenCalledWith({ body: { until: NOTIFICATION.createdAt } }),
  );
});

it('loads the list on retry after an error', async () => {
  listNotifications.mockRejectedValueOnce(
    new RequestError(400, { code: 'failed', message: 'The request failed.' }),
  );
  await renderScreen(ActivityScreen);
  await pressButton('Try again');
  expect(await screen.findByText('Your desk lamp sold')).toBeOnTheScreen();
});
