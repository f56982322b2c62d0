import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@quadside/core/common';
import type { SignInRefusal } from '@quadside/core/signIn';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, gt } from 'drizzle-orm';
import { campuses } from '../campuses/tables';
import type { Context } from '../context';
import { assertReturnUrlAllowed } from '../platform/returnUrl';
import { generateToken, hashToken } from '../platform/tokens';
import { findIdentityRefusal } from './eligibility';
import { createOidcClient } from './oidcClient';
import { createRefusalError } from './refusals';
import { createSamlClient } from './samlClient';
import type { SsoClient } from './ssoClient';
import type { SsoProvider } from './ssoProvider';
import { pendingIdentities, type SignInAttempt, signInAttempts } from './tables';

const ATTEMPT_LIFETIME_MS = 30 * MINUTE_MS;
const RETURN_CODE_LIFETIME_MS = 5 * MINUTE_MS;

type ReturnParameters = { code: string } | { error: SignInRefusal };

async function findActiveProvider({ db }: Context, campusId: string) {
  const [campus] = await db
    .select({ ssoProvider: campuses.ssoProvider })
    .from(campuses)
    .where(and(eq(campuses.id, campusId), eq(campuses.active, true)));
  return campus?.ssoProvider;
}

/** Runs one protocol step. Logs the cause for the operator and returns undefined if it fails. */
async function callProvider<Result>(
  context: Context,
  provider: SsoProvider,
  runStep: (client: SsoClient) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await runStep(
      provider.protocol === 'oidc'
        ? await createOidcClient(context, provider)
        : createSamlClient(context, provider),
    );
  } catch (error) {
    context.logger.warn({ err: error, issuer: provider.issuer }, 'Single sign-on failed');
    return undefined;
  }
}

/** Records an attempt and returns the provider URL that the device opens. */
export async function startSignIn(
  context: Context,
  request: Pick<SignInAttempt, 'campusId' | 'returnUrl' | 'codeChallenge'>,
): Promise<string> {
  assertReturnUrlAllowed(context.settings, request.returnUrl);
  const provider = await findActiveProvider(context, request.campusId);
  if (!provider) throw createRefusalError('unsupported_school');

  const attempt: SignInAttempt = {
    ...request,
    id: randomUUID(),
    requestToken: generateToken(),
    expiresAt: addMilliseconds(context.clock.now(), ATTEMPT_LIFETIME_MS),
  };
  const authorizationUrl = await callProvider(context, provider, (client) =>
    client.buildAuthorizationUrl(attempt),
  );
  if (!authorizationUrl) throw createRefusalError('provider_error');
  await context.db.insert(signInAttempts).values(attempt);
  return authorizationUrl;
}

async function issueReturnCode(
  context: Context,
  attempt: SignInAttempt,
  response: URLSearchParams,
): Promise<ReturnParameters> {
  const { campusId, codeChallenge } = attempt;
  const provider = await findActiveProvider(context, campusId);
  if (!provider) return { error: 'unsupported_school' };
  const identity = await callProvider(context, provider, (client) =>
    client.verifyResponse(attempt, response),
  );
  if (!identity) return { error: 'provider_error' };
  const refusal = await findIdentityRefusal(context, campusId, identity);
  if (refusal) return { error: refusal };

  const code = generateToken();
  const { affiliations, ...storedIdentity } = identity;
  await context.db.insert(pendingIdentities).values({
    ...storedIdentity,
    campusId,
    codeChallenge,
    returnCodeHash: hashToken(code),
    expiresAt: addMilliseconds(context.clock.now(), RETURN_CODE_LIFETIME_MS),
  });
  return { code };
}

/**
 * Consumes the attempt that a provider's `response` answers. Returns the link back to the app,
 * with a one-time `code` or an `error`, or undefined if the attempt is unknown, used or expired.
 */
export async function finishAttempt(
  context: Context,
  attemptId: string,
  response: URLSearchParams,
): Promise<string | undefined> {
  const [attempt] = await context.db
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.id, attemptId), gt(signInAttempts.expiresAt, context.clock.now())))
    .returning();
  if (!attempt) return undefined;

  const returnLink = new URL(attempt.returnUrl);
  returnLink.search = String(
    new URLSearchParams(await issueReturnCode(context, attempt, response)),
  );
  return returnLink.href;
}
