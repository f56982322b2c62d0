import { and, eq, inArray, lte, notExists } from 'drizzle-orm';
import { type Context, runTransaction } from '../context';
import { deletePhotoFiles } from './photoFiles';
import { photoAttachments, photos } from './tables';

const BATCH_SIZE = 500;

/** Checks up to BATCH_SIZE due photos and deletes those with no attachment. */
export function deleteUnusedPhotos(context: Context): Promise<void> {
  return runTransaction(context, async ({ db, clock, settings }) => {
    const duePhotos = await db
      .select({ id: photos.id })
      .from(photos)
      .where(lte(photos.cleanupDueAt, clock.now()))
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    if (duePhotos.length === 0) return;

    const isDue = inArray(
      photos.id,
      duePhotos.map((photo) => photo.id),
    );
    const isUnattached = notExists(
      db.select().from(photoAttachments).where(eq(photoAttachments.photoId, photos.id)),
    );
    const deletedPhotos = await db.delete(photos).where(and(isDue, isUnattached)).returning();
    await db.update(photos).set({ cleanupDueAt: null }).where(isDue);
    for (const photo of deletedPhotos) await deletePhotoFiles(settings, photo);
  });
}

/** Makes the next sweep delete every unattached photo that `ownerId` uploaded. */
export async function schedulePhotoCleanup({ db, clock }: Context, ownerId: string): Promise<void> {
  await db.update(photos).set({ cleanupDueAt: clock.now() }).where(eq(photos.ownerId, ownerId));
}
