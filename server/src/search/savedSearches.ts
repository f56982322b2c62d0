import type { SavedSearch } from '@quadside/core/search';
import { and, desc, eq, gt, ne } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { listings } from '../listings/tables';
import { getFirstRow } from '../platform/database';
import { createConflictError, createNotFoundError } from '../platform/errors';
import { listMatches } from './savedSearchMatches';
import { savedSearches, type SavedSearchRow } from './tables';
import { buildTextQuery } from './textQuery';

const MAX_SAVED_SEARCH_COUNT = 20;

export async function listSavedSearches(
  context: Context,
  user: SessionUser,
): Promise<SavedSearch[]> {
  const rows = await context.db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.userId, user.id))
    .orderBy(desc(savedSearches.createdAt));

  const searches: SavedSearch[] = [];
  for (const { id, criteria, hasAlert, viewedAt } of rows) {
    const matches = await listMatches(context, user, criteria, gt(listings.publishedAt, viewedAt));
    const newestMatchPhoto = matches[0]?.card.coverPhoto ?? null;
    searches.push({ id, criteria, hasAlert, newMatchCount: matches.length, newestMatchPhoto });
  }
  return searches;
}

export async function saveSearch(
  { db, clock }: Context,
  user: SessionUser,
  { criteria, hasAlert }: Pick<SavedSearch, 'criteria' | 'hasAlert'>,
): Promise<{ id: string }> {
  const otherSearchCount = await db.$count(
    savedSearches,
    and(eq(savedSearches.userId, user.id), ne(savedSearches.criteria, criteria)),
  );
  if (otherSearchCount >= MAX_SAVED_SEARCH_COUNT) {
    throw createConflictError(
      'saved_search_limit',
      `You can save up to ${MAX_SAVED_SEARCH_COUNT} searches. Delete one under Me first.`,
    );
  }

  const now = clock.now();
  const textQuery = criteria.text ? buildTextQuery(criteria.text).prefixes : null;
  return getFirstRow(
    await db
      .insert(savedSearches)
      .values({ userId: user.id, criteria, textQuery, hasAlert, createdAt: now, viewedAt: now })
      .onConflictDoUpdate({
        target: [savedSearches.userId, savedSearches.criteria],
        set: { hasAlert },
      })
      .returning({ id: savedSearches.id }),
  );
}

export async function updateSavedSearch(
  { db }: Context,
  user: SessionUser,
  savedSearchId: string,
  changes: Partial<Pick<SavedSearchRow, 'hasAlert' | 'viewedAt'>>,
): Promise<void> {
  const { rowCount } = await db
    .update(savedSearches)
    .set(changes)
    .where(and(eq(savedSearches.id, savedSearchId), eq(savedSearches.userId, user.id)));
  if (rowCount === 0) throw createNotFoundError('saved search');
}

export async function deleteSavedSearch(
  { db }: Context,
  user: SessionUser,
  savedSearchId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(savedSearches)
    .where(and(eq(savedSearches.id, savedSearchId), eq(savedSearches.userId, user.id)));
  if (rowCount === 0) throw createNotFoundError('saved search');
}
