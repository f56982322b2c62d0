import type { InboxFilter, InboxQuery, ThreadSummary } from '@quadside/core/chat';
import { type Page, PAGE_SIZE } from '@quadside/core/common';
import { and, count, desc, eq, gt, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { getMemberSummaryColumns } from '../../accounts/users';
import { isUserVisibleTo } from '../../accounts/visibility';
import type { Context } from '../../context';
import { buildBeforeCursorCondition, buildPage } from '../../platform/cursor';
import { getFirstRow } from '../../platform/database';
import { messages, threadMembers, threads } from '../tables';
import { subjectColumn } from './subjects';

// The owner of a listing sells, and the owner of a request buys. Housing has neither role.
const sellerId = sql`case
  when ${threads.listingId} is not null then ${threads.ownerId}
  when ${threads.requestId} is not null then ${threads.inquirerId}
end`;

const FILTER_CONDITIONS: Record<InboxFilter, SQL | undefined> = {
  all: undefined,
  unread: gt(threadMembers.unreadCount, 0),
  buying: eq(threadMembers.otherUserId, sellerId),
  selling: eq(threadMembers.userId, sellerId),
  housing: isNotNull(threads.housingId),
};

/** SQL condition: every word of `search` occurs in the other member's name or the post's title. */
function matchesSearch(search: string): SQL | undefined {
  const searchedText = sql`lower(unaccent(${users.displayName} || ' ' || (${subjectColumn} ->> 'title')))`;
  const words = search.split(' ').filter(Boolean);
  return and(...words.map((word) => sql`strpos(${searchedText}, lower(unaccent(${word}))) > 0`));
}

export async function listThreads(
  { db }: Context,
  user: SessionUser,
  { cursor, filter, search }: InboxQuery,
): Promise<Page<ThreadSummary>> {
  const { kind, body, senderId, sentAt } = messages;
  const rows = await db
    .select({
      id: threads.id,
      subject: subjectColumn,
      otherMember: getMemberSummaryColumns(users),
      isOwner: eq(threads.ownerId, user.id).mapWith(Boolean),
      unreadCount: threadMembers.unreadCount,
      lastMessage: { kind, body, senderId, sentAt },
    })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.otherUserId))
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .innerJoin(
      messages,
      and(eq(messages.threadId, threads.id), eq(messages.sequence, threads.lastSequence)),
    )
    .where(
      and(
        eq(threadMembers.userId, user.id),
        isUserVisibleTo(user),
        FILTER_CONDITIONS[filter],
        matchesSearch(search),
        buildBeforeCursorCondition(cursor, threadMembers.lastMessageAt, threadMembers.threadId),
      ),
    )
    .orderBy(desc(threadMembers.lastMessageAt), desc(threadMembers.threadId))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    ({ lastMessage, ...thread }) => ({
      ...thread,
      lastMessage: { ...lastMessage, sentAt: lastMessage.sentAt.toISOString() },
    }),
    (row) => [row.lastMessage.sentAt, row.id],
  );
}

export async function countUnreadThreads({ db }: Context, user: SessionUser): Promise<number> {
  const rows = await db
    .select({ threadCount: count() })
    .from(threadMembers)
    .innerJoin(users, eq(users.id, threadMembers.otherUserId))
    .where(and(eq(threadMembers.userId, user.id), FILTER_CONDITIONS.unread, isUserVisibleTo(user)));
  return getFirstRow(rows).threadCount;
}
