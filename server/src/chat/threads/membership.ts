import { and, type AnyColumn, eq, type SQL, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { isActiveUser, isUserVisibleTo } from '../../accounts/visibility';
import type { Context } from '../../context';
import { createNotFoundError } from '../../platform/errors';
import type { Room } from '../../platform/realtime';
import { threadMembers, type ThreadRow, threads } from '../tables';

/** A thread as one of its two members acts on it. */
export interface Membership {
  thread: ThreadRow;
  userId: string;
  otherUserId: string;
  /** False across a block, and when the other member is suspended or deleted. */
  isVisible: boolean;
}

function selectMembership({ db }: Context, user: SessionUser, threadId: string) {
  return db
    .select({
      thread: threads,
      userId: threadMembers.userId,
      otherUserId: threadMembers.otherUserId,
      isVisible: isUserVisibleTo(user).mapWith(Boolean),
    })
    .from(threads)
    .innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
    .innerJoin(users, eq(users.id, threadMembers.otherUserId))
    .where(isThreadMember(threadId, user.id));
}

/** SQL condition that selects one row of `threadMembers`. */
export function isThreadMember(threadId: string, userId: string) {
  return and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId));
}

/** SQL condition for sweeps: `viewer`, an alias of `users`, can chat with the row of `users`. */
export function canChat(
  viewer: Record<'id' | 'campusId' | 'suspended' | 'deletedAt', AnyColumn>,
): SQL {
  return sql`(${isActiveUser(viewer)} and ${isUserVisibleTo(viewer)})`;
}

export function createThreadNotFoundError() {
  return createNotFoundError('conversation');
}

export function requireVisibleMembership(membership: Membership | undefined): Membership {
  if (!membership?.isVisible) throw createThreadNotFoundError();
  return membership;
}

export async function getVisibleMembership(
  context: Context,
  user: SessionUser,
  threadId: string,
): Promise<Membership> {
  const [membership] = await selectMembership(context, user, threadId);
  return requireVisibleMembership(membership);
}

/** Locks the thread, which serializes every write to it. The caller checks `isVisible`. */
export async function lockMembership(
  transaction: Context,
  user: SessionUser,
  threadId: string,
): Promise<Membership> {
  const [membership] = await selectMembership(transaction, user, threadId).for('no key update', {
    of: threads,
  });
  if (!membership) throw createThreadNotFoundError();
  return membership;
}

export function listThreadRooms(thread: ThreadRow): [Room, Room] {
  return [`user:${thread.ownerId}`, `user:${thread.inquirerId}`];
}
