import { type Page } from '@playwright/test';

type Name = string | RegExp;

/** Locates visible text. Screens lower in the stack stay in the DOM, hidden. */
export function findText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Excludes the notification banner, which comes and goes and can name the same item. */
function findButtons(page: Page, options: { name: Name; exact?: boolean }) {
  return page.getByRole('button', options).and(page.locator(':not([role="status"] *)'));
}

export function findButton(page: Page, name: Name) {
  // A dialog is appended last, so its button takes precedence over one on the screen behind it.
  return findButtons(page, { name, exact: true }).last();
}

export function findHeading(page: Page, name: Name) {
  return page.getByRole('heading', { name, exact: true });
}

export function pressButton(page: Page, name: Name) {
  return findButton(page, name).click();
}

/** Presses the first row or card whose accessible name contains `text`. */
export function pressRow(page: Page, text: string) {
  return findButtons(page, { name: text }).first().click();
}

/** Presses `buttonName`, and returns the browser session that it opens. */
export async function openPopup(page: Page, buttonName: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  return popup;
}

/** Closes the notification banner, unless its timeout has already closed it. */
export function dismissBanner(page: Page) {
  return page
    .getByRole('status')
    .getByRole('button', { name: 'Dismiss', exact: true })
    .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
}

export async function goBack(page: Page, screenCount = 1) {
  await dismissBanner(page);
  for (let index = 0; index < screenCount; index++) await pressButton(page, 'Back');
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openFromMe(page: Page, rowName: string) {
  await openTab(page, 'Me');
  await pressButton(page, rowName);
}

export function fillField(page: Page, label: Name, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export function chooseOption(page: Page, name: Name) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

/** Sets a `DateField` to `YYYY-MM-DD`, or a `TimeField` to `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(/^Pick a (date|time)$/).fill(value);
  await pressButton(page, 'Done');
}
