import { PAGE_SIZE } from '@quadside/core/common';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { isUserVisibleTo } from '../../accounts/visibility';
import { isListingActive } from '../../listings/conditions';
import { listingCardText } from '../../listings/listingCard';
import { listings } from '../../listings/tables';
import { type Filter, passesFilters } from '../filters';
import type { FeedOrder } from './feedOrder';
import { isOwnerVisible, viewer } from './viewer';

/** The most text matches that a search sorts. With more, it scans an index in feed order. */
export const MAX_SORTED_MATCH_COUNT = 300;

// With a limit that is a parameter, PostgreSQL would plan the statement on every execution.
const ROW_LIMIT = sql.raw(String(PAGE_SIZE + 1));
const MATCH_LIMIT = sql.raw(String(MAX_SORTED_MATCH_COUNT + 1));

const { placeholder } = sql;

function buildOrderByClause({ isDescending }: FeedOrder, sortKey: SQLWrapper, id: SQLWrapper): SQL {
  return isDescending ? sql`${sortKey} desc, ${id} desc` : sql`${sortKey}, ${id}`;
}

/** The subquery hides `sortValue` from the planner, which then reuses one plan for every page. */
function isAfterCursor({ column, isDescending }: FeedOrder): SQL {
  const sortValue = sql`(select ${placeholder('sortValue')}::${sql.raw(column.getSQLType())})`;
  const operator = sql.raw(isDescending ? '<' : '>');
  return sql`(${column}, ${listings.id}) ${operator} (${sortValue}, ${placeholder('cursorId')})`;
}

function isInScope(filters: Filter[], order: FeedOrder): SQL {
  return sql`${listings.campusId} = ${viewer.campusId}
    and ${passesFilters(filters)}
    and ${isAfterCursor(order)}`;
}

/** Applies `condition` row by row. The planner can neither use an index for it nor estimate it. */
function toRowFilter(condition: SQL): SQL {
  return sql`coalesce(${condition}, false)`;
}

/** Selects one page of listings without a text search. */
export function buildBrowseSql(filters: Filter[], order: FeedOrder): SQL {
  // `offset 0` rules out a hash join, which would read every listing of a mid-sized campus.
  return sql`select ${listingCardText} as card, ${order.column} as sort_key, ${listings.id}
    from ${listings} cross join lateral (
      select ${users.trustTier} from ${users}
      where ${users.id} = ${listings.ownerId} and ${isUserVisibleTo(viewer)}
      offset 0
    ) as ${users}
    where ${isInScope(filters, order)}
    order by ${buildOrderByClause(order, order.column, listings.id)}
    limit ${ROW_LIMIT}`;
}

/**
 * Selects one page of the listings that satisfy `isMatch`. Rare words are read from the text index
 * and sorted. Common words fill a page sooner from the index of `order`. Only one branch runs.
 */
export function buildSearchSql(filters: Filter[], order: FeedOrder, isMatch: SQL): SQL {
  const selection = sql`select id, owner_id, ${order.column} as sort_key from ${listings}`;
  const isCandidate = isInScope(filters, order);
  const hasManyMatches = sql`(select count(*) = ${MATCH_LIMIT} from sample)`;
  const ordering = buildOrderByClause(order, sql`sort_key`, sql`id`);
  // `offset 0` keeps the visibility check above the sort, so it stops when the page is full.
  return sql`with
    text_matches as materialized (
      ${selection} where ${isListingActive} and ${isMatch} and ${toRowFilter(isCandidate)}
    ),
    sample as materialized (select * from text_matches limit ${MATCH_LIMIT}),
    page_keys as (
      (
        select * from (select * from sample order by ${ordering} offset 0) as sorted
        where not ${hasManyMatches} and ${isOwnerVisible(sql`sorted.owner_id`)}
        order by ${ordering} limit ${ROW_LIMIT}
      ) union all (
        ${selection}
        where ${hasManyMatches} and ${isCandidate}
          and ${toRowFilter(sql`${isMatch} and ${isOwnerVisible(listings.ownerId)}`)}
        order by ${ordering} limit ${ROW_LIMIT}
      )
    )
    select sort_key, id, (
      select ${listingCardText} from ${listings} join ${users} on ${users.id} = ${listings.ownerId}
      where ${listings.id} = page_keys.id
    ) as card
    from page_keys
    order by ${ordering}`;
}
