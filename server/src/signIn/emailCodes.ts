import { formatCount, HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@quadside/core/signIn';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, desc, eq, gt, ne, or } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { type Context, runTransaction } from '../context';
import type { Clock } from '../platform/clock';
import { ApiError, createFieldError } from '../platform/errors';
import { enqueueEmail } from '../platform/mail';
import { generateDigitCode, hashToken } from '../platform/tokens';
import { acquireAdvisoryLock } from '../platform/transactions';
import { findEmailRefusal } from './eligibility';
import { createIdentitySession } from './identitySession';
import { createRefusalError } from './refusals';
import { emailCodes, pendingIdentities, type PendingIdentity } from './tables';

export const SEND_LIMIT_WINDOW_MS = HOUR_MS;
const MAX_SEND_COUNT = 5;
const MAX_FAILURE_COUNT = 5;
const CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS;
const TICKET_LIFETIME_MS = 30 * MINUTE_MS;
const LOCKED_CODE_MESSAGE = 'Too many wrong tries. Ask for a new code.';

export function getTicketExpiry(clock: Clock): Date {
  return addMilliseconds(clock.now(), TICKET_LIFETIME_MS);
}

// The ticket is not stored, so a copy of the database is not enough to search the code space.
function hashEmailCode(ticket: string, code: string): string {
  return hashToken(`${ticket}:${code}`);
}

async function lockPendingIdentity(
  { db, clock }: Context,
  ticket: string,
): Promise<PendingIdentity> {
  const [pending] = await db
    .select()
    .from(pendingIdentities)
    .where(
      and(
        eq(pendingIdentities.ticketHash, hashToken(ticket)),
        gt(pendingIdentities.expiresAt, clock.now()),
      ),
    )
    .for('update');
  if (!pending) throw createRefusalError('sign_in_expired');
  return pending;
}

/** Limits the codes that one identity requests or one address receives, across sign-ins. */
async function assertBelowSendLimit({ db, clock }: Context, identityHash: string, email: string) {
  // The locks serialize concurrent requests, so each one counts the codes of the others.
  await acquireAdvisoryLock(db, identityHash);
  await acquireAdvisoryLock(db, email);
  const sendCount = await db.$count(
    emailCodes,
    and(
      or(eq(emailCodes.identityHash, identityHash), eq(emailCodes.email, email)),
      gt(emailCodes.createdAt, subMilliseconds(clock.now(), SEND_LIMIT_WINDOW_MS)),
    ),
  );
  if (sendCount >= MAX_SEND_COUNT)
    throw new ApiError(
      429,
      'rate_limited',
      "You've asked for too many codes. Try again in an hour.",
    );
}

export function sendEmailCode(context: Context, ticket: string, email: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { id, campusId, identityHash } = await lockPendingIdentity(transaction, ticket);
    const refusal = await findEmailRefusal(transaction, campusId, email);
    if (refusal) throw createFieldError({ email: createRefusalError(refusal).message });
    await assertBelowSendLimit(transaction, identityHash, email);

    const code = generateDigitCode(EMAIL_CODE_LENGTH);
    await db.insert(emailCodes).values({
      pendingIdentityId: id,
      identityHash,
      email,
      codeHash: hashEmailCode(ticket, code),
      createdAt: clock.now(),
    });
    await db
      .update(pendingIdentities)
      .set({ expiresAt: getTicketExpiry(clock) })
      .where(eq(pendingIdentities.id, id));
    await enqueueEmail(db, email, {
      subject: `${code} is your Quadside code`,
      heading: `Your code is ${code}`,
      paragraphs: [
        `Enter it in Quadside within ${EMAIL_CODE_LIFETIME_MINUTES} minutes to confirm your student email address.`,
        "Don't share it with anyone. If you didn't ask for it, you can ignore this email.",
      ],
    });
  });
}

/** Returns the newest code of `pending`. Throws if it has expired or has no tries left. */
async function getUsableCode({ db, clock }: Context, pending: PendingIdentity) {
  const [emailCode] = await db
    .select()
    .from(emailCodes)
    .where(eq(emailCodes.pendingIdentityId, pending.id))
    .orderBy(desc(emailCodes.id))
    .limit(1);
  if (!emailCode || addMilliseconds(emailCode.createdAt, CODE_LIFETIME_MS) <= clock.now())
    throw createFieldError({ code: 'This code has expired. Ask for a new one.' });
  if (emailCode.failureCount >= MAX_FAILURE_COUNT)
    throw createFieldError({ code: LOCKED_CODE_MESSAGE });
  return emailCode;
}

/** Prevents one mailbox from confirming several accounts. */
async function assertEmailUnused({ db }: Context, identityHash: string, email: string) {
  const isOtherAccount = and(eq(users.email, email), ne(users.identityHash, identityHash));
  if ((await db.$count(users, isOtherAccount)) > 0) {
    throw createFieldError({
      code: 'This address already has an account. Sign in with the school account that you used before.',
    });
  }
}

function createWrongCodeError(failureCount: number): ApiError {
  const remainingCount = MAX_FAILURE_COUNT - failureCount;
  return createFieldError({
    code:
      remainingCount > 0
        ? `That code isn't right. ${formatCount(remainingCount, 'try', 'tries')} left.`
        : LOCKED_CODE_MESSAGE,
  });
}

/** Returns a session token if `code` is the newest code that was sent for `ticket`. */
export async function confirmEmailCode(
  context: Context,
  ticket: string,
  code: string,
): Promise<string> {
  const result = await runTransaction(context, async (transaction) => {
    const pending = await lockPendingIdentity(transaction, ticket);
    const emailCode = await getUsableCode(transaction, pending);
    if (emailCode.codeHash !== hashEmailCode(ticket, code)) {
      const failureCount = emailCode.failureCount + 1;
      await transaction.db
        .update(emailCodes)
        .set({ failureCount })
        .where(eq(emailCodes.id, emailCode.id));
      // Throwing here would roll back `failureCount`.
      return createWrongCodeError(failureCount);
    }
    await assertEmailUnused(transaction, pending.identityHash, emailCode.email);
    return createIdentitySession(transaction, pending, emailCode.email);
  });
  if (result instanceof ApiError) throw result;
  return result;
}
