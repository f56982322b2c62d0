import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { isPostVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { listingCardColumns } from '../listings/listingCard';
import { listings } from '../listings/tables';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';

export async function listNewestListings(
  { db }: Context,
  user: SessionUser,
  condition: SQL,
  cursor: string | undefined,
): Promise<Page<ListingCard>> {
  const rows = await db
    .select({ card: listingCardColumns, publishedAt: listings.publishedAt })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        condition,
        eq(listings.status, 'active'),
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
