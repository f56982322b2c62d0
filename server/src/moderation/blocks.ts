import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { BlockedMember } from '@quadside/core/moderation';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { blocks, users } from '../accounts/tables';
import type { Context } from '../context';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { createConflictError, createNotFoundError } from '../platform/errors';

/** Blocks `memberId`, who is not notified. It also works when that member blocked `user` first. */
export async function blockMember(
  { db, clock }: Context,
  user: SessionUser,
  memberId: string,
): Promise<void> {
  if (memberId === user.id) throw createConflictError('own_account', "You can't block yourself.");
  const memberCount = await db.$count(
    users,
    and(eq(users.id, memberId), eq(users.campusId, user.campusId), isNull(users.deletedAt)),
  );
  if (memberCount === 0) throw createNotFoundError('member');
  await db
    .insert(blocks)
    .values({ blockerId: user.id, blockedId: memberId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function unblockMember(
  { db }: Context,
  user: SessionUser,
  memberId: string,
): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, memberId)));
}

export async function listBlockedMembers(
  { db }: Context,
  user: SessionUser,
  cursor: string | undefined,
): Promise<Page<BlockedMember>> {
  const rows = await db
    .select({
      id: users.id,
      displayName: users.displayName,
      photo: users.photo,
      blockedAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, user.id),
        buildBeforeCursorCondition(cursor, blocks.createdAt, blocks.blockedId),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }),
    (row) => [row.blockedAt, row.id],
  );
}
