import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/app/builders';
import { pressButton } from '../../../../test/app/interactions';
import { renderScreen } from '../../../../test/app/renderScreen';
import { paymentsApi } from '../../services/api/paymentsApi';
import { PayoutSetupScreen } from './PayoutSetupScreen';

jest.mock('expo-linking', () => ({ createURL: (path) => `quadside://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: async () => ({ type: 'dismiss' }) }));

const syncPayoutAccount = jest.spyOn(paymentsApi, 'syncPayoutAccount');
jest
  .spyOn(paymentsApi, 'createPayoutSetupLink')
  .mockResolvedValue({ url: 'https://processor.test' });

async function runSetup(payoutsEnabled: boolean) {
  syncPayoutAccount.mockResolvedValue({ payoutsEnabled });
  const account = buildAccount({ payoutsEnabled: false });
  const { navigationActions } = await renderScreen(PayoutSetupScreen, { account });
  await pressButton('Set up payouts');
  return navigationActions;
}

it('goes back once payouts are enabled, even if the browser session reports "dismiss"', async () => {
  const navigationActions = await runSetup(true);
  await waitFor(() => expect(navigationActions).toEqual([{ type: 'GO_BACK' }]));
});

it('stays open when setup was left unfinished', async () => {
  const navigationActions = await runSetup(false);
  expect(await screen.findByText("Setup isn't finished yet")).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});

it('says that payments are off when the server has no processor', async () => {
  await renderScreen(PayoutSetupScreen, { account: buildAccount({ paymentsAvailable: false }) });
  expect(screen.getByText('Payments are turned off')).toBeOnTheScreen();
});
