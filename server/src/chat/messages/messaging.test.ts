import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@quadside/core/accounts';
import { chatEndpoints } from '@quadside/core/chat';
import { MINUTE_MS, PAGE_SIZE } from '@quadside/core/common';
import { mediaEndpoints } from '@quadside/core/media';
import { notificationEndpoints } from '@quadside/core/notifications';
import { describe, expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import { createApiClient } from '../../../../test/support/apiClient';
import {
  createListingThread,
  getThread,
  listMessageBodies,
  makeOffer,
  markRead,
  sendMessage,
} from '../../../../test/support/chat';
import { listNotifications } from '../../../../test/support/notifications';
import { setUpOrderTests } from '../../../../test/support/orderTestServer';

const { server, advanceAndSweep } = await setUpOrderTests();

describe('sending', () => {
  it('delivers a message to a member on another server process', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const remoteSeller = createApiClient(await server.startReplica(), seller.token);
    const { listEvents } = await remoteSeller.connectSocket();
    await sendMessage(buyer, threadId, 'Hello');
    await expect.poll(() => listEvents('message.new')).toMatchObject([{ body: 'Hello' }]);
  });

  it('emits nothing to a member outside the thread', async () => {
    const { buyer, threadId } = await createListingThread(server);
    const { buyer: stranger, threadId: strangerThreadId } = await createListingThread(server);
    const { events } = await stranger.connectSocket();
    await sendMessage(buyer, threadId, 'Private');
    await sendMessage(stranger, strangerThreadId, 'Own');
    await expect.poll(() => events).toMatchObject([{ payload: { body: 'Own' } }]);
  });

  it('stores a repeated localId once, also when the repeats are concurrent', async () => {
    const { buyer, threadId } = await createListingThread(server);
    const localId = randomUUID();
    const results = await Promise.all(
      [1, 2, 3].map(() => sendMessage(buyer, threadId, 'ok', localId)),
    );
    expect(results.map((message) => message.sequence)).toEqual([1, 1, 1]);
  });

  it('keeps equal texts that have different localIds', async () => {
    const { buyer, threadId } = await createListingThread(server);
    for (const body of ['ok', 'ok', '5pm']) await sendMessage(buyer, threadId, body);
    expect(await listMessageBodies(buyer, threadId)).toEqual(['ok', 'ok', '5pm']);
  });

  it('numbers concurrent messages without gaps, and pages through them', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const sequences = Array.from({ length: PAGE_SIZE + 3 }, (_value, index) => index + 1);
    await Promise.all(
      sequences.map((index) => sendMessage(index % 2 ? buyer : seller, threadId, 'Hi')),
    );
    const params = { id: threadId };
    const first = await buyer.call(chatEndpoints.listMessages, { params });
    const query = { cursor: first.nextCursor };
    const second = await buyer.call(chatEndpoints.listMessages, { params, query });
    const messages = [...first.items, ...second.items].reverse();
    expect(messages.map((message) => message.sequence)).toEqual(sequences);
  });

  it.each([
    ['blank', ' \n ', 'Write a message.'],
    ['too long', 'a'.repeat(2001), 'Use 2000 characters or fewer.'],
    ['holding a NUL', 'a\0b', expect.stringContaining('hidden character')],
  ])('refuses a body that is %s', async (_name, body, message) => {
    const { buyer, threadId } = await createListingThread(server);
    await expect(sendMessage(buyer, threadId, body)).rejects.toMatchObject({
      status: 400,
      message,
    });
  });

  it('refuses a message from a member outside the thread', async () => {
    const { threadId } = await createListingThread(server);
    const stranger = await server.createMember();
    await expect(sendMessage(stranger, threadId, 'Hi')).rejects.toMatchObject({ status: 404 });
  });

  it.each(['buyer', 'seller'])(
    'refuses a message of the %s after the seller blocks',
    async (role) => {
      const thread = await createListingThread(server);
      await insertBlock(server.context, thread.seller, thread.buyer);
      await expect(sendMessage(thread[role], thread.threadId, 'Hi')).rejects.toMatchObject({
        status: 404,
      });
    },
  );

  it('acknowledges the resend of a message that was stored before a block', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const message = await sendMessage(buyer, threadId, 'Hi');
    await insertBlock(server.context, seller, buyer);
    expect(await sendMessage(buyer, threadId, 'Hi', message.localId)).toEqual(message);
  });

  it('serves a photo to the other member and to no one else', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const { id } = await buyer.uploadPhoto('private');
    await sendMessage(buyer, threadId, { kind: 'photo', photoId: id });
    const readers = [seller, await server.createMember(), server.visitor];
    const responses = await Promise.all(
      readers.map((reader) =>
        reader.send(mediaEndpoints.getPrivatePhoto, { params: { id, size: 'full' } }),
      ),
    );
    expect(responses.map((response) => response.status)).toEqual([200, 404, 401]);
  });

  it("refuses another member's upload as a photo", async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const content = { kind: 'photo', photoId: (await seller.uploadPhoto('private')).id };
    await expect(sendMessage(buyer, threadId, content)).rejects.toMatchObject({ status: 400 });
  });

  it('closes the socket of a session that signs out', async () => {
    const member = await server.createMember();
    const { socket } = await member.connectSocket();
    await member.call(accountEndpoints.signOut);
    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('read marks', () => {
  async function getUnreadCount(member) {
    return (await member.call(chatEndpoints.listThreads)).items[0].unreadCount;
  }

  it('tells the sender how far the other member has read', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const { listEvents } = await buyer.connectSocket();
    await sendMessage(buyer, threadId, 'Hi');
    await markRead(seller, threadId, 1);
    await expect
      .poll(() => listEvents('read.mark'))
      .toEqual([{ threadId, userId: seller.id, sequence: 1 }]);
  });

  it('keeps a message unread when its recipient sends without reading', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    await sendMessage(buyer, threadId, 'Hi');
    await sendMessage(seller, threadId, 'Queued earlier');
    expect(await getUnreadCount(seller)).toBe(1);
  });

  it('does not let a mark cover messages that are sent later', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    await sendMessage(buyer, threadId, 'Hi');
    await markRead(seller, threadId, 99);
    expect(await getThread(buyer, threadId)).toMatchObject({ otherReadSequence: 1 });
  });

  it('ignores a mark that is older than the stored one', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    for (const body of ['One', 'Two']) await sendMessage(buyer, threadId, body);
    for (const sequence of [2, 1]) await markRead(seller, threadId, sequence);
    expect(await getUnreadCount(seller)).toBe(0);
  });
});

describe('notifications', () => {
  it('keeps one activity entry for a thread, which is read with the thread', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    for (const body of ['One', 'Two']) await sendMessage(buyer, threadId, body);
    await markRead(seller, threadId, 2);
    const items = await listNotifications(seller);
    expect(items).toMatchObject([{ body: 'Two', isRead: true, target: { id: threadId } }]);
  });

  it('sends no email for a message that is read within ten minutes', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    await sendMessage(buyer, threadId, 'Hi');
    await advanceAndSweep(9 * MINUTE_MS);
    await markRead(seller, threadId, 1);
    await advanceAndSweep(9 * MINUTE_MS);
    expect(await server.listEmailsTo(seller.email)).toEqual([]);
  });

  it('sends one email for a thread that stays unread', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    for (const body of ['One', 'Two']) await sendMessage(buyer, threadId, body);
    await advanceAndSweep(10 * MINUTE_MS);
    await sendMessage(buyer, threadId, 'Three');
    await advanceAndSweep(10 * MINUTE_MS);
    expect(await server.listEmailsTo(seller.email)).toMatchObject([
      {
        subject: `${buyer.displayName} wrote to you about Used textbook`,
        text: expect.stringMatching(/“One”\s+“Two”[^]+Unsubscribe: /),
      },
    ]);
  });

  it('emails again after the thread was read', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    for (const sequence of [1, 2]) {
      await sendMessage(buyer, threadId, 'Hi');
      await advanceAndSweep(10 * MINUTE_MS);
      await markRead(seller, threadId, sequence);
    }
    expect(await server.listEmailsTo(seller.email)).toHaveLength(2);
  });

  it('sends no email once the recipient has blocked the sender', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    await sendMessage(buyer, threadId, 'Hi');
    await insertBlock(server.context, seller, buyer);
    await advanceAndSweep(10 * MINUTE_MS);
    expect(await server.listEmailsTo(seller.email)).toEqual([]);
  });

  it('emails only the offer when message emails are off', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    await seller.call(notificationEndpoints.updateSettings, {
      params: { kind: 'message' },
      body: { push: true, email: false },
    });
    await sendMessage(buyer, threadId, 'Hi');
    await makeOffer(buyer, threadId, 3000);
    await advanceAndSweep(10 * MINUTE_MS);
    const [email] = await server.listEmailsTo(seller.email);
    expect(email.text).toMatch(/About Used textbook:\s+Offered \$30\./);
  });
});
