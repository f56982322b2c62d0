import { DELETION_PRECONDITION } from '@quadside/core/legal';
import { and, eq } from 'drizzle-orm';
import { blocks, type UserRow, users } from '../accounts/tables';
import { type Context, runTransaction } from '../context';
import { reports } from '../moderation/tables';
import { lockUserAndListings } from '../orders/memberLock';
import { hasUnsettledOrders } from '../orders/reads/unsettledOrders';
import { getSellerDebtCents } from '../payments/ledger';
import { createConflictError } from '../platform/errors';
import { enqueueJob } from '../platform/jobs';
import { enqueueEmail } from '../platform/mail';
import { removeSavedCardsJob } from './jobs';
import { PERSONAL_DATA_SOURCES } from './sources';

const CONFIRMATION_EMAIL = {
  subject: 'Your Quadside account was deleted',
  heading: 'Your account was deleted',
  paragraphs: [
    "Your profile, posts and messages are gone, and we've removed this address. Thanks for using Quadside.",
  ],
};

/** Whether a new account would let `user` evade a suspension, a debt, a report or a block. */
async function hasEnforcementRecord(transaction: Context, user: UserRow): Promise<boolean> {
  const { db } = transaction;
  const isOpenReport = and(eq(reports.subjectId, user.id), eq(reports.status, 'open'));
  return (
    user.suspended ||
    user.upheldReportCount > 0 ||
    (await getSellerDebtCents(transaction, user.id)) > 0 ||
    (await db.$count(reports, isOpenReport)) > 0 ||
    (await db.$count(blocks, eq(blocks.blockedId, user.id))) > 0
  );
}

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const user = await lockUserAndListings(transaction, userId);
    if (user.deletedAt) return;
    if (await hasUnsettledOrders(transaction, userId))
      throw createConflictError(
        'unsettled_orders',
        `You still have an open order. ${DELETION_PRECONDITION}`,
      );

    // This stronger lock waits for the member's inserts in progress, and blocks later ones.
    await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    // While the row has its `identityHash`, the next sign-in reopens it instead of creating another.
    if (!(await hasEnforcementRecord(transaction, user)))
      await db.update(users).set({ identityHash: null }).where(eq(users.id, userId));
    for (const source of PERSONAL_DATA_SOURCES) await source.eraseRecords?.(transaction, userId);
    await enqueueJob(db, removeSavedCardsJob, { userId });
    if (user.email) await enqueueEmail(db, user.email, CONFIRMATION_EMAIL);
  });
}
