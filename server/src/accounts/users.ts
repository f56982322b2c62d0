import type { Account, MemberSummary } from '@quadside/core/accounts';
import { eq } from 'drizzle-orm';
import { getCampus } from '../campuses/campuses';
import type { Context } from '../context';
import { getFirstRow } from '../platform/database';
import { type UserRow, users } from './tables';

type MemberSummaryKey = keyof MemberSummary;

/** Returns the `MemberSummary` columns of `users`, or of an alias of it. */
export function getMemberSummaryColumns<Table extends Record<MemberSummaryKey, unknown>>(
  table: Table,
): Pick<Table, MemberSummaryKey> {
  const { id, displayName, photo, trustTier, ratingAvg, ratingCount, completedTrades } = table;
  return { id, displayName, photo, trustTier, ratingAvg, ratingCount, completedTrades };
}

/** Reads a user by a trusted id. It applies no visibility rules. */
export async function getUser({ db }: Context, userId: string): Promise<UserRow> {
  return getFirstRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** Reads a user and locks the row until the transaction ends. */
export async function lockUser({ db }: Context, userId: string): Promise<UserRow> {
  return getFirstRow(
    await db.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function getAccount(context: Context, userId: string): Promise<Account> {
  const user = await getUser(context, userId);
  return {
    ...user,
    email: user.email ?? '',
    hasProfile: user.rulesAcceptedAt !== null,
    paymentsAvailable: context.payments !== undefined,
    createdAt: user.createdAt.toISOString(),
    campus: await getCampus(context, user.campusId),
  };
}
