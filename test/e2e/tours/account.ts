import type { Page } from '@playwright/test';
import { buildEndpointPath } from '@quadside/core/common';
import { legalEndpoints } from '@quadside/core/legal';
import { readFile } from 'node:fs/promises';
import {
  fillField,
  findButton,
  findText,
  goBack,
  openPopup,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen, inspectState } from '../support/inspectScreen';
import { chooseLibraryPhotos } from '../support/photos';
import { chooseLogin, finishProfileSetup, signInThroughProvider } from '../support/signIn';

const LONG_NAME = 'Maximiliana Wolfeschlegel-Featherstone Q';

async function requestDeletion(page: Page) {
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
}

test('account tour: a visitor is refused, confirms an address and sets up a profile', async ({
  stack,
  openApp,
}) => {
  const page = await openApp();
  await expect(findButton(page, /^Queen's University/)).toBeVisible();
  await inspectScreen(page, 'welcome');

  await pressButton(page, /^Queen's University/);
  await inspectScreen(page, 'sign-in');
  const popup = await openPopup(page, 'Sign in with your school');
  await inspectState(popup, 'sign-in-provider', 'Who is signing in?');
  await chooseLogin(popup, 'unsupported');
  await inspectState(page, 'sign-in-unsupported', "Your school isn't supported yet");

  await chooseLogin(await openPopup(page, 'Try again'), 'withoutEmail');
  await fillField(page, 'Student email', 'omar@campus.test');
  await inspectScreen(page, 'sign-in-email-address');
  await pressButton(page, 'Email me a code');
  await inspectState(page, 'sign-in-email-code', 'Check your inbox');
  const [email] = await stack.listEmailsTo('omar@campus.test');
  await fillField(page, 'Code', email.text.match(/\d{6}/)[0]);
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Omar Farouk');
  await inspectScreen(page, 'profile-setup');
  await fillField(page, 'Display name', LONG_NAME);
  await finishProfileSetup(page);
  await expect(page.getByRole('tab', { name: 'Me' })).toBeVisible();

  await page.reload();
  await openTab(page, 'Me');
  await inspectState(page, 'me-newcomer', LONG_NAME);

  await pressButton(page, 'Delete account');
  await inspectState(page, 'delete-account', 'What goes');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export my data'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(LONG_NAME);
  await requestDeletion(page);
  await expect(findText(page, 'Choose your campus')).toBeVisible();

  await page.goto(
    stack.addresses.api.url + buildEndpointPath(legalEndpoints.getAccountDeletionPage),
  );
  await inspectScreen(page, 'public-page');
});

test('account tour: a member edits their profile, reads the rules and signs out', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInThroughProvider(page, 'seller');
  await openTab(page, 'Me');
  await expect(findButton(page, 'Edit profile')).toBeVisible();
  await inspectScreen(page, 'me');

  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Add a photo');
  await chooseLibraryPhotos(page, ['otter']);
  await expect(findButton(page, 'Change photo')).toBeEnabled();
  await fillField(page, 'Programme (optional)', 'Mechanical Engineering');
  await inspectScreen(page, 'edit-profile');
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Edit profile')).toBeVisible();
  await expect(findText(page, 'Mechanical Engineering')).toBeVisible();

  for (const [row, expectedText, name] of [
    ['Community rules', 'Trade honestly', 'community-rules'],
    ['Privacy notice', 'What we store', 'privacy-notice'],
    ['Contact us', 'help@quadside.test', 'contact'],
  ]) {
    await pressButton(page, row);
    await inspectState(page, name, expectedText);
    await goBack(page);
  }

  await pressButton(page, 'Delete account');
  await requestDeletion(page);
  await expect(findButton(page, 'View my orders')).toBeVisible();
  await inspectScreen(page, 'delete-account-refused');
  await goBack(page);
  await inspectScreen(page, 'me-scrolled');

  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  const sameSessionPage = await openApp({ token });
  await expect(sameSessionPage.getByRole('tab', { name: 'Me' })).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(findText(page, 'Sign out?')).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(findText(page, 'Choose your campus')).toBeVisible();
  await expect(findText(sameSessionPage, 'Choose your campus')).toBeVisible();
});
