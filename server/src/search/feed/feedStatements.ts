import { PAGE_SIZE } from '@quadside/core/common';
import type { SortOrder } from '@quadside/core/search';
import { type SQL, sql } from 'drizzle-orm';
import { type Database, definePreparedQuery } from '../../platform/database';
import type { Filter } from '../filters';
import { listingSearchVector, listingTitleVector } from '../listingVectors';
import { toTsquery } from '../textQuery';
import { FEED_ORDERS } from './feedOrder';
import { buildBrowseSql, buildSearchSql, toLiteral } from './feedSql';

// SQL arrays start at index 1.
const LAST_INDEX = toLiteral(PAGE_SIZE);

const wholeWords = toTsquery(sql.placeholder('wholeWords'));
const prefixes = toTsquery(sql.placeholder('prefixes'));
const matchesAnywhere = sql`${listingSearchVector} @@ ${prefixes}`;

/** Best first. Listings of the same tier are ordered newest first. */
export const RELEVANCE_TIERS = [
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

/** The statement returns one row, with the whole page as JSON text. */
function prepareStatement(db: Database, shape: QueryShape, name: string) {
  // A price range can select any share of the listings. An unnamed statement is planned for each.
  const hasPriceRange = shape.filters.some((filter) => filter.name === 'price');
  return db
    .select({
      cardsJson: sql<string>`coalesce(to_json((array_agg(card))[:${LAST_INDEX}])::text, '[]')`,
      hasNextPage: sql<boolean>`count(*) > ${LAST_INDEX}`,
      lastTier: sql`(array_agg(tier))[${LAST_INDEX}]`,
      lastSortValue: sql`(array_agg(sort_key))[${LAST_INDEX}]`.mapWith(
        FEED_ORDERS[shape.sort].column,
      ),
      lastId: sql`(array_agg(id))[${LAST_INDEX}]`,
    })
    .from(sql`(${buildFeedSql(shape)}) as page`)
    .prepare(hasPriceRange ? '' : name);
}

const getStatementsByName = definePreparedQuery(
  () => new Map<string, ReturnType<typeof prepareStatement>>(),
);

export function getFeedStatement(db: Database, shape: QueryShape) {
  const filterNames = shape.filters.map((filter) => filter.name);
  const name = [shape.hasText ? 'search' : 'browse', shape.sort, ...filterNames].join('_');
  const statementsByName = getStatementsByName(db);
  const statement = statementsByName.get(name) ?? prepareStatement(db, shape, name);
  statementsByName.set(name, statement);
  return statement;
}
