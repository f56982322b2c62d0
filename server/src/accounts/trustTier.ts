import { computeTrustTier } from '@quadside/core/accounts';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { getFirstRow } from '../platform/database';
import { users } from './tables';

/**
 * Applies `changes` to a user, recomputes the stored trust tier and tells the user's devices.
 * Every write to a tier input (photo, trades, rating, upheld reports) goes through it.
 * To avoid a deadlock, a transaction that updates two users does so in ascending id order.
 */
export async function updateUserAndTier(
  transaction: Context,
  userId: string,
  changes: PgUpdateSetSource<typeof users>,
): Promise<void> {
  const { db, realtime } = transaction;
  const user = getFirstRow(
    await db.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
  const trustTier = computeTrustTier({ ...user, isProfileComplete: user.photo !== null });
  if (trustTier !== user.trustTier)
    await db.update(users).set({ trustTier }).where(eq(users.id, userId));
  realtime.emit(`user:${userId}`, 'account.update', {});
}
