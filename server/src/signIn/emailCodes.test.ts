import { HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { signInEndpoints } from '@quadside/core/signIn';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startOidcCampus } from '../../../test/support/oidcCampus';
import { loadSignedInMember } from '../../../test/support/signIn';
import { startTestServer } from '../../../test/support/testServer';
import { users } from '../accounts/tables';

const server = await startTestServer();
const campus = await startOidcCampus(server);
afterAll(() => Promise.all([campus.stop(), server.stop()]));

function sendCode(ticket: string, email: string) {
  return server.visitor.call(signInEndpoints.sendEmailCode, { body: { ticket, email } });
}

function confirmCode(ticket: string, code: string) {
  return server.visitor.call(signInEndpoints.confirmEmailCode, { body: { ticket, code } });
}

async function readLatestCode(address: string) {
  return (await server.listEmailsTo(address)).at(-1).text.match(/\d{6}/)[0];
}

async function signInUnverified(claims = campus.buildClaims({ email_verified: false })) {
  const { ticket } = await campus.signIn(claims);
  return { ticket, claims, code: await readLatestCode(claims.email) };
}

function signInWithoutEmail() {
  return campus.signIn(campus.buildClaims({ email: undefined }));
}

/** Sends `tryCount` concurrent confirmations with a code that differs from `code`. */
function sendWrongCodes(ticket: string, code: string, tryCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.allSettled(Array.from({ length: tryCount }, () => confirmCode(ticket, wrongCode)));
}

it('asks for a code, and creates no account yet, when email_verified is false', async () => {
  const claims = campus.buildClaims({ email_verified: false });
  expect(await campus.signIn(claims)).toEqual({
    status: 'email_required',
    ticket: expect.any(String),
    email: claims.email,
  });
  expect(await server.context.db.$count(users, eq(users.email, claims.email))).toBe(0);
});

it('asks for an address when the provider omits it', async () => {
  expect(await signInWithoutEmail()).toMatchObject({ status: 'email_required', email: null });
});

it('signs in with an address and a code as people type them', async () => {
  const { ticket } = await signInWithoutEmail();
  await sendCode(ticket, ` Typed@${campus.domain} `);
  const code = await readLatestCode(`typed@${campus.domain}`);
  const result = await confirmCode(ticket, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect((await loadSignedInMember(server, result)).email).toBe(`typed@${campus.domain}`);
});

it('refuses a typed address outside the campus', async () => {
  const { ticket } = await signInWithoutEmail();
  await expect(sendCode(ticket, `sam@alumni.${campus.domain}`)).rejects.toMatchObject({
    fields: { email: expect.stringContaining("Your school isn't supported yet") },
  });
});

it('does not ask again for an address that was confirmed', async () => {
  const { ticket, claims, code } = await signInUnverified();
  await confirmCode(ticket, code);
  expect((await campus.signIn(claims)).status).toBe('signed_in');
});

it('asks again when the unverified address changes', async () => {
  const { ticket, claims, code } = await signInUnverified();
  await confirmCode(ticket, code);
  const result = await campus.signIn({ ...claims, email: `changed@${campus.domain}` });
  expect(result.status).toBe('email_required');
});

it('accepts a code once', async () => {
  const { ticket, code } = await signInUnverified();
  await confirmCode(ticket, code);
  await expect(confirmCode(ticket, code)).rejects.toMatchObject({ code: 'sign_in_expired' });
});

it('accepts a code after nine minutes', async () => {
  const { ticket, code } = await signInUnverified();
  server.clock.advanceBy(9 * MINUTE_MS);
  expect(await confirmCode(ticket, code)).toHaveProperty('token');
});

it('refuses a code after ten minutes', async () => {
  const { ticket, code } = await signInUnverified();
  server.clock.advanceBy(10 * MINUTE_MS);
  await expect(confirmCode(ticket, code)).rejects.toThrow('This code has expired');
});

it('accepts the right code at the fifth try', async () => {
  const { ticket, code } = await signInUnverified();
  await sendWrongCodes(ticket, code, 4);
  expect(await confirmCode(ticket, code)).toHaveProperty('token');
});

it('refuses the right code after five wrong tries', async () => {
  const { ticket, code } = await signInUnverified();
  await sendWrongCodes(ticket, code, 5);
  await expect(confirmCode(ticket, code)).rejects.toThrow('Too many wrong tries');
});

it('accepts a new code after the previous one was locked', async () => {
  const { ticket, claims, code } = await signInUnverified();
  await sendWrongCodes(ticket, code, 5);
  await sendCode(ticket, claims.email);
  expect(await confirmCode(ticket, await readLatestCode(claims.email))).toHaveProperty('token');
});

it('sends at most five codes an hour to one address, whoever asks', async () => {
  const address = `flooded@${campus.domain}`;
  const signIns = await Promise.all(Array.from({ length: 7 }, signInWithoutEmail));
  await Promise.allSettled(signIns.map(({ ticket }) => sendCode(ticket, address)));
  expect(await server.listEmailsTo(address)).toHaveLength(5);
});

it('limits one identity to five codes an hour, across addresses and sign-ins', async () => {
  const { ticket, claims } = await signInUnverified();
  for (const index of [1, 2, 3, 4]) await sendCode(ticket, `other${index}@${campus.domain}`);
  await expect(campus.signIn(claims)).rejects.toMatchObject({ status: 429 });

  server.clock.advanceBy(HOUR_MS);
  expect((await campus.signIn(claims)).status).toBe('email_required');
});

it('refuses to confirm the address of another account', async () => {
  const claims = campus.buildClaims();
  await campus.signIn(claims);
  const { ticket } = await signInWithoutEmail();
  await sendCode(ticket, claims.email);
  await expect(confirmCode(ticket, await readLatestCode(claims.email))).rejects.toThrow(
    'already has an account',
  );
});
