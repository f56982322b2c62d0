import { getPhotoPath, mediaEndpoints } from '@quadside/core/media';
import type { Context } from '../context';
import { createNotFoundError, createSuspendedError } from '../platform/errors';
import type { Registry } from '../registry';
import { canViewPrivatePhoto } from './attachments';
import { deleteUnusedPhotos } from './cleanup';
import { encodePhoto } from './imageEncoding';
import { readPhotoFile } from './photoFiles';
import { readUploadedFile, savePhoto } from './uploads';

export function registerMedia(registry: Registry, context: Context): void {
  const { settings } = context;

  registry.addRoute(mediaEndpoints.uploadPhoto, async ({ user, query, request }) => {
    if (user.suspended) throw createSuspendedError();
    const encoded = await encodePhoto(await readUploadedFile(request));
    const photo = await savePhoto(context, user, encoded, query.visibility);
    return { ...photo, url: settings.publicUrl + getPhotoPath(photo, 'full') };
  });

  registry.addRawRoute(mediaEndpoints.getPublicPhoto, async ({ params }, reply) => {
    const file = await readPhotoFile(settings, { id: params.id, isPrivate: false }, params.size);
    return reply
      .type(file.contentType)
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(file.content);
  });

  registry.addRawRoute(mediaEndpoints.getPrivatePhoto, async ({ user, params }, reply) => {
    if (!(await canViewPrivatePhoto(context, user, params.id))) throw createNotFoundError('photo');
    const file = await readPhotoFile(settings, { id: params.id, isPrivate: true }, params.size);
    return reply
      .type(file.contentType)
      .header('cache-control', 'private, no-cache')
      .send(file.content);
  });

  registry.addSweep('delete_unused_photos', () => deleteUnusedPhotos(context));
}
