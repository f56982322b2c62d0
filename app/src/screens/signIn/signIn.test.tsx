import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { pressButton } from '../../../../test/app/interactions';
import { createTestServices } from '../../../../test/app/testServices';
import { AppProviders } from '../../AppProviders';
import { visitorScreens } from '../../navigation/areas/account';
import { ScreenStack } from '../../navigation/ScreenStack';
import { campusesApi } from '../../services/api/campusesApi';
import { signInApi } from '../../services/api/signInApi';
import { createConnectionError, RequestError } from '../../services/requestError';

// expo-linking builds and parses links from the manifest, which only a native build embeds.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../../app.json').expo,
  },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const CAMPUS = {
  id: 'campus-1',
  name: 'Test University',
  city: 'Kingston',
  emailDomains: ['campus.test'],
};
const RETURN_LINK = 'quadside://sign-in?code=return-code';

const openAuthSession = jest.mocked(WebBrowser.openAuthSessionAsync);
const getInitialUrl = jest.mocked(Linking.getInitialURL);
const startSignIn = jest.spyOn(signInApi, 'startSignIn');
const completeSignIn = jest.spyOn(signInApi, 'completeSignIn');
const sendEmailCode = jest.spyOn(signInApi, 'sendEmailCode').mockResolvedValue(undefined);
const confirmEmailCode = jest.spyOn(signInApi, 'confirmEmailCode');
jest.spyOn(campusesApi, 'listCampuses').mockResolvedValue([CAMPUS]);

beforeEach(() => {
  getInitialUrl.mockResolvedValue(null);
  openAuthSession.mockResolvedValue({ type: 'success', url: RETURN_LINK });
  startSignIn.mockResolvedValue({ authorizationUrl: 'https://idp.campus.test/auth' });
  completeSignIn.mockResolvedValue({ status: 'signed_in', token: 'session-token' });
  confirmEmailCode.mockResolvedValue({ token: 'session-token' });
});

async function launchApp() {
  const services = createTestServices();
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer>
        <ScreenStack screens={visitorScreens} />
      </NavigationContainer>
    </AppProviders>,
  );
  return services.tokenStore;
}

async function launchAndSignIn() {
  const tokenStore = await launchApp();
  await pressButton('Test University, Kingston');
  await pressButton('Sign in with your school');
  return tokenStore;
}

async function launchAndDismissBrowser() {
  openAuthSession.mockResolvedValue({ type: 'dismiss' });
  const tokenStore = await launchAndSignIn();
  await waitFor(() => expect(openAuthSession).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Sign in with your school', disabled: false });
  return tokenStore;
}

async function launchToEmailStep(email: string | null) {
  let resolveExchange;
  completeSignIn.mockReturnValue(new Promise((resolve) => (resolveExchange = resolve)));
  const tokenStore = await launchAndSignIn();
  await waitFor(() => expect(completeSignIn).toHaveBeenCalled());
  await act(async () => resolveExchange({ status: 'email_required', ticket: 'ticket', email }));
  return tokenStore;
}

function emitLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => listener({ url }));
}

function expectSignedIn(tokenStore) {
  return waitFor(async () => expect(await tokenStore.readToken()).toBe('session-token'));
}

it('Acceptance check 1: Unsupported school', async () => {
  openAuthSession.mockResolvedValue({
    type: 'success',
    url: 'quadside://sign-in?error=unsupported_school',
  });
  const tokenStore = await launchAndSignIn();
  expect(await screen.findByText("Your school isn't supported yet")).toBeOnTheScreen();
  expect(await tokenStore.readToken()).toBeNull();
});

it('completes with the verifier of the challenge that it started with', async () => {
  await expectSignedIn(await launchAndSignIn());
  const { codeVerifier } = completeSignIn.mock.lastCall[0].body;
  expect(startSignIn.mock.lastCall[0].body.codeChallenge).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it('signs in once when the return link arrives after "dismiss"', async () => {
  const tokenStore = await launchAndDismissBrowser();
  await emitLink(RETURN_LINK);
  await expectSignedIn(tokenStore);
  expect(completeSignIn).toHaveBeenCalledTimes(1);
});

it('signs in once when the return link starts the app cold', async () => {
  await launchAndDismissBrowser();
  await screen.unmountAsync();
  getInitialUrl.mockResolvedValue(RETURN_LINK);
  await expectSignedIn(await launchApp());
  expect(completeSignIn).toHaveBeenCalledTimes(1);
});

it('exchanges a link once when both the browser session and Linking deliver it', async () => {
  completeSignIn.mockReturnValue(new Promise(() => {}));
  await launchAndSignIn();
  await waitFor(() => expect(completeSignIn).toHaveBeenCalled());
  await emitLink(RETURN_LINK);
  expect(completeSignIn).toHaveBeenCalledTimes(1);
});

it('ignores a return link when this device started no sign-in', async () => {
  await launchApp();
  await emitLink(RETURN_LINK);
  expect(
    await screen.findByRole('button', { name: 'Test University, Kingston' }),
  ).toBeOnTheScreen();
  expect(completeSignIn).not.toHaveBeenCalled();
});

it.each([
  ['start', startSignIn],
  ['complete', completeSignIn],
])('retries a %s request that timed out, with one browser session', async (_name, request) => {
  request.mockRejectedValueOnce(createConnectionError());
  const tokenStore = await launchAndSignIn();
  await pressButton('Try again');
  await expectSignedIn(tokenStore);
  expect(openAuthSession).toHaveBeenCalledTimes(1);
});

it('disables signing in while offline', async () => {
  await launchApp();
  await pressButton('Test University, Kingston');
  await act(async () => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Sign in with your school' })).toBeDisabled();
});

it('asks for an address and then a code when the provider gave no address', async () => {
  const tokenStore = await launchToEmailStep(null);
  fireEvent.changeText(await screen.findByLabelText('Student email'), 'Sam@campus.test ');
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  await pressButton('Confirm');

  await expectSignedIn(tokenStore);
  expect(sendEmailCode).toHaveBeenCalledWith({
    body: { ticket: 'ticket', email: 'sam@campus.test' },
  });
  expect(confirmEmailCode).toHaveBeenCalledWith({ body: { ticket: 'ticket', code: '123456' } });
});

it('shows a wrong code at its field and keeps the input', async () => {
  const message = "That code isn't right. 4 tries left.";
  confirmEmailCode.mockRejectedValue(
    new RequestError(400, { code: 'invalid_input', message, fields: { code: message } }),
  );
  await launchToEmailStep('sam@campus.test');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  await pressButton('Confirm');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});
