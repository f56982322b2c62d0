import type { Page } from '@playwright/test';
import { buildEndpointPath } from '@quadside/core/common';
import { legalEndpoints } from '@quadside/core/legal';
import { readFile } from 'node:fs/promises';
import {
  chooseLibraryPhotos,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import {
  chooseLogin,
  finishProfileSetup,
  openProviderPopup,
  signInThroughProvider,
} from '../support/signIn';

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
  const popup = await openProviderPopup(page);
  await expect(findText(popup, 'Who is signing in?')).toBeVisible();
  await inspectScreen(popup, 'sign-in-provider');
  await chooseLogin(popup, 'unsupported');
  await expect(findText(page, "Your school isn't supported yet")).toBeVisible();
  await inspectScreen(page, 'sign-in-unsupported');

  await chooseLogin(await openProviderPopup(page, 'Try again'), 'withoutEmail');
  await fillField(page, 'Student email', 'omar@campus.test');
  await inspectScreen(page, 'sign-in-email-address');
  await pressButton(page, 'Email me a code');
  await expect(findText(page, 'Check your inbox')).toBeVisible();
  await inspectScreen(page, 'sign-in-email-code');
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
  await expect(findText(page, LONG_NAME)).toBeVisible();
  await inspectScreen(page, 'me-newcomer');

  await pressButton(page, 'Delete account');
  await expect(findText(page, 'What goes')).toBeVisible();
  await inspectScreen(page, 'delete-account');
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
    await expect(findText(page, expectedText)).toBeVisible();
    await inspectScreen(page, name);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Delete account');
  await requestDeletion(page);
  await expect(findButton(page, 'View my orders')).toBeVisible();
  await inspectScreen(page, 'delete-account-refused');
  await pressButton(page, 'Back');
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
