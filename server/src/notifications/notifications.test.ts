import { notificationEndpoints } from '@quadside/core/notifications';
import { afterAll, expect, it } from 'vitest';
import { listNotifications } from '../../../test/support/notifications';
import { startTestServer } from '../../../test/support/testServer';
import { runTransaction } from '../context';
import { notifyUser } from './delivery';

const server = await startTestServer();
afterAll(server.stop);

function notifyMember(member, overrides = {}, context = server.context) {
  return notifyUser(context, {
    userId: member.id,
    kind: 'alert',
    title: 'Price drop',
    body: 'Now $30.',
    target: null,
    ...overrides,
  });
}

async function listTitles(member) {
  return (await listNotifications(member)).map((notification) => notification.title);
}

async function getUnsubscribeUrl(member) {
  await notifyMember(member);
  const [email] = await server.listEmailsTo(member.email);
  return email.text.match(/Unsubscribe: (\S+)/)[1];
}

it('emits a notification to the socket of its user', async () => {
  const member = await server.createMember();
  const { listEvents } = await member.connectSocket();
  await notifyMember(member);
  await expect
    .poll(() => listEvents('notification.new'))
    .toMatchObject([{ notification: { title: 'Price drop' }, isSilent: false }]);
});

it('emits nothing from a transaction that rolls back', async () => {
  const member = await server.createMember();
  const { listEvents } = await member.connectSocket();
  const failedTransaction = runTransaction(server.context, async (transaction) => {
    await notifyMember(member, { title: 'Rolled back' }, transaction);
    throw new Error('rollback');
  });
  await expect(failedTransaction).rejects.toThrow('rollback');
  await notifyMember(member, { title: 'Committed' });
  await expect
    .poll(() => listEvents('notification.new'))
    .toMatchObject([{ notification: { title: 'Committed' } }]);
});

it('marks the event silent when push is off for its kind', async () => {
  const member = await server.createMember();
  await member.call(notificationEndpoints.updateSettings, {
    params: { kind: 'alert' },
    body: { push: false, email: true },
  });
  const { listEvents } = await member.connectSocket();
  await notifyMember(member);
  await expect.poll(() => listEvents('notification.new')).toMatchObject([{ isSilent: true }]);
});

it('replaces a notification that has the same collapseKey', async () => {
  const member = await server.createMember();
  await notifyMember(member, { title: 'First', collapseKey: 'thread' });
  await notifyMember(member, { title: 'Second', collapseKey: 'thread' });
  expect(await listTitles(member)).toEqual(['Second']);
});

it('counts only the notifications created after the last markRead', async () => {
  const member = await server.createMember();
  await notifyMember(member);
  await member.call(notificationEndpoints.markRead, {
    body: { until: server.clock.now().toISOString() },
  });
  await notifyMember(member);
  expect(await member.call(notificationEndpoints.countUnread)).toEqual({ unreadCount: 1 });
});

it('escapes markup in the HTML part of the email', async () => {
  const member = await server.createMember();
  await notifyMember(member, { body: '<b>Desk</b>' });
  const [email] = await server.listEmailsTo(member.email);
  expect(email.html).toContain('&lt;b&gt;Desk&lt;/b&gt;');
});

it('stops emails of one kind after a POST to the unsubscribe link', async () => {
  const member = await server.createMember();
  await fetch(await getUnsubscribeUrl(member), {
    method: 'POST',
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  });
  await notifyMember(member, { title: 'Second price drop' });
  await notifyMember(member, { kind: 'reminder', title: 'Pickup today' });
  const emails = await server.listEmailsTo(member.email);
  expect(emails.map((email) => email.subject)).toEqual(['Price drop', 'Pickup today']);
});

it('keeps emails on after a GET of the unsubscribe link', async () => {
  const member = await server.createMember();
  await fetch(await getUnsubscribeUrl(member));
  expect((await member.call(notificationEndpoints.getSettings)).alert.email).toBe(true);
});
