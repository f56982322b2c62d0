import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import type { Photo, PhotoVisibility } from '@quadside/core/media';
import type { UserRow } from '@quadside/server/accounts/tables';
import type { Context } from '@quadside/server/context';
import { type EncodedPhoto, encodePhoto } from '@quadside/server/media/imageEncoding';
import { savePhoto } from '@quadside/server/media/uploads';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../../node_modules/.cache/seed-pictures', import.meta.url),
);
const BACKGROUNDS = ['#FDE7D6', '#DCF0E4', '#E7E2FB', '#DAEAFA', '#FCE1EA', '#FBF1CC'];

interface Picture {
  /** One to three names from @iconify-json/fluent-emoji, drawn side by side. */
  icons: string[];
  /** Any integer. It selects one of the background colours. */
  backgroundIndex: number;
}

function buildSvg({ icons, backgroundIndex }: Picture): string {
  // The icon set is large, so it is loaded only on a cache miss.
  const iconSet: {
    icons: Record<string, { body: string }>;
  } = require('@iconify-json/fluent-emoji/icons.json');
  const iconSize = Math.min(440, 660 / icons.length);
  const shapes = icons.map((name, index) => {
    const icon = iconSet.icons[name];
    if (!icon) throw new Error(`Unknown fluent-emoji icon "${name}"`);
    const x = 450 + iconSize * (index - icons.length / 2);
    return `<svg x="${x}" y="${390 - iconSize / 2}" width="${iconSize}" height="${iconSize}" viewBox="0 0 32 32">${icon.body}</svg>`;
  });
  const background = `<rect width="900" height="780" fill="${BACKGROUNDS[backgroundIndex % BACKGROUNDS.length]}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="780">${background}${shapes.join('')}</svg>`;
}

/** Rendering is slow, so the result is cached on disk. */
export async function renderPicture(picture: Picture): Promise<EncodedPhoto> {
  const cachePath = join(
    CACHE_DIRECTORY,
    `${picture.icons.join('+')}-${picture.backgroundIndex % BACKGROUNDS.length}`,
  );
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath));

  const encoded = await encodePhoto(
    await sharp(Buffer.from(buildSvg(picture)))
      .png({ compressionLevel: 0 })
      .toBuffer(),
  );
  // The rename is atomic, so a concurrent process never reads a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(encoded));
  await rename(temporaryPath, cachePath);
  return encoded;
}

/** Fills the cache in parallel. The seed's own uploads run one at a time, in its transaction. */
export async function prerenderPictures(pictures: Picture[]): Promise<void> {
  await Promise.all(pictures.map(renderPicture));
}

/** Stores `picture` as an upload of `owner`. The caller attaches it to a record. */
export async function uploadPicture(
  context: Context,
  owner: UserRow,
  picture: Picture,
  visibility: PhotoVisibility = 'public',
): Promise<Photo> {
  return savePhoto(context, owner, await renderPicture(picture), visibility);
}
