import type { AccessLevel } from '@quadside/core/common';
import { findSessionUser, type SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import {
  createForbiddenError,
  createSuspendedError,
  createUnauthenticatedError,
} from '../platform/errors';

/** Returns the user of session `token`. Throws unless that user has `accessLevel`. */
export async function authorizeToken(
  context: Context,
  token: unknown,
  accessLevel: Exclude<AccessLevel, 'public'>,
): Promise<SessionUser> {
  const user = typeof token === 'string' ? await findSessionUser(context, token) : undefined;
  if (!user) throw createUnauthenticatedError();
  if (accessLevel === 'session') return user;

  if (user.suspended) throw createSuspendedError();
  if (!user.hasProfile)
    throw createForbiddenError('profile_required', 'Finish your profile to continue.');
  if (accessLevel === 'moderator' && user.role !== 'moderator') {
    throw createForbiddenError('moderator_required', 'Only moderators can do this.');
  }
  return user;
}
