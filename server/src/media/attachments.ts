import type { Photo, PhotoVisibility } from '@quadside/core/media';
import { and, arrayContains, eq, inArray, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { definePreparedQuery } from '../platform/database';
import { createFieldError } from '../platform/errors';
import { photoAttachments, photos } from './tables';

export const photoColumns = {
  id: photos.id,
  width: photos.width,
  height: photos.height,
  thumbhash: photos.thumbhash,
  isPrivate: photos.isPrivate,
};

/** Who may download a private photo, besides its uploader. */
interface PhotoAudience {
  viewerIds?: string[];
  isVisibleToModerators?: boolean;
}

/** Record ids, or a subquery that selects them. */
type RecordIds = string[] | SQLWrapper;

/** Resolves client-supplied `photoIds` in order. Throws unless `ownerId` uploaded each with `visibility`. */
export async function getUploadedPhotos(
  { db }: Context,
  ownerId: string,
  photoIds: string[],
  visibility: PhotoVisibility,
): Promise<Photo[]> {
  if (photoIds.length === 0) return [];
  const rows = await db
    .select(photoColumns)
    .from(photos)
    .where(
      and(
        inArray(photos.id, photoIds),
        eq(photos.ownerId, ownerId),
        eq(photos.isPrivate, visibility === 'private'),
      ),
    )
    // The lock makes the cleanup sweep skip these photos until the caller's transaction ends.
    .for('key share');
  return photoIds.map((photoId) => {
    const photo = rows.find((row) => row.id === photoId);
    if (!photo)
      throw createFieldError({
        photoIds: 'One of the photos has expired. Remove it and add it again.',
      });
    return photo;
  });
}

const getAttachQuery = definePreparedQuery((db) =>
  db
    .insert(photoAttachments)
    .values({
      recordId: sql.placeholder('recordId'),
      // unnest() makes this statement insert one row for each id.
      photoId: sql`unnest(${sql.placeholder('photoIds')}::uuid[])`,
      viewerIds: sql.placeholder('viewerIds'),
      isVisibleToModerators: sql.placeholder('isVisibleToModerators'),
    })
    .onConflictDoNothing()
    .prepare('attach_photos'),
);

/** Records that `recordId` shows `attachedPhotos`. */
export async function attachPhotos(
  { db }: Context,
  recordId: string,
  attachedPhotos: Photo[],
  { viewerIds = [], isVisibleToModerators = false }: PhotoAudience = {},
): Promise<void> {
  if (attachedPhotos.length === 0) return;
  const photoIds = attachedPhotos.map((photo) => photo.id);
  await getAttachQuery(db).execute({ recordId, photoIds, viewerIds, isVisibleToModerators });
}

/** Removes the attachments of `recordIds`. The next sweep deletes photos that have none left. */
export async function detachPhotos({ db, clock }: Context, recordIds: RecordIds): Promise<void> {
  const detached = db
    .$with('detached')
    .as(
      db
        .delete(photoAttachments)
        .where(inArray(photoAttachments.recordId, recordIds))
        .returning({ photoId: photoAttachments.photoId }),
    );
  await db
    .with(detached)
    .update(photos)
    .set({ cleanupDueAt: clock.now() })
    .where(inArray(photos.id, db.select().from(detached)));
}

/** Makes the public uploads `photoIds` the only photos of `recordId`, and returns them in order. */
export async function replacePublicPhotos(
  transaction: Context,
  ownerId: string,
  recordId: string,
  photoIds: string[],
): Promise<Photo[]> {
  const uploadedPhotos = await getUploadedPhotos(transaction, ownerId, photoIds, 'public');
  await detachPhotos(transaction, [recordId]);
  await attachPhotos(transaction, recordId, uploadedPhotos);
  return uploadedPhotos;
}

/** Lets the campus's moderators download the private photos of `recordIds`. */
export async function sharePhotosWithModerators(
  { db }: Context,
  recordIds: RecordIds,
): Promise<void> {
  await db
    .update(photoAttachments)
    .set({ isVisibleToModerators: true })
    .where(inArray(photoAttachments.recordId, recordIds));
}

export async function canViewPrivatePhoto(
  { db }: Context,
  user: SessionUser,
  photoId: string,
): Promise<boolean> {
  const isModerator = user.role === 'moderator' && !user.suspended;
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .leftJoin(photoAttachments, eq(photoAttachments.photoId, photos.id))
    .where(
      and(
        eq(photos.id, photoId),
        eq(photos.campusId, user.campusId),
        or(
          eq(photos.ownerId, user.id),
          arrayContains(photoAttachments.viewerIds, [user.id]),
          isModerator ? eq(photoAttachments.isVisibleToModerators, true) : undefined,
        ),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
