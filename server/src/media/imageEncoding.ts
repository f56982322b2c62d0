import { PHOTO_MAX_EDGE_PX } from '@quadside/core/media';
import sharp, { type Metadata } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { ApiError } from '../platform/errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_MEGAPIXELS = 210;
const THUMBNAIL_EDGE_PX = 480;
const THUMBHASH_EDGE_PX = 32;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

export interface EncodedPhoto {
  width: number;
  height: number;
  thumbhash: string;
  full: Buffer;
  thumbnail: Buffer;
}

function throwUnreadableError(): never {
  throw new ApiError(
    400,
    'unreadable_photo',
    "This file isn't a photo that we can open. Use a JPEG, PNG or WebP.",
  );
}

function assertSupportedImage({ format, compression, width, height }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) {
    const heifName = compression === 'av1' ? 'AVIF' : 'HEIC';
    const formatName = format === 'heif' ? heifName : format.toUpperCase();
    throw new ApiError(
      415,
      'unsupported_photo_format',
      `${formatName} files aren't supported. Use a JPEG, PNG or WebP.`,
    );
  }
  if (width * height > MAX_INPUT_MEGAPIXELS * 1e6) {
    const message = `This photo is ${width} × ${height} pixels. The limit is ${MAX_INPUT_MEGAPIXELS} megapixels.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
}

function downscaleImage(input: Buffer, maxEdgePx: number) {
  return sharp(input, { autoOrient: true, failOn: 'error' }).resize(maxEdgePx, maxEdgePx, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** Rotates `input` upright, downscales it and re-encodes it, which drops all metadata. */
export async function encodePhoto(input: Buffer): Promise<EncodedPhoto> {
  // Reading metadata parses only the header, so an oversized image is refused before decoding.
  assertSupportedImage(
    await sharp(input, { limitInputPixels: false }).metadata().catch(throwUnreadableError),
  );

  const { data: full, info } = await downscaleImage(input, PHOTO_MAX_EDGE_PX)
    .flatten({ background: 'white' })
    // Optimised coding would buffer the whole image, for a file that is only slightly smaller.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  const { width, height } = info;

  // A JPEG decodes directly to a smaller size, so these two never hold all of its pixels.
  const thumbnail = await downscaleImage(full, THUMBNAIL_EDGE_PX)
    .webp({ quality: 65, effort: 2 })
    .toBuffer();
  const preview = await downscaleImage(full, THUMBHASH_EDGE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(preview.info.width, preview.info.height, preview.data);
  return { width, height, thumbhash: Buffer.from(hash).toString('base64'), full, thumbnail };
}
