import { getCalendarDate, getEndOfDate } from '@quadside/core/common';
import type { Housing, HousingInput } from '@quadside/core/housing';
import { and, eq } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { type Context, runTransaction } from '../context';
import { detachPhotos, replacePublicPhotos } from '../media/attachments';
import { flagProhibitedPost } from '../moderation/reports/reports';
import { createConflictError, createFieldError, createNotFoundError } from '../platform/errors';
import { getHousing, isOwnedBy } from './browsing';
import { emitHousingUpdate } from './events';
import { resolveLocation } from './location';
import { housingListings, type HousingRow } from './tables';

async function lockOwnPost(
  { db }: Context,
  user: SessionUser,
  housingId: string,
): Promise<HousingRow> {
  const [post] = await db
    .select()
    .from(housingListings)
    .where(and(eq(housingListings.id, housingId), isOwnedBy(user)))
    .for('no key update');
  if (!post) throw createNotFoundError('place');
  return post;
}

function assertNotHidden(post: HousingRow): void {
  if (post.status === 'hidden')
    throw createConflictError(
      'housing_hidden',
      "A moderator hid this place, so it can't be changed.",
    );
}

async function updatePost(transaction: Context, post: HousingRow, changes: Partial<HousingRow>) {
  await transaction.db.update(housingListings).set(changes).where(eq(housingListings.id, post.id));
  emitHousingUpdate(transaction, post.campusId);
}

/** Publishes or edits a post. The client generates `housingId`, so a retry creates no duplicate. */
export async function saveHousing(
  context: Context,
  user: SessionUser,
  housingId: string,
  { photoIds, address, placeId, pin, ...details }: HousingInput,
): Promise<Housing> {
  const now = context.clock.now();
  const { endDate } = details;
  if (endDate !== null && endDate < getCalendarDate(now, user.timeZone))
    throw createFieldError({ endDate: 'The end date has already passed.' });

  const fields = {
    ...details,
    ...(await resolveLocation(context, user.campusId, { address, placeId, pin })),
    expiryDueAt: endDate === null ? null : getEndOfDate(endDate, user.timeZone),
  };
  return runTransaction(context, async (transaction) => {
    const identity = { id: housingId, ownerId: user.id, campusId: user.campusId, createdAt: now };
    await transaction.db
      .insert(housingListings)
      .values({ ...fields, ...identity, status: 'active', photos: [] })
      .onConflictDoNothing();
    const post = await lockOwnPost(transaction, user, housingId);
    assertNotHidden(post);

    const photos = await replacePublicPhotos(transaction, user.id, housingId, photoIds);
    await updatePost(transaction, post, { ...fields, photos });
    await flagProhibitedPost(transaction, { type: 'housing', id: housingId });
    return getHousing(transaction, user, housingId);
  });
}

export function setHousingStatus(
  context: Context,
  user: SessionUser,
  housingId: string,
  status: 'active' | 'taken',
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const post = await lockOwnPost(transaction, user, housingId);
    assertNotHidden(post);
    await updatePost(transaction, post, { status });
  });
}

/** Keeps the row, because threads and reports reference it. */
export function deleteHousing(
  context: Context,
  user: SessionUser,
  housingId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const post = await lockOwnPost(transaction, user, housingId);
    await updatePost(transaction, post, { status: 'deleted', photos: [] });
    await detachPhotos(transaction, [housingId]);
  });
}
