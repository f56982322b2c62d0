import type { FeedQuery } from '@quadside/core/search';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { encodeCursor } from '../../platform/cursor';
import { getFirstRow } from '../../platform/database';
import { buildFilters } from '../filters';
import { buildTextQuery } from '../textQuery';
import { FEED_ORDERS, type FeedCursor, parseFeedCursor } from './feedOrder';
import { getFeedStatement, RELEVANCE_TIERS } from './feedStatements';
import { correctSpelling } from './spelling';
import { getViewerValues } from './viewer';

async function queryFeedPage(
  { db, clock }: Context,
  user: SessionUser,
  query: FeedQuery,
  [cursorTier, sortValue, cursorId, correctedText]: FeedCursor,
): Promise<{ json: string; isEmpty: boolean }> {
  const text = correctedText ?? query.text;
  const filters = buildFilters(query, clock, user.timeZone);
  const { startValue } = FEED_ORDERS[query.sort];
  const values: Record<string, unknown> = Object.assign(
    { cursorTier, cursorId },
    getViewerValues(user),
    text ? buildTextQuery(text) : {},
    ...filters.map((filter) => filter.values),
  );
  for (const tier of RELEVANCE_TIERS.keys())
    values[`sortValue${tier}`] = tier === cursorTier ? sortValue : startValue;

  const statement = getFeedStatement(db, { sort: query.sort, hasText: Boolean(text), filters });
  const page = getFirstRow(await statement.execute(values));
  const nextCursor = page.hasNextPage
    ? encodeCursor([page.lastTier, page.lastSortValue, page.lastId, correctedText])
    : null;
  return {
    json: `{"items":${page.cardsJson},"nextCursor":${JSON.stringify(nextCursor)},"correctedText":${JSON.stringify(correctedText)}}`,
    isEmpty: page.cardsJson === '[]',
  };
}

/**
 * Returns a `FeedPage` as JSON text. This is the busiest route, so PostgreSQL serializes the cards
 * and they are never parsed here. Text that matches nothing is retried with its typos corrected.
 */
export async function searchListings(
  context: Context,
  user: SessionUser,
  query: FeedQuery,
): Promise<string> {
  const cursor = parseFeedCursor(query.cursor, FEED_ORDERS[query.sort]);
  const page = await queryFeedPage(context, user, query, cursor);
  if (!page.isEmpty || !query.text || query.cursor !== undefined) return page.json;

  const correctedText = await correctSpelling(context, user, query.text);
  if (correctedText === undefined) return page.json;
  const [tier, sortValue, id] = cursor;
  const correctedPage = await queryFeedPage(context, user, query, [
    tier,
    sortValue,
    id,
    correctedText,
  ]);
  return correctedPage.isEmpty ? page.json : correctedPage.json;
}
