import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../../dev/server/identityProvider/testLogins';
import { openPopup, pressButton } from './actions';

type LoginKey = keyof typeof TEST_LOGINS;

/** Chooses a test login in the provider's pop-up, and waits until the app has closed it. */
export async function chooseLogin(popup: Page, loginKey: LoginKey) {
  const loginButton = popup.getByRole('button', {
    name: new RegExp(`^${TEST_LOGINS[loginKey].label}`),
  });
  await Promise.all([popup.waitForEvent('close'), loginButton.click({ noWaitAfter: true })]);
}

/** Goes from the Welcome screen through the development identity provider. */
export async function signInThroughProvider(page: Page, loginKey: LoginKey) {
  await pressButton(
    page,
    loginKey === 'secondCampus' ? /Northfield College/ : /^Queen's University/,
  );
  await chooseLogin(await openPopup(page, 'Sign in with your school'), loginKey);
}

/** Accepts the community rules and keeps the suggested name. */
export async function finishProfileSetup(page: Page) {
  await page.getByRole('checkbox', { name: 'I agree to the community rules' }).click();
  await pressButton(page, 'Continue');
}
