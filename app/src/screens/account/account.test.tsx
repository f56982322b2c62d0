import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildAccount } from '../../../../test/app/builders';
import { pressButton, pressElement } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { accountsApi } from '../../services/api/accountsApi';
import { createConnectionError, RequestError } from '../../services/requestError';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { MeScreen } from './MeScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const setUpProfile = jest.spyOn(accountsApi, 'setUpProfile').mockResolvedValue(buildAccount());
const deleteAccount = jest.spyOn(accountsApi, 'deleteAccount').mockResolvedValue(undefined);
jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

async function renderWithToken(Component) {
  const { services } = await renderScreen(Component);
  await services.tokenStore.writeToken('session-token');
  return services.tokenStore;
}

function expectSignedOut(tokenStore) {
  return waitFor(async () => expect(await tokenStore.readToken()).toBeNull());
}

describe('Profile setup', () => {
  beforeEach(() =>
    renderScreen(ProfileSetupScreen, { account: buildAccount({ hasProfile: false }) }),
  );

  it('does not save until the community rules are accepted', async () => {
    await pressButton('Continue');
    expect(await screen.findByText('Agree to the community rules to continue.')).toBeOnTheScreen();
    expect(setUpProfile).not.toHaveBeenCalled();
  });

  it('saves the suggested name without a photo or programme', async () => {
    await pressElement(screen.getByRole('checkbox'));
    await pressButton('Continue');
    await waitFor(() =>
      expect(setUpProfile).toHaveBeenCalledWith({
        body: { displayName: 'Priya Nair', programme: '', photoId: null, acceptsRules: true },
      }),
    );
  });
});

it('keeps an edited name when saving fails', async () => {
  jest.spyOn(accountsApi, 'updateProfile').mockRejectedValue(createConnectionError());
  await renderScreen(EditProfileScreen);
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Priya N.');
  await pressButton('Save');
  expect(await screen.findByText(/couldn't reach Quadside/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Priya N.');
});

describe('Me', () => {
  it.each([
    ['member', 0],
    ['moderator', 1],
  ])('shows a %s %i moderator console rows', async (role, expectedCount) => {
    await renderScreen(MeScreen, { account: buildAccount({ role }) });
    expect(screen.queryAllByText('Moderator console')).toHaveLength(expectedCount);
  });

  it('shares the export as a JSON file', async () => {
    const dataExport = { exportedAt: '2027-01-08T15:00:00.000Z', records: { listings: [] } };
    jest.spyOn(accountsApi, 'exportData').mockResolvedValue(dataExport);
    const { services } = await renderScreen(MeScreen);
    await pressButton('Export my data');
    await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
    expect(JSON.parse(services.shareFile.mock.lastCall[0].content)).toEqual(dataExport);
  });

  it('signs out when the server is unreachable', async () => {
    jest.spyOn(accountsApi, 'signOut').mockRejectedValue(createConnectionError());
    const tokenStore = await renderWithToken(MeScreen);
    await pressButton('Sign out');
    const dialogButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
    await pressElement(dialogButton);
    await expectSignedOut(tokenStore);
  });
});

describe('Delete account', () => {
  it('deletes nothing when the confirmation is declined', async () => {
    await renderScreen(DeleteAccountScreen);
    await pressButton('Delete my account');
    await pressButton('Keep my account');
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('signs out after deleting', async () => {
    const tokenStore = await renderWithToken(DeleteAccountScreen);
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await expectSignedOut(tokenStore);
  });

  it('leads to the orders when one is unsettled', async () => {
    deleteAccount.mockRejectedValueOnce(
      new RequestError(409, { code: 'unsettled_orders', message: 'You still have an open order.' }),
    );
    const { navigationActions } = await renderScreen(DeleteAccountScreen);
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await pressButton('View my orders');
    expect(navigationActions).toMatchObject([{ name: 'Orders' }]);
  });
});
