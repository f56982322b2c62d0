import { getCalendarDate, type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ItemRequest, RequestQuery } from '@quadside/core/requests';
import { and, desc, eq, gte, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { isPostVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { createNotFoundError } from '../platform/errors';
import { matchesText } from '../search/textQuery';
import { requests } from './tables';

/** A generated column with the words of the title and the description. */
const searchVector = sql`${requests}.search_vector`;

/** Selects the requests that `user` may see. A hidden request is visible only to its owner. */
async function selectVisibleRequests(
  { db }: Context,
  user: SessionUser,
  condition: SQL | undefined,
): Promise<ItemRequest[]> {
  const { id, status, title, description, maxBudgetCents, wantedBy, createdAt } = requests;
  const rows = await db
    .select({
      id,
      status,
      title,
      description,
      maxBudgetCents,
      wantedBy,
      createdAt,
      owner: getMemberSummaryColumns(users),
    })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.ownerId))
    .where(
      and(
        condition,
        isPostVisibleTo(user, requests),
        ne(status, 'deleted'),
        or(inArray(status, ['open', 'closed']), eq(requests.ownerId, user.id)),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getRequest(
  context: Context,
  user: SessionUser,
  requestId: string,
): Promise<ItemRequest> {
  const [request] = await selectVisibleRequests(context, user, eq(requests.id, requestId));
  if (!request) throw createNotFoundError('request');
  return request;
}

export async function getOwnRequest(
  context: Context,
  user: SessionUser,
  requestId: string,
): Promise<ItemRequest> {
  const request = await getRequest(context, user, requestId);
  if (request.owner.id !== user.id) throw createNotFoundError('request');
  return request;
}

export async function listRequests(
  context: Context,
  user: SessionUser,
  { scope, text, cursor }: RequestQuery,
): Promise<Page<ItemRequest>> {
  const today = getCalendarDate(context.clock.now(), user.timeZone);
  const isCurrent = and(
    eq(requests.status, 'open'),
    or(isNull(requests.wantedBy), gte(requests.wantedBy, today)),
  );
  const rows = await selectVisibleRequests(
    context,
    user,
    and(
      scope === 'mine' ? eq(requests.ownerId, user.id) : isCurrent,
      text ? matchesText(searchVector, text) : undefined,
      buildBeforeCursorCondition(cursor, requests.createdAt, requests.id),
    ),
  );
  return buildPage(
    rows,
    (request) => request,
    (request) => [request.createdAt, request.id],
  );
}
