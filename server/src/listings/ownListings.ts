import type { MeetSpot } from '@quadside/core/campuses';
import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type {
  EditableListing,
  ListingStatus,
  OwnListing,
  OwnListingStatus,
} from '@quadside/core/listings';
import { and, count, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { createNotFoundError } from '../platform/errors';
import { listBlockedDates } from './blockedDates';
import { type ListingRow, listings } from './tables';

function isOwnedBy(user: SessionUser): SQL | undefined {
  return and(eq(listings.ownerId, user.id), ne(listings.status, 'deleted'));
}

export function findMeetSpot({
  meetLat,
  meetLng,
  meetLabel,
}: Pick<ListingRow, 'meetLat' | 'meetLng' | 'meetLabel'>): MeetSpot | null {
  if (meetLat === null || meetLng === null || meetLabel === null) return null;
  return { lat: meetLat, lng: meetLng, label: meetLabel };
}

export function toOwnListing(row: ListingRow): OwnListing {
  return {
    ...row,
    meetSpot: findMeetSpot(row),
    publishedAt: row.publishedAt?.toISOString() ?? null,
  };
}

/** Reads a listing of `user` and locks it until the transaction ends, which blocks checkouts. */
export async function lockOwnListing(
  { db }: Context,
  user: SessionUser,
  listingId: string,
): Promise<ListingRow> {
  const [row] = await db
    .select()
    .from(listings)
    .where(and(eq(listings.id, listingId), isOwnedBy(user)))
    .for('update');
  if (!row) throw createNotFoundError('listing');
  return row;
}

export async function getOwnListing(
  context: Context,
  user: SessionUser,
  listingId: string,
): Promise<EditableListing> {
  const [row] = await context.db
    .select()
    .from(listings)
    .where(and(eq(listings.id, listingId), isOwnedBy(user)));
  if (!row) throw createNotFoundError('listing');
  return { ...toOwnListing(row), blockedDates: await listBlockedDates(context, user, listingId) };
}

export async function listOwnListings(
  { db }: Context,
  user: SessionUser,
  { status, cursor }: { status: OwnListingStatus; cursor?: string },
): Promise<Page<OwnListing>> {
  const rows = await db
    .select()
    .from(listings)
    .where(
      and(
        isOwnedBy(user),
        eq(listings.status, status),
        buildBeforeCursorCondition(cursor, listings.createdAt, listings.id),
      ),
    )
    .orderBy(desc(listings.createdAt), desc(listings.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, toOwnListing, (row) => [row.createdAt, row.id]);
}

export function countOwnListings(
  { db }: Context,
  user: SessionUser,
): Promise<{ status: ListingStatus; count: number }[]> {
  return db
    .select({ status: listings.status, count: count() })
    .from(listings)
    .where(isOwnedBy(user))
    .groupBy(listings.status)
    .orderBy(listings.status);
}
