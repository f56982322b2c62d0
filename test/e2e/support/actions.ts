import { expect, type Page } from '@playwright/test';
import { renderPicture } from '../../../dev/server/seed/pictures';

type Name = string | RegExp;

/** Locates visible text. Screens lower in the stack stay in the DOM, hidden. */
export function findText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function findButton(page: Page, name: Name) {
  // A dialog is appended last, so its button takes precedence over one on the screen behind it.
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: Name) {
  return findButton(page, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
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

/** Picks one picture for each of `icons` in an open `PhotoSourceSheet`. */
export async function chooseLibraryPhotos(page: Page, icons: string[]) {
  const pictures = await Promise.all(
    icons.map((icon, backgroundIndex) => renderPicture({ icons: [icon], backgroundIndex })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles(
    pictures.map(({ full }, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: full,
    })),
  );
}

/** Adds pictures to an empty `PhotoField`, and waits for their uploads. */
export async function addPhotos(page: Page, icons: string[]) {
  await pressButton(page, 'Add photos');
  await chooseLibraryPhotos(page, icons);
  await expect(findButton(page, `Edit photo ${icons.length}`)).toBeVisible();
}
