import { PHOTO_SIZES, type PhotoSize } from '@quadside/core/media';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createNotFoundError } from '../platform/errors';
import type { Settings } from '../platform/settings';

const FORMAT_BY_SIZE = { full: 'jpeg', thumbnail: 'webp' } satisfies Record<PhotoSize, string>;

interface PhotoKey {
  id: string;
  isPrivate: boolean;
}

// Private photos have their own directory, so the public route cannot resolve to one.
function getFilePath(settings: Settings, { id, isPrivate }: PhotoKey, size: PhotoSize): string {
  const fileName = `${id}-${size}.${FORMAT_BY_SIZE[size]}`;
  return join(settings.mediaDirectory, isPrivate ? 'private' : 'public', id.slice(0, 2), fileName);
}

export async function writePhotoFiles(
  settings: Settings,
  photo: PhotoKey,
  contents: Record<PhotoSize, Buffer>,
): Promise<void> {
  await mkdir(dirname(getFilePath(settings, photo, 'full')), { recursive: true });
  await Promise.all(
    PHOTO_SIZES.map((size) => writeFile(getFilePath(settings, photo, size), contents[size])),
  );
}

export async function readPhotoFile(settings: Settings, photo: PhotoKey, size: PhotoSize) {
  const content = await readFile(getFilePath(settings, photo, size)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? createNotFoundError('photo') : error;
    },
  );
  return { content, contentType: `image/${FORMAT_BY_SIZE[size]}` };
}

export async function deletePhotoFiles(settings: Settings, photo: PhotoKey): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map((size) => rm(getFilePath(settings, photo, size), { force: true })),
  );
}
