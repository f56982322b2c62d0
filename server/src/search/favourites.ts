import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isPostVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { isListingPublished } from '../listings/conditions';
import { listingCard } from '../listings/listingCard';
import { listings } from '../listings/tables';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { createConflictError, createNotFoundError } from '../platform/errors';
import { favourites } from './tables';

const MAX_FAVOURITE_COUNT = 500;

/** A favourite stays listed while it is reserved or sold, so the member sees what became of it. */
function canBeFavouriteOf(user: SessionUser): SQL | undefined {
  return and(isListingPublished, isPostVisibleTo(user, listings));
}

export async function listFavourites(
  { db }: Context,
  user: SessionUser,
  cursor: string | undefined,
): Promise<Page<ListingCard>> {
  const rows = await db
    .select({ card: listingCard, addedAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(listings, eq(listings.id, favourites.listingId))
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        eq(favourites.userId, user.id),
        canBeFavouriteOf(user),
        buildBeforeCursorCondition(cursor, favourites.createdAt, favourites.listingId),
      ),
    )
    .orderBy(desc(favourites.createdAt), desc(favourites.listingId))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => row.card,
    (row) => [row.addedAt, row.card.id],
  );
}

export async function listFavouriteIds({ db }: Context, user: SessionUser): Promise<string[]> {
  const rows = await db
    .select({ id: listings.id })
    .from(favourites)
    .innerJoin(listings, eq(listings.id, favourites.listingId))
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(favourites.userId, user.id), canBeFavouriteOf(user)));
  return rows.map((row) => row.id);
}

export async function addFavourite(
  context: Context,
  user: SessionUser,
  listingId: string,
): Promise<void> {
  const { db, clock } = context;
  const [listing] = await db
    .select({ id: listings.id })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.id, listingId), canBeFavouriteOf(user)));
  if (!listing) throw createNotFoundError('listing');

  const otherIds = (await listFavouriteIds(context, user)).filter((id) => id !== listingId);
  if (otherIds.length >= MAX_FAVOURITE_COUNT) {
    throw createConflictError(
      'favourite_limit',
      `You can keep up to ${MAX_FAVOURITE_COUNT} favourites. Remove one first.`,
    );
  }
  await db
    .insert(favourites)
    .values({ userId: user.id, listingId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function removeFavourite(
  { db }: Context,
  user: SessionUser,
  listingId: string,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.userId, user.id), eq(favourites.listingId, listingId)));
}
