import { OPTIONAL_NOTIFICATION_KINDS } from '@quadside/core/notifications';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/app/renderScreen';
import { notificationsApi } from '../../services/api/notificationsApi';
import { RequestError } from '../../services/requestError';
import { NotificationChannelsScreen } from './NotificationChannelsScreen';

const SWITCH_LABEL = 'Email: Messages';

const updateSettings = jest.spyOn(notificationsApi, 'updateSettings').mockResolvedValue(undefined);
jest
  .spyOn(notificationsApi, 'getSettings')
  .mockResolvedValue(
    Object.fromEntries(
      OPTIONAL_NOTIFICATION_KINDS.map((kind) => [kind, { push: true, email: true }]),
    ),
  );

function getSwitchValue() {
  // The native prop is `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText(SWITCH_LABEL).props;
  return value ?? on;
}

async function renderSwitch() {
  await renderScreen(NotificationChannelsScreen);
  return screen.findByLabelText(SWITCH_LABEL);
}

it('moves a switch in the render that follows the tap', async () => {
  fireEvent(await renderSwitch(), 'valueChange', false);
  const valueAfterTap = getSwitchValue();
  await act(async () => {});
  expect(valueAfterTap).toBe(false);
});

it('saves the changed channel and keeps the other', async () => {
  fireEvent(await renderSwitch(), 'valueChange', false);
  await waitFor(() =>
    expect(updateSettings).toHaveBeenCalledWith({
      params: { kind: 'message' },
      body: { push: true, email: false },
    }),
  );
});

it('moves a switch back when saving fails', async () => {
  updateSettings.mockRejectedValueOnce(
    new RequestError(400, { code: 'failed', message: 'The request failed.' }),
  );
  fireEvent(await renderSwitch(), 'valueChange', false);
  await screen.findByText('The request failed.');
  await waitFor(() => expect(getSwitchValue()).toBe(true));
});
