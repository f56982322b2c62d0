import type { Account, Profile } from '@quadside/core/accounts';
import { type Context, runTransaction } from '../context';
import { replacePublicPhotos } from '../media/attachments';
import { createNotFoundError, createSuspendedError } from '../platform/errors';
import type { SessionUser } from './sessions';
import { updateUserAndTier } from './trustTier';
import { getAccount, lockUser } from './users';

/** Replaces the profile of `user`. The first save records the acceptance of the community rules. */
export function saveProfile(
  context: Context,
  user: SessionUser,
  { displayName, programme, photoId }: Profile,
): Promise<Account> {
  return runTransaction(context, async (transaction) => {
    const { deletedAt, suspended, rulesAcceptedAt } = await lockUser(transaction, user.id);
    if (deletedAt) throw createNotFoundError('account');
    if (suspended) throw createSuspendedError();

    const photoIds = photoId ? [photoId] : [];
    const [photo = null] = await replacePublicPhotos(transaction, user.id, user.id, photoIds);
    await updateUserAndTier(transaction, user.id, {
      displayName,
      programme: programme || null,
      photo,
      rulesAcceptedAt: rulesAcceptedAt ?? transaction.clock.now(),
    });
    return getAccount(transaction, user.id);
  });
}
