import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { and, desc, eq } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isPostVisibleTo, isUserVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { isListingActive } from '../listings/conditions';
import { listingCard } from '../listings/listingCard';
import { listings } from '../listings/tables';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { createNotFoundError } from '../platform/errors';

export async function listMemberListings(
  { db }: Context,
  user: SessionUser,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<ListingCard>> {
  const visibleCount = await db.$count(users, and(eq(users.id, memberId), isUserVisibleTo(user)));
  if (visibleCount === 0) throw createNotFoundError('member');

  const rows = await db
    .select({ card: listingCard, publishedAt: listings.publishedAt })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        eq(listings.ownerId, memberId),
        isListingActive,
        isPostVisibleTo(user, listings),
        buildBeforeCursorCondition(cursor, listings.publishedAt, listings.id),
      ),
    )
    .orderBy(desc(listings.publishedAt), desc(listings.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => row.card,
    (row) => [row.publishedAt, row.card.id],
  );
}
