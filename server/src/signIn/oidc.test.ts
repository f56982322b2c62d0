import { HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { linkIdentityProvider } from '../../../dev/server/identityProvider/linkIdentityProvider';
import { TEST_LOGINS } from '../../../dev/server/identityProvider/testLogins';
import { fetchReturnLink, startOidcCampus } from '../../../test/support/oidcCampus';
import { createDevice, loadSignedInMember } from '../../../test/support/signIn';
import { startTestServer } from '../../../test/support/testServer';
import { sessions } from '../accounts/tables';
import { generateToken } from '../platform/tokens';
import { createOidcClient } from './oidcClient';
import { pendingIdentities, signInAttempts } from './tables';

const server = await startTestServer();
const campus = await startOidcCampus(server);
afterAll(() => Promise.all([campus.stop(), server.stop()]));

const EXPIRED = { status: 403, code: 'sign_in_expired' };

async function signInMember(claims, oidcCampus = campus, campusId = oidcCampus.id) {
  return loadSignedInMember(server, await oidcCampus.signIn(claims, campusId));
}

async function createReturnLink(claims = campus.buildClaims()) {
  const { device, callbackUrl } = await campus.authorize(claims);
  return { device, returnLink: await fetchReturnLink(callbackUrl) };
}

async function startOtherCampus(clientSecretVariable?: string) {
  const otherCampus = await startOidcCampus(server, clientSecretVariable);
  onTestFinished(otherCampus.stop);
  return otherCampus;
}

describe('accounts', () => {
  it('creates an account that awaits profile setup at the first sign-in', async () => {
    const claims = campus.buildClaims();
    expect(await signInMember(claims)).toMatchObject({
      email: claims.email,
      displayName: 'Sam Okafor',
      hasProfile: false,
      role: 'member',
      trustTier: 'new',
      campus: { id: campus.id },
    });
  });

  it('gives one account to an address in mixed case and in lower case', async () => {
    const claims = campus.buildClaims({ email: `Sam.Okafor@${campus.domain.toUpperCase()}` });
    const first = await signInMember(claims);
    const second = await signInMember({ ...claims, email: claims.email.toLowerCase() });
    expect(first).toMatchObject({ id: second.id, email: `sam.okafor@${campus.domain}` });
  });

  it('keeps the account of a subject whose address changes', async () => {
    const claims = campus.buildClaims();
    const { id } = await signInMember(claims);
    const email = `renamed@${campus.domain}`;
    expect(await signInMember({ ...claims, email })).toMatchObject({ id, email });
  });

  it('creates another account when an address is reassigned to a new subject', async () => {
    const first = await signInMember(campus.buildClaims());
    const second = await signInMember(campus.buildClaims({ email: first.email }));
    expect(second.id).not.toBe(first.id);
  });

  it('creates another account for the same subject at another issuer', async () => {
    const otherCampus = await startOtherCampus();
    const first = await signInMember(campus.buildClaims({ sub: 'shared' }));
    const second = await signInMember(otherCampus.buildClaims({ sub: 'shared' }), otherCampus);
    expect(second.id).not.toBe(first.id);
  });

  it('signs in when the provider omits email_verified', async () => {
    const result = await campus.signIn(campus.buildClaims({ email_verified: undefined }));
    expect(result.status).toBe('signed_in');
  });

  it('suggests no display name when the name claim is not a valid one', async () => {
    expect((await signInMember(campus.buildClaims({ name: 'Sam\0' }))).displayName).toBe('');
  });

  it('keeps a development account when the provider moves to another port', async () => {
    const { id: campusId } = await server.createCampus({ emailDomains: ['campus.test'] });
    const claims = { ...TEST_LOGINS.newcomer.claims, sub: 'newcomer' };
    await linkIdentityProvider(server.context, campus.ssoProvider);
    const { id } = await signInMember(claims, campus, campusId);

    const movedProvider = await startOtherCampus();
    await linkIdentityProvider(server.context, movedProvider.ssoProvider);
    expect((await signInMember(claims, movedProvider, campusId)).id).toBe(id);
  });
});

describe('eligibility', () => {
  it.each([
    [['member', 'student'], { status: 'signed_in' }],
    ['Student@school.test;member@school.test', { status: 'signed_in' }],
    [['staff', 'member'], { refusal: 'not_student' }],
    ['former-student', { refusal: 'not_student' }],
  ])('answers the affiliation %j with %j', async (affiliation, expected) => {
    const claims = campus.buildClaims({ eduperson_affiliation: affiliation });
    expect(await campus.signIn(claims)).toMatchObject(expected);
  });

  it("refuses an address of another campus from this campus's provider", async () => {
    const claims = campus.buildClaims({ email: `sam@${server.campus.emailDomains[0]}` });
    expect(await campus.signIn(claims)).toEqual({ refusal: 'other_campus' });
  });

  it('refuses to start at an inactive campus', async () => {
    const { id } = await server.createCampus({ active: false, ssoProvider: campus.ssoProvider });
    await expect(createDevice(server).startSignIn(id)).rejects.toMatchObject({
      code: 'unsupported_school',
    });
  });
});

describe('the return link', () => {
  it('is refused at its second use', async () => {
    const { device, returnLink } = await createReturnLink();
    await device.openReturnLink(returnLink);
    await expect(device.openReturnLink(returnLink)).rejects.toMatchObject(EXPIRED);
  });

  it('starts one session when it is used concurrently', async () => {
    const { device, returnLink } = await createReturnLink();
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => device.openReturnLink(returnLink)),
    );
    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  });

  it('works only on the device that started the sign-in', async () => {
    const { device, returnLink } = await createReturnLink();
    await expect(createDevice(server).openReturnLink(returnLink)).rejects.toMatchObject(EXPIRED);
    expect((await device.openReturnLink(returnLink)).status).toBe('signed_in');
  });

  it('expires after five minutes', async () => {
    const { device, returnLink } = await createReturnLink();
    server.clock.advanceBy(5 * MINUTE_MS);
    await expect(device.openReturnLink(returnLink)).rejects.toMatchObject(EXPIRED);
  });

  it('yields a session token that is neither in the link nor in the database', async () => {
    const { device, returnLink } = await createReturnLink();
    const { token } = await device.openReturnLink(returnLink);
    const storedSessions = await server.context.db.select().from(sessions);
    expect(JSON.stringify([returnLink, storedSessions])).not.toContain(token);
  });

  it.each(['https://elsewhere.test/sign-in', 'otherapp://sign-in', 'sign-in'])(
    'cannot lead to %s',
    async (returnUrl) => {
      await expect(createDevice(server).startSignIn(campus.id, returnUrl)).rejects.toMatchObject({
        fields: { returnUrl: expect.any(String) },
      });
    },
  );
});

describe('the provider', () => {
  it('receives the client secret from the environment', async () => {
    vi.stubEnv('SCHOOL_CLIENT_SECRET', generateToken());
    const otherCampus = await startOtherCampus('SCHOOL_CLIENT_SECRET');
    expect((await otherCampus.signIn()).status).toBe('signed_in');
  });

  it('must use HTTPS when PUBLIC_URL does', async () => {
    const settings = { ...server.context.settings, publicUrl: 'https://api.quadside.test' };
    await expect(
      createOidcClient({ ...server.context, settings }, campus.ssoProvider),
    ).rejects.toThrow('HTTPS');
  });

  it('leaves no attempt behind when it is unreachable', async () => {
    const { id, stop } = await startOidcCampus(server);
    await stop();
    await expect(createDevice(server).startSignIn(id)).rejects.toMatchObject({
      code: 'provider_error',
    });
    expect(await server.context.db.$count(signInAttempts, eq(signInAttempts.campusId, id))).toBe(0);
  });

  it('cannot answer one attempt with the authorization code of another', async () => {
    const [first, second] = [await campus.authorize(), await campus.authorize()];
    first.callbackUrl.searchParams.set('code', second.callbackUrl.searchParams.get('code'));
    expect(await fetchReturnLink(first.callbackUrl)).toBe(
      'quadside://sign-in?error=provider_error',
    );
  });

  it('gets an explanatory page when it repeats a callback', async () => {
    const { callbackUrl } = await campus.authorize();
    await fetchReturnLink(callbackUrl);
    expect(await (await fetch(callbackUrl)).text()).toContain('This sign-in has expired');
  });
});

it('deletes abandoned sign-ins in the sweep', async () => {
  await campus.authorize();
  await createReturnLink();
  server.clock.advanceBy(HOUR_MS);
  await server.runSweeps();
  for (const table of [signInAttempts, pendingIdentities])
    expect(await server.context.db.$count(table)).toBe(0);
});
