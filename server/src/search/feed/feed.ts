import { PAGE_SIZE } from '@quadside/core/common';
import type { FeedQuery } from '@quadside/core/search';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { encodeCursor } from '../../platform/cursor';
import { getFirstRow } from '../../platform/database';
import { createPipelinedReader } from '../../platform/pipelinedReads';
import { buildFilters } from '../filters';
import { buildTextQuery } from '../textQuery';
import { FEED_ORDERS, type FeedCursor, parseFeedCursor } from './feedOrder';
import { getFeedStatement, listTiers } from './feedStatements';
import { correctSpelling } from './spelling';
import { getViewerValues } from './viewer';

// Each has its own connections, so a slow text search does not delay browsing.
const runBrowseRead = createPipelinedReader({ poolShare: 0.2 });
const runSearchRead = createPipelinedReader({ poolShare: 0.3 });

/** Reads tier after tier from the cursor, until the page is full and one more card exists. */
async function queryFeedPage(
  { db, clock }: Context,
  user: SessionUser,
  query: FeedQuery,
  [cursorTierIndex, cursorSortValue, cursorId, correctedText]: FeedCursor,
): Promise<{ json: string; isEmpty: boolean }> {
  const { sort } = query;
  const text = correctedText ?? query.text;
  const runRead = text ? runSearchRead : runBrowseRead;
  const filters = buildFilters(query, clock, user.timeZone);
  const sharedValues: Record<string, unknown> = Object.assign(
    { cursorId },
    getViewerValues(user),
    text ? buildTextQuery(text) : {},
    ...filters.map((filter) => filter.values),
  );

  const cardTexts: string[] = [];
  let cardCount = 0;
  let lastSortKey: unknown[] = [];
  let nextCursor: string | null = null;
  for (const [tierIndex, tier] of listTiers(sort, text).entries()) {
    if (tierIndex < cursorTierIndex) continue;
    const sortValue =
      tierIndex === cursorTierIndex ? cursorSortValue : FEED_ORDERS[sort].startValue;
    const values = { sortValue, maxCardCount: PAGE_SIZE - cardCount, ...sharedValues };
    const result = getFirstRow(
      await runRead(db, (connection) =>
        getFeedStatement(connection, { tier, sort, filters }).execute(values),
      ),
    );
    if (result.cardCount > 0) {
      cardTexts.push(result.cardsText);
      cardCount += result.cardCount;
      lastSortKey = [tierIndex, result.lastSortValue, result.lastId];
    }
    if (result.hasMoreCards) {
      nextCursor = encodeCursor([...lastSortKey, correctedText]);
      break;
    }
  }
  return {
    json: `{"items":[${cardTexts.join()}],"nextCursor":${JSON.stringify(nextCursor)},"correctedText":${JSON.stringify(correctedText)}}`,
    isEmpty: cardCount === 0,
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
  const [tierIndex, sortValue, id] = cursor;
  const correctedPage = await queryFeedPage(context, user, query, [
    tierIndex,
    sortValue,
    id,
    correctedText,
  ]);
  return correctedPage.isEmpty ? page.json : correctedPage.json;
}
