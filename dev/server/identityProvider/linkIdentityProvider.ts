import { users } from '@quadside/server/accounts/tables';
import { campuses } from '@quadside/server/campuses/tables';
import { type Context, runTransaction } from '@quadside/server/context';
import { hashIdentity } from '@quadside/server/signIn/identity';
import type { OidcProvider } from '@quadside/server/signIn/ssoProvider';
import { arrayOverlaps, eq, or } from 'drizzle-orm';
import { EMPTY_CAMPUS_DOMAIN, MAIN_CAMPUS_DOMAIN } from '../seed/testDomains';
import { TEST_LOGINS } from './testLogins';

const isSeededCampus = arrayOverlaps(campuses.emailDomains, [
  MAIN_CAMPUS_DOMAIN,
  EMPTY_CAMPUS_DOMAIN,
]);

/**
 * Points the seeded campuses at `ssoProvider` and rekeys the accounts of the test logins to it.
 * Accounts are keyed on the issuer, which changes with the provider's host and port.
 */
export function linkIdentityProvider(context: Context, ssoProvider: OidcProvider): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    const [campus] = await db.select().from(campuses).where(isSeededCampus);
    const previousIssuer = campus?.ssoProvider?.issuer ?? ssoProvider.issuer;
    await db.update(campuses).set({ ssoProvider }).where(isSeededCampus);

    for (const [subject, { claims }] of Object.entries(TEST_LOGINS)) {
      await db
        .update(users)
        .set({ identityHash: hashIdentity(ssoProvider.issuer, subject) })
        // A seeded account starts without an identity, and a deleted account has no email.
        .where(
          or(
            eq(users.email, claims.email),
            eq(users.identityHash, hashIdentity(previousIssuer, subject)),
          ),
        );
    }
  });
}
