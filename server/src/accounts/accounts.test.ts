import { accountEndpoints } from '@quadside/core/accounts';
import { DAY_MS } from '@quadside/core/common';
import { legalEndpoints } from '@quadside/core/legal';
import { notificationEndpoints } from '@quadside/core/notifications';
import { afterAll, describe, expect, it } from 'vitest';
import { signInUser } from '../../../test/support/accounts';
import { startTestServer } from '../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.stop);

const PROFILE = { displayName: 'Sam Okafor', programme: '', photoId: null };

function createNewcomer(overrides = {}) {
  return server.createMember({ rulesAcceptedAt: null, ...overrides });
}

function setUpProfile(member, acceptsRules = true) {
  return member.call(accountEndpoints.setUpProfile, { body: { ...PROFILE, acceptsRules } });
}

function updateProfile(member, overrides = {}) {
  return member.call(accountEndpoints.updateProfile, { body: { ...PROFILE, ...overrides } });
}

describe('profile setup', () => {
  it('opens the member routes', async () => {
    const newcomer = await createNewcomer();
    await expect(newcomer.call(notificationEndpoints.countUnread)).rejects.toMatchObject({
      code: 'profile_required',
    });
    await setUpProfile(newcomer);
    expect(await newcomer.call(notificationEndpoints.countUnread)).toEqual({ unreadCount: 0 });
  });

  it('requires accepting the community rules', async () => {
    await expect(setUpProfile(await createNewcomer(), false)).rejects.toMatchObject({
      fields: { acceptsRules: 'Agree to the community rules to continue.' },
    });
  });

  it('cannot be skipped by editing the profile', async () => {
    await expect(updateProfile(await createNewcomer())).rejects.toMatchObject({
      code: 'profile_required',
    });
  });

  it('is refused for a suspended user', async () => {
    await expect(setUpProfile(await createNewcomer({ suspended: true }))).rejects.toMatchObject({
      code: 'suspended',
    });
  });
});

describe('editing the profile', () => {
  it.each([
    ['  Amélie \n Roy ', 'Amélie Roy'],
    ['张伟', '张伟'],
    ["<b>O'Neil</b> 🎸", "<b>O'Neil</b> 🎸"],
  ])('stores the display name %j as %j', async (displayName, expected) => {
    const account = await updateProfile(await server.createMember(), { displayName });
    expect(account.displayName).toBe(expected);
  });

  it.each([
    [' ', 'Enter the name'],
    ['\u200b\u3164', 'at least one letter'],
    ['Sam\0', 'hidden character'],
    ['a'.repeat(41), '40 characters'],
    ['deleted  MEMBER', 'deleted accounts'],
  ])('refuses the display name %j', async (displayName, expectedMessage) => {
    await expect(updateProfile(await server.createMember(), { displayName })).rejects.toMatchObject(
      {
        fields: { displayName: expect.stringContaining(expectedMessage) },
      },
    );
  });

  it('removes the programme when it is blank', async () => {
    const member = await server.createMember({ programme: 'Law' });
    expect((await updateProfile(member, { programme: ' ' })).programme).toBeNull();
  });

  it('recomputes the trust tier when the photo is added or removed', async () => {
    const member = await server.createMember({ completedTrades: 1 });
    const photo = await member.uploadPhoto();
    expect((await updateProfile(member, { photoId: photo.id })).trustTier).toBe('verified');
    expect((await updateProfile(member, { photoId: null })).trustTier).toBe('new');
  });

  it('deletes the replaced photo and keeps the new one', async () => {
    const member = await server.createMember();
    const photos = [await member.uploadPhoto(), await member.uploadPhoto()];
    for (const photo of photos) await updateProfile(member, { photoId: photo.id });
    await server.runSweeps();
    const responses = await Promise.all(photos.map((photo) => fetch(photo.url)));
    expect(responses.map((response) => response.status)).toEqual([404, 200]);
  });

  it("refuses another member's photo", async () => {
    const photo = await (await server.createMember()).uploadPhoto();
    await expect(
      updateProfile(await server.createMember(), { photoId: photo.id }),
    ).rejects.toMatchObject({ status: 400 });
  });
});

describe('sessions', () => {
  it('rejects the token after sign-out', async () => {
    const member = await server.createMember();
    await member.call(accountEndpoints.signOut);
    await expect(member.call(accountEndpoints.getAccount)).rejects.toMatchObject({ status: 401 });
    await expect(member.connectSocket()).rejects.toThrow('unauthenticated');
  });

  it("closes the socket of the signed-out session, and not the user's others", async () => {
    const phone = await server.createMember();
    const tablet = await signInUser(server.context, phone);
    const [phoneConnection, tabletConnection] = [
      await phone.connectSocket(),
      await tablet.connectSocket(),
    ];
    await phone.call(accountEndpoints.signOut);
    await expect.poll(() => phoneConnection.socket.connected).toBe(false);

    await updateProfile(tablet);
    await expect.poll(() => tabletConnection.listEvents('account.update')).toHaveLength(1);
  });

  it('closes the socket of an expired session', async () => {
    const { socket } = await (await server.createMember()).connectSocket();
    server.clock.advanceBy(120 * DAY_MS);
    await server.runSweeps();
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('expires a session after 120 days', async () => {
    const member = await server.createMember();
    server.clock.advanceBy(119 * DAY_MS);
    expect((await member.send(accountEndpoints.getAccount)).status).toBe(200);
    server.clock.advanceBy(DAY_MS);
    expect((await member.send(accountEndpoints.getAccount)).status).toBe(401);
  });
});

it.each([
  ['What we store', legalEndpoints.getPrivacyPage],
  ['Weapons and ammunition', legalEndpoints.getRulesPage],
  ['choose Delete account', legalEndpoints.getAccountDeletionPage],
])('serves a public page with "%s" and the contact address', async (expectedText, endpoint) => {
  const page = await (await server.visitor.send(endpoint)).text();
  expect(page).toContain(expectedText);
  expect(page).toContain('mailto:help@quadside.test');
});
