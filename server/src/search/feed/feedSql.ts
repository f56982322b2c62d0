import { PAGE_SIZE } from '@quadside/core/common';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { isPostVisibleTo } from '../../accounts/visibility';
import { isListingActive } from '../../listings/conditions';
import { listingCardColumns } from '../../listings/listingCard';
import { listings } from '../../listings/tables';
import { selectAsJson } from '../../platform/jsonRow';
import { type Filter, passesFilters } from '../filters';
import type { FeedOrder } from './feedOrder';
import { isOwnerVisible, viewer } from './viewer';

/** The most text matches that one tier sorts. With more, it scans an index in feed order. */
export const MAX_SORTED_MATCH_COUNT = 300;

export const toLiteral = (integer: number) => sql.raw(String(integer));

// With a limit that is a parameter, PostgreSQL would plan the statement on every execution.
const ROW_LIMIT = toLiteral(PAGE_SIZE + 1);
const MATCH_LIMIT = toLiteral(MAX_SORTED_MATCH_COUNT + 1);

const { placeholder } = sql;

const cardJson = selectAsJson(listingCardColumns);

function buildOrderByClause({ isDescending }: FeedOrder, sortKey: SQLWrapper, id: SQLWrapper): SQL {
  return isDescending ? sql`${sortKey} desc, ${id} desc` : sql`${sortKey}, ${id}`;
}

/**
 * Each tier has its own `sortValue`, because the tiers after the cursor's start from the top. The
 * subquery hides that value from the planner, which then reuses one plan for every page.
 */
function isAfterCursor({ column, isDescending }: FeedOrder, tier: number): SQL {
  const sortValue = sql`(select ${placeholder(`sortValue${tier}`)}::${sql.raw(column.getSQLType())})`;
  const operator = sql.raw(isDescending ? '<' : '>');
  return sql`(${column}, ${listings.id}) ${operator} (${sortValue}, ${placeholder('cursorId')})`;
}

/** Applies `condition` row by row. The planner can neither use an index for it nor estimate it. */
function toRowFilter(condition: SQL): SQL {
  return sql`coalesce(${condition}, false)`;
}

/** Selects one page of listings without a text search. */
export function buildBrowseSql(filters: Filter[], order: FeedOrder): SQL {
  return sql`select ${cardJson} as card, 0 as tier, ${order.column} as sort_key, ${listings.id}
    from ${listings} join ${users} on ${users.id} = ${listings.ownerId}
    where ${passesFilters(filters)}
      and ${isAfterCursor(order, 0)}
      and ${isPostVisibleTo(viewer, listings)}
    order by ${buildOrderByClause(order, order.column, listings.id)}
    limit ${ROW_LIMIT}`;
}

/**
 * Selects the keys of one page of one tier. Rare words are read from the text index and sorted.
 * Common words fill a page sooner from the index of `order`. Only one of the two branches runs.
 */
function buildTierSql(filters: Filter[], order: FeedOrder, tier: number, isInTier: SQL): SQL {
  const selection = sql`select id, owner_id, ${order.column} as sort_key from ${listings}`;
  const isInScope = sql`${listings.campusId} = ${viewer.campusId}
    and ${passesFilters(filters)}
    and ${isAfterCursor(order, tier)}`;
  const hasManyMatches = sql`(select count(*) = ${MATCH_LIMIT} from sample)`;
  const ordering = buildOrderByClause(order, sql`sort_key`, sql`id`);
  // `offset 0` keeps the visibility check above the sort, so it stops when the page is full.
  return sql`with
    text_matches as materialized (
      ${selection} where ${isListingActive} and ${isInTier} and ${toRowFilter(isInScope)}
    ),
    sample as materialized (select * from text_matches limit ${MATCH_LIMIT})
    (
      select * from (select * from sample order by ${ordering} offset 0) as sorted
      where not ${hasManyMatches} and ${isOwnerVisible(sql`sorted.owner_id`)}
      order by ${ordering} limit ${ROW_LIMIT}
    ) union all (
      ${selection}
      where ${hasManyMatches} and ${isInScope}
        and ${toRowFilter(sql`${isInTier} and ${isOwnerVisible(listings.ownerId)}`)}
      order by ${ordering} limit ${ROW_LIMIT}
    )`;
}

/**
 * Selects one page of a text search. `matchConditions` define the tiers, best first, and each must
 * match a superset of the one before. A tier runs only if the earlier ones left the page unfilled.
 */
export function buildSearchSql(filters: Filter[], order: FeedOrder, matchConditions: SQL[]): SQL {
  const getTierName = (tier: number) => sql.identifier(`through_tier_${tier}`);
  const tierQueries = matchConditions.map((matchCondition, tier) => {
    const isInTier = sql`${matchCondition} and not (${matchConditions[tier - 1] ?? sql`false`})`;
    const tierRows = sql`select ${toLiteral(tier)} as tier, id, sort_key
      from (${buildTierSql(filters, order, tier, isInTier)}) as matches
      where (select ${placeholder('cursorTier')}::integer) <= ${toLiteral(tier)}`;
    if (tier === 0) return sql`${getTierName(tier)} as (${tierRows})`;

    const earlierRows = getTierName(tier - 1);
    return sql`${getTierName(tier)} as (
      select * from ${earlierRows}
      union all ${tierRows} and (select count(*) from ${earlierRows}) < ${ROW_LIMIT}
    )`;
  });
  return sql`with ${sql.join(tierQueries, sql`, `)}
    select ${cardJson} as card, tier, sort_key, ranked.id
    from ${getTierName(matchConditions.length - 1)} as ranked
      join ${listings} on ${listings.id} = ranked.id
      join ${users} on ${users.id} = ${listings.ownerId}
    order by tier, ${buildOrderByClause(order, sql`sort_key`, sql`ranked.id`)}
    limit ${ROW_LIMIT}`;
}
