import { z } from 'zod';
import { buildEndpointPath, defineEndpoint, formatCount, idSchema } from '../common';

export const PHOTO_MAX_EDGE_PX = 1600;
export const PHOTO_MAX_BYTES = 25 * 1024 * 1024;
export const UNUSED_PHOTO_RETENTION_DAYS = 30;
export const MAX_PHOTO_COUNT = 8;
export const PHOTO_LIMIT_MESSAGE = `You can add up to ${MAX_PHOTO_COUNT} photos.`;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const photoVisibilitySchema = z.enum(['public', 'private']);
export type PhotoVisibility = z.infer<typeof photoVisibilitySchema>;

export const photoSchema = z.object({
  id: idSchema,
  width: z.int(),
  height: z.int(),
  /** Base64 ThumbHash, rendered as the placeholder while the image loads. */
  thumbhash: z.string(),
  /** A private photo is served only with the session token of an entitled user. */
  isPrivate: z.boolean(),
});

export type Photo = z.infer<typeof photoSchema>;

/** Schema for an ordered list of uploaded photo ids. */
export function createPhotoIdsSchema(minCount: number) {
  return z
    .array(idSchema)
    .min(minCount, `Add at least ${formatCount(minCount, 'photo')}.`)
    .max(MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE)
    .refine((ids) => new Set(ids).size === ids.length, 'The same photo was added twice.');
}

const photoFileParamsSchema = z.object({ id: idSchema, size: z.enum(PHOTO_SIZES) });

export const mediaEndpoints = {
  uploadPhoto: defineEndpoint({
    method: 'POST',
    path: '/photos',
    summary: 'Upload one JPEG, PNG or WebP image as the multipart field `file`',
    // Profile setup uploads a photo before the user is a member.
    access: 'session',
    requestsPerMinute: 120,
    query: z.object({ visibility: photoVisibilitySchema }),
    response: photoSchema.extend({ url: z.url() }),
  }),
  getPublicPhoto: defineEndpoint({
    method: 'GET',
    path: '/photos/:id/:size',
    summary: 'Download a listing, housing or profile photo',
    access: 'public',
    requestsPerMinute: 100_000,
    params: photoFileParamsSchema,
  }),
  getPrivatePhoto: defineEndpoint({
    method: 'GET',
    path: '/private-photos/:id/:size',
    summary: 'Download a chat image, condition photo or dispute photo',
    access: 'session',
    params: photoFileParamsSchema,
  }),
};

export function getPhotoPath(photo: Pick<Photo, 'id' | 'isPrivate'>, size: PhotoSize): string {
  const endpoint = photo.isPrivate ? mediaEndpoints.getPrivatePhoto : mediaEndpoints.getPublicPhoto;
  return buildEndpointPath(endpoint, { id: photo.id, size });
}
