import type { ListingCard } from '@quadside/core/listings';
import type { FeedPage, FeedQuery, SortOrder } from '@quadside/core/search';
import { type SQL, sql } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { buildPage } from '../platform/cursor';
import { type Database, definePreparedQuery } from '../platform/database';
import { FEED_ORDERS, type FeedCursor, parseFeedCursor } from './feedOrder';
import { buildBrowseSql, buildSearchSql } from './feedSql';
import { buildFilters, type Filter } from './filters';
import { listingSearchVector, listingTitleVector } from './listingVectors';
import { correctSpelling } from './spelling';
import { buildTextQuery, toTsquery } from './textQuery';
import { getViewerValues } from './viewer';

const wholeWords = toTsquery(sql.placeholder('wholeWords'));
const prefixes = toTsquery(sql.placeholder('prefixes'));
const matchesAnywhere = sql`${listingSearchVector} @@ ${prefixes}`;

/** Best first. Listings of the same tier are ordered newest first. */
const RELEVANCE_TIERS = [
  sql`${listingTitleVector} @@ ${wholeWords}`,
  sql`${listingTitleVector} @@ ${prefixes}`,
  matchesAnywhere,
];

/** The parts of a request that determine its SQL. */
interface QueryShape {
  sort: SortOrder;
  hasText: boolean;
  filters: Filter[];
}

function buildFeedSql({ sort, hasText, filters }: QueryShape): SQL {
  const order = FEED_ORDERS[sort];
  if (!hasText) return buildBrowseSql(filters, order);
  return buildSearchSql(filters, order, sort === 'relevance' ? RELEVANCE_TIERS : [matchesAnywhere]);
}

function prepareStatement(db: Database, shape: QueryShape, name: string) {
  // A price range can select any share of the listings. An unnamed statement is planned for each.
  const hasPriceRange = shape.filters.some((filter) => filter.name === 'price');
  return db
    .select({
      card: sql<ListingCard>`card`,
      tier: sql<number>`tier`,
      sortValue: sql<string | number>`sort_value`,
    })
    .from(sql`(${buildFeedSql(shape)}) as page`)
    .prepare(hasPriceRange ? '' : name);
}

const getStatementsByName = definePreparedQuery(
  () => new Map<string, ReturnType<typeof prepareStatement>>(),
);

function getStatement(db: Database, shape: QueryShape) {
  const filterNames = shape.filters.map((filter) => filter.name);
  const name = [shape.hasText ? 'search' : 'browse', shape.sort, ...filterNames].join('_');
  const statementsByName = getStatementsByName(db);
  const statement = statementsByName.get(name) ?? prepareStatement(db, shape, name);
  statementsByName.set(name, statement);
  return statement;
}

async function queryFeedPage(
  { db, clock }: Context,
  user: SessionUser,
  query: FeedQuery,
  [cursorTier, sortValue, cursorId, correctedText]: FeedCursor,
): Promise<FeedPage> {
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

  const statement = getStatement(db, { sort: query.sort, hasText: Boolean(text), filters });
  const page = buildPage(
    await statement.execute(values),
    (row) => row.card,
    (row): FeedCursor => [row.tier, row.sortValue, row.card.id, correctedText],
  );
  return { ...page, correctedText };
}

/** Returns one page of the feed. Text that matches nothing is retried with its typos corrected. */
export async function searchListings(
  context: Context,
  user: SessionUser,
  query: FeedQuery,
): Promise<FeedPage> {
  const cursor = parseFeedCursor(query.cursor, FEED_ORDERS[query.sort]);
  const page = await queryFeedPage(context, user, query, cursor);
  if (page.items.length > 0 || !query.text || query.cursor !== undefined) return page;

  const correctedText = await correctSpelling(context, user, query.text);
  if (correctedText === undefined) return page;
  const [tier, sortValue, id] = cursor;
  const correctedPage = await queryFeedPage(context, user, query, [
    tier,
    sortValue,
    id,
    correctedText,
  ]);
  return correctedPage.items.length > 0 ? correctedPage : page;
}
