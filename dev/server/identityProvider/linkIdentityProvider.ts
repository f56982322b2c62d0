import { users } from '@quadside/server/accounts/tables';
import { campuses } from '@quadside/server/campuses/tables';
import { type Context, runTransaction } from '@quadside/server/context';
import { hashIdentity } from '@quadside/server/signIn/identity';
import type { OidcProvider } from '@quadside/server/signIn/ssoProvider';
import { and, arrayOverlaps, eq, isNull, or } from 'drizzle-orm';
import { getMemberEmail } from '../seed/members';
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

    for (const subject of Object.keys(TEST_LOGINS)) {
      const isNewlySeeded = and(
        isNull(users.identityHash),
        eq(users.email, getMemberEmail(subject)),
      );
      await db
        .update(users)
        .set({ identityHash: hashIdentity(ssoProvider.issuer, subject) })
        .where(or(isNewlySeeded, eq(users.identityHash, hashIdentity(previousIssuer, subject))));
    }
  });
}
