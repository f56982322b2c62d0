import type { SortOrder } from '@quadside/core/search';
import { sql } from 'drizzle-orm';
import { createStatementCache, type Database } from '../../platform/database';
import type { Filter } from '../filters';
import { listingSearchVector, listingTitleVector } from '../listingVectors';
import { toTsquery } from '../textQuery';
import { FEED_ORDERS } from './feedOrder';
import { buildBrowseSql, buildSearchSql } from './feedSql';

const prefixes = toTsquery(sql.placeholder('prefixes'));
const titleHasWords = sql`${listingTitleVector} @@ ${toTsquery(sql.placeholder('wholeWords'))}`;
const titleHasPrefixes = sql`${listingTitleVector} @@ ${prefixes}`;
const listingHasPrefixes = sql`${listingSearchVector} @@ ${prefixes}`;

const MATCH_CONDITION_BY_TIER = {
  browse: undefined,
  words: titleHasWords,
  prefixes: sql`${titleHasPrefixes} and not (${titleHasWords})`,
  details: sql`${listingHasPrefixes} and not (${titleHasPrefixes})`,
  anywhere: listingHasPrefixes,
};

/** A feed lists one tier after another, each in the feed's sort order. */
type Tier = keyof typeof MATCH_CONDITION_BY_TIER;

export function listTiers(sort: SortOrder, text: string | undefined): Tier[] {
  if (!text) return ['browse'];
  return sort === 'relevance' ? ['words', 'prefixes', 'details'] : ['anywhere'];
}

/** The parts of a request that determine its SQL. */
interface QueryShape {
  tier: Tier;
  sort: SortOrder;
  filters: Filter[];
}

/** The statement returns one row, with up to `maxCardCount` cards as comma-separated JSON text. */
function prepareStatement(db: Database, { tier, sort, filters }: QueryShape, name: string) {
  const order = FEED_ORDERS[sort];
  const isMatch = MATCH_CONDITION_BY_TIER[tier];
  const page = isMatch ? buildSearchSql(filters, order, isMatch) : buildBrowseSql(filters, order);
  const cardCount = sql<number>`least(count(*), ${sql.placeholder('maxCardCount')})::integer`;
  // A price range can select any share of the listings. An unnamed statement is planned for each.
  const hasPriceRange = filters.some((filter) => filter.name === 'price');
  return db
    .select({
      cardCount,
      cardsText: sql<string>`array_to_string((array_agg(card))[:${cardCount}], ',')`,
      hasMoreCards: sql<boolean>`count(*) > ${cardCount}`,
      lastSortValue: sql`(array_agg(sort_key))[${cardCount}]`.mapWith(order.column),
      lastId: sql`(array_agg(id))[${cardCount}]`,
    })
    .from(sql`(${page}) as page`)
    .prepare(hasPriceRange ? '' : name);
}

const getStatement = createStatementCache<ReturnType<typeof prepareStatement>>();

export function getFeedStatement(db: Database, shape: QueryShape) {
  const name = [shape.tier, shape.sort, ...shape.filters.map((filter) => filter.name)].join('_');
  return getStatement(db, name, () => prepareStatement(db, shape, name));
}
