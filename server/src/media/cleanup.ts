import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { sweepRows } from '../sweeps';
import { deletePhotoFiles } from './photoFiles';
import { photoAttachments, photos } from './tables';

/** Checks each due photo, and deletes it if it has no attachment. */
export function deleteUnusedPhotos(context: Context): Promise<void> {
  const isDue = lte(photos.cleanupDueAt, context.clock.now());
  return sweepRows(context, { idColumn: photos.id, isDue }, async ({ db, settings }, photoId) => {
    const isPhoto = eq(photos.id, photoId);
    const [photo] = await db
      .select()
      .from(photos)
      .where(and(isPhoto, isDue))
      .for('update', { skipLocked: true });
    if (!photo) return;

    const attachmentCount = await db.$count(
      photoAttachments,
      eq(photoAttachments.photoId, photoId),
    );
    if (attachmentCount > 0) {
      await db.update(photos).set({ cleanupDueAt: null }).where(isPhoto);
    } else {
      await db.delete(photos).where(isPhoto);
      await deletePhotoFiles(settings, photo);
    }
  });
}

/** Makes the next sweep delete every unattached photo that `ownerId` uploaded. */
export async function schedulePhotoCleanup({ db, clock }: Context, ownerId: string): Promise<void> {
  await db.update(photos).set({ cleanupDueAt: clock.now() }).where(eq(photos.ownerId, ownerId));
}
