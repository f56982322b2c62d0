import { expect, type Page } from '@playwright/test';
import { renderPicture } from '../../../dev/server/seed/pictures';
import { findButton, pressButton } from './actions';
import type { Member } from './journeyStack';

/** Uploads a picture of `icon` through the API. Returns the `photoIds` of a post. */
export async function uploadIconPhoto(member: Member, icon: string) {
  const picture = await renderPicture({ icons: [icon], backgroundIndex: 0 });
  const photo = await member.uploadPhoto('public', picture.full);
  return [photo.id];
}

/** Picks one picture for each of `icons` in an open `PhotoSourceSheet`. */
export async function chooseLibraryPhotos(page: Page, icons: string[]) {
  const pictures = await Promise.all(
    icons.map((icon, backgroundIndex) => renderPicture({ icons: [icon], backgroundIndex })),
  );
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles(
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
