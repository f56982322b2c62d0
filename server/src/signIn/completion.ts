import type { SignInResult } from '@quadside/core/signIn';
import { and, eq, gt } from 'drizzle-orm';
import { calculatePKCECodeChallenge } from 'openid-client';
import { users } from '../accounts/tables';
import { type Context, runTransaction } from '../context';
import { generateToken, hashToken } from '../platform/tokens';
import { getTicketExpiry, sendEmailCode } from './emailCodes';
import { createIdentitySession } from './identitySession';
import { createRefusalError } from './refusals';
import { pendingIdentities, type PendingIdentity } from './tables';

/** Returns the address that the provider vouches for, or that the user confirmed earlier. */
async function findVerifiedEmail({ db }: Context, pending: PendingIdentity) {
  if (pending.email && pending.isEmailVerified) return pending.email;
  const [user] = await db
    .select({ email: users.email })
    .from(users)
    .where(
      and(
        eq(users.identityHash, pending.identityHash),
        pending.email ? eq(users.email, pending.email) : undefined,
      ),
    );
  return user?.email;
}

/** Exchanges a return code, once, and only with the verifier of the device that started. */
export async function completeSignIn(
  context: Context,
  code: string,
  codeVerifier: string,
): Promise<SignInResult> {
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const ticket = generateToken();

  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const [pending] = await db
      .update(pendingIdentities)
      .set({
        returnCodeHash: null,
        ticketHash: hashToken(ticket),
        expiresAt: getTicketExpiry(clock),
      })
      .where(
        and(
          eq(pendingIdentities.returnCodeHash, hashToken(code)),
          eq(pendingIdentities.codeChallenge, codeChallenge),
          gt(pendingIdentities.expiresAt, clock.now()),
        ),
      )
      .returning();
    if (!pending) throw createRefusalError('sign_in_expired');

    const verifiedEmail = await findVerifiedEmail(transaction, pending);
    if (verifiedEmail) {
      const token = await createIdentitySession(transaction, pending, verifiedEmail);
      return { status: 'signed_in', token };
    }
    if (pending.email) await sendEmailCode(transaction, ticket, pending.email);
    return { status: 'email_required', ticket, email: pending.email };
  });
}
