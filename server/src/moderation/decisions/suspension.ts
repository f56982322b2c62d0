import type { Suspension } from '@quadside/core/moderation';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { emitHousingUpdate } from '../../housing/events';
import { applySuspensionToOrders } from '../../orders/moderation';
import { getFirstRow } from '../../platform/database';
import { moderationActions } from '../tables';

async function setSuspended(
  transaction: Context,
  userId: string,
  suspended: boolean,
): Promise<void> {
  const { db, realtime } = transaction;
  const { campusId } = getFirstRow(
    await db.update(users).set({ suspended }).where(eq(users.id, userId)).returning(),
  );
  // Reconnecting makes each device refetch the account and join the rooms of its new state.
  realtime.disconnect(`user:${userId}`);
  emitHousingUpdate(transaction, campusId);
}

export async function suspendMember(transaction: Context, userId: string): Promise<void> {
  await applySuspensionToOrders(transaction, userId);
  await setSuspended(transaction, userId, true);
}

/** Returns the newest suspension of `userId` that has not been undone. */
export async function findSuspension({ db }: Context, userId: string): Promise<Suspension | null> {
  const [action] = await db
    .select()
    .from(moderationActions)
    .where(
      and(
        eq(moderationActions.subjectId, userId),
        eq(moderationActions.type, 'suspend'),
        isNull(moderationActions.undoneAt),
      ),
    )
    .orderBy(desc(moderationActions.createdAt))
    .limit(1);
  return action ? { reason: action.reason, suspendedAt: action.createdAt.toISOString() } : null;
}

/** Restores the access of `userId`, unless another case has also suspended them. */
export async function reinstateMember(transaction: Context, userId: string): Promise<void> {
  if (!(await findSuspension(transaction, userId))) await setSuspended(transaction, userId, false);
}
