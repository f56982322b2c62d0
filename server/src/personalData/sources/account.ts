import { DELETED_MEMBER_NAME } from '@quadside/core/accounts';
import { getPhotoPath } from '@quadside/core/media';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { sessions } from '../../accounts/tables';
import { updateUserAndTier } from '../../accounts/trustTier';
import { getUser } from '../../accounts/users';
import { detachPhotos } from '../../media/attachments';
import { schedulePhotoCleanup } from '../../media/cleanup';
import { photos } from '../../media/tables';
import type { PersonalDataSource } from '../personalDataSource';

export const accountSource: PersonalDataSource = {
  userColumns: [sessions.userId, photos.ownerId],

  async exportRecords(context, user) {
    const { db, settings } = context;
    const { unsubscribeToken, ...account } = await getUser(context, user.id);
    const uploadedPhotos = await db
      .select({ id: photos.id, isPrivate: photos.isPrivate, createdAt: photos.createdAt })
      .from(photos)
      .where(eq(photos.ownerId, user.id));
    return {
      account: [account],
      sessions: await db
        .select({ expiresAt: sessions.expiresAt })
        .from(sessions)
        .where(eq(sessions.userId, user.id)),
      photos: uploadedPhotos.map((photo) => ({
        ...photo,
        url: settings.publicUrl + getPhotoPath(photo, 'full'),
      })),
    };
  },

  async eraseRecords(transaction, userId) {
    await updateUserAndTier(transaction, userId, {
      email: null,
      displayName: DELETED_MEMBER_NAME,
      photo: null,
      programme: null,
      role: 'member',
      payoutAccountId: null,
      payoutsEnabled: false,
      rulesAcceptedAt: null,
      unsubscribeToken: randomUUID(),
      deletedAt: transaction.clock.now(),
    });
    await detachPhotos(transaction, [userId]);
    await schedulePhotoCleanup(transaction, userId);
    await transaction.db.delete(sessions).where(eq(sessions.userId, userId));
    transaction.realtime.disconnect(`user:${userId}`);
  },
};
