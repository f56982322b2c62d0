import { type Coordinates, getDistanceKm } from '@quadside/core/common';
import {
  isFreeListing,
  type ListingInput,
  type ListingStatus,
  type OwnListing,
} from '@quadside/core/listings';
import { eq } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import { getCampus } from '../campuses/campuses';
import { type Context, runTransaction } from '../context';
import { replacePublicPhotos } from '../media/attachments';
import { flagProhibitedPost } from '../moderation/reports/reports';
import { getFirstRow } from '../platform/database';
import { createConflictError, createFieldError } from '../platform/errors';
import { replaceBlockedDates } from './blockedDates';
import { assertCanUnpublish, assertEditable } from './lifecycle';
import { lockOwnListing, toOwnListing } from './ownListings';
import { type ListingRow, listings } from './tables';

/** Maps `input` to columns, and clears those that do not apply to its type and category. */
export function toListingColumns(input: ListingInput) {
  const { type, title, description, category, condition, unitPriceCents, meetSpot } = input;
  const rental = input.type === 'rental' ? input : undefined;
  const textbook = category === 'textbooks' ? input : undefined;
  return {
    type,
    title,
    description,
    category,
    condition,
    unitPriceCents,
    courseCode: textbook?.courseCode ?? null,
    isbn: textbook?.isbn ?? null,
    depositCents: rental?.depositCents ?? null,
    minDays: rental?.minDays ?? null,
    maxDays: rental?.maxDays ?? null,
    meetLat: meetSpot?.lat ?? null,
    meetLng: meetSpot?.lng ?? null,
    meetLabel: meetSpot?.label ?? null,
  };
}

async function assertNearCampus(context: Context, campusId: string, point: Coordinates) {
  const { center, radiusKm } = await getCampus(context, campusId);
  if (getDistanceKm(center, point) > radiusKm)
    throw createFieldError({ meetSpot: `Choose a spot within ${radiusKm} km of campus.` });
}

async function assertPayoutsEnabled(context: Context, userId: string) {
  const { payoutsEnabled } = await getUser(context, userId);
  if (payoutsEnabled) return;
  throw context.payments
    ? createConflictError('payout_setup_required', 'Set up payouts first, so you can be paid.')
    : createConflictError(
        'payments_unavailable',
        'Paying in the app is turned off, so only free items can be published.',
      );
}

function getSavedStatus(previous: ListingRow, input: ListingInput): ListingStatus {
  if (input.isDraft) return 'draft';
  return previous.status === 'draft' ? 'active' : previous.status;
}

/** Creates or replaces listing `listingId`. A repeated request updates the same row. */
export function saveListing(
  context: Context,
  user: SessionUser,
  listingId: string,
  input: ListingInput,
): Promise<OwnListing> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const columns = toListingColumns(input);
    await db
      .insert(listings)
      .values({
        ...columns,
        id: listingId,
        ownerId: user.id,
        campusId: user.campusId,
        status: 'draft',
        photos: [],
        createdAt: clock.now(),
      })
      .onConflictDoNothing();
    const previous = await lockOwnListing(transaction, user, listingId);

    assertEditable(previous);
    if (previous.publishedAt && previous.type !== input.type)
      throw createFieldError({
        type: 'To switch between selling and renting, post a new listing.',
      });
    if (input.isDraft) {
      await assertCanUnpublish(transaction, previous);
    } else {
      await assertNearCampus(transaction, user.campusId, input.meetSpot);
      if (!isFreeListing(columns)) await assertPayoutsEnabled(transaction, user.id);
    }

    const blockedDates = input.type === 'rental' ? input.blockedDates : [];
    await replaceBlockedDates(transaction, user, listingId, blockedDates);
    const photos = await replacePublicPhotos(transaction, user.id, listingId, input.photoIds);
    const saved = getFirstRow(
      await db
        .update(listings)
        .set({
          ...columns,
          photos,
          status: getSavedStatus(previous, input),
          publishedAt: previous.publishedAt ?? (input.isDraft ? null : clock.now()),
        })
        .where(eq(listings.id, listingId))
        .returning(),
    );
    await flagProhibitedPost(transaction, { type: 'listing', id: listingId });
    return toOwnListing(saved);
  });
}
