import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/app/builders';
import { renderScreen } from '../../../../test/app/renderScreen';
import { RequestFormScreen } from './RequestFormScreen';

const ACCOUNT = buildAccount();

const getTitleField = () => screen.getByLabelText('What are you looking for?');
const renderForm = (account = ACCOUNT) => renderScreen(RequestFormScreen, { params: {}, account });

/** A test has no session token, so unmounting keeps the input as an expired session does. */
async function abandonForm(title) {
  await renderForm();
  fireEvent.changeText(getTitleField(), title);
  await screen.unmountAsync();
}

it('restores what was typed before the session ended', async () => {
  await abandonForm('Lab coat');
  await renderForm();
  expect(getTitleField()).toHaveDisplayValue('Lab coat');
});

it("does not restore another member's input", async () => {
  await abandonForm('Lab coat');
  await renderForm(buildAccount());
  expect(getTitleField()).toHaveDisplayValue('');
});

it('stores nothing for a form that was only opened', async () => {
  await renderForm();
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^openForm/));
});
