import { eq, sql } from 'drizzle-orm';
import { createSession } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { findEmailRefusal } from './eligibility';
import { createRefusalError } from './refusals';
import { pendingIdentities, type PendingIdentity } from './tables';

/**
 * Consumes `pending`, creates its account if there is none, and returns a session token.
 * A deleted account that kept its `identityHash` is reopened, with its suspension and debt.
 */
export async function createIdentitySession(
  transaction: Context,
  pending: PendingIdentity,
  verifiedEmail: string,
): Promise<string> {
  const { db, clock } = transaction;
  const { campusId, identityHash, suggestedName } = pending;
  const refusal = await findEmailRefusal(transaction, campusId, verifiedEmail);
  if (refusal) throw createRefusalError(refusal);

  const [user] = await db
    .insert(users)
    .values({
      campusId,
      identityHash,
      email: verifiedEmail,
      displayName: suggestedName,
      createdAt: clock.now(),
    })
    .onConflictDoUpdate({
      target: users.identityHash,
      set: {
        email: verifiedEmail,
        displayName: sql`case when ${users.deletedAt} is null then ${users.displayName} else ${suggestedName} end`,
        deletedAt: null,
      },
      // Two campuses can share a provider, and an account never moves between them.
      setWhere: eq(users.campusId, campusId),
    })
    .returning({ id: users.id });
  if (!user) throw createRefusalError('other_campus');

  await db.delete(pendingIdentities).where(eq(pendingIdentities.id, pending.id));
  return createSession(transaction, user.id);
}
