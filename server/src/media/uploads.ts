import { DAY_MS } from '@quadside/core/common';
import {
  type Photo,
  PHOTO_MAX_BYTES,
  type PhotoVisibility,
  UNUSED_PHOTO_RETENTION_DAYS,
} from '@quadside/core/media';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { getFirstRow } from '../platform/database';
import { ApiError, createFieldError } from '../platform/errors';
import { photoColumns } from './attachments';
import type { EncodedPhoto } from './imageEncoding';
import { writePhotoFiles } from './photoFiles';
import { photos } from './tables';

function createTooLargeError(): ApiError {
  return new ApiError(
    413,
    'photo_too_large',
    `Photos can be up to ${PHOTO_MAX_BYTES / 1024 / 1024} MB.`,
  );
}

/** Returns the content of the first file in a multipart `request`. */
export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > PHOTO_MAX_BYTES) throw createTooLargeError();
  try {
    const part = await request.file({ limits: { fileSize: PHOTO_MAX_BYTES, parts: 10 } });
    const content = await part?.toBuffer();
    if (content?.length) return content;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw createTooLargeError();
  }
  throw createFieldError({ file: "The photo didn't arrive. Try adding it again." });
}

export async function savePhoto(
  { db, clock, settings }: Context,
  owner: { id: string; campusId: string },
  encoded: EncodedPhoto,
  visibility: PhotoVisibility,
): Promise<Photo> {
  const { width, height, thumbhash } = encoded;
  const createdAt = clock.now();
  const cleanupDueAt = addMilliseconds(createdAt, UNUSED_PHOTO_RETENTION_DAYS * DAY_MS);
  // The row is inserted first, so the cleanup sweep also finds the files of an interrupted upload.
  const photo = getFirstRow(
    await db
      .insert(photos)
      .values({
        ownerId: owner.id,
        campusId: owner.campusId,
        width,
        height,
        thumbhash,
        isPrivate: visibility === 'private',
        createdAt,
        cleanupDueAt,
      })
      .returning(photoColumns),
  );
  await writePhotoFiles(settings, photo, encoded);
  return photo;
}
