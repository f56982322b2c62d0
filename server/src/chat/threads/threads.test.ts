import { chatEndpoints } from '@quadside/core/chat';
import { PAGE_SIZE } from '@quadside/core/common';
import { listingEndpoints } from '@quadside/core/listings';
import { describe, expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import {
  createListingThread,
  createRequestThread,
  getThread,
  openThread,
  sendMessage,
} from '../../../../test/support/chat';
import { insertStreetTable, publishHousing } from '../../../../test/support/housing';
import { publishListing } from '../../../../test/support/listings';
import { setUpOrderTests } from '../../../../test/support/orderTestServer';

const { server, driver } = await setUpOrderTests();

async function listThreadIds(member, query = {}) {
  const page = await member.call(chatEndpoints.listThreads, { query });
  return page.items.map((thread) => thread.id);
}

describe('opening', () => {
  it('returns one thread to concurrent requests', async () => {
    const buyer = await server.createMember();
    const listing = await publishListing(await server.createMember());
    const threads = await Promise.all(
      [1, 2, 3].map(() => openThread(buyer, { listingId: listing.id })),
    );
    expect(new Set(threads.map((thread) => thread.id)).size).toBe(1);
  });

  it.each(['buyer', 'seller'])('leads the %s from an order to the listing thread', async (role) => {
    const thread = await createListingThread(server);
    const { order } = await driver.createPaidSale(thread);
    expect(await openThread(thread[role], { orderId: order.id })).toMatchObject({
      id: thread.threadId,
      subject: { status: 'reserved' },
      order: { id: order.id, isOpen: true },
    });
  });

  it('pins a housing post, and plans a viewing at its address', async () => {
    await insertStreetTable(server.context, server.campus.id);
    const post = await publishHousing(await server.createMember());
    const thread = await openThread(await server.createMember(), { housingId: post.id });
    expect(thread).toMatchObject({
      subject: { type: 'housing', title: post.address, priceCents: post.rentCents },
      meetupPlan: { purpose: 'viewing', suggestedSpots: [post.address, 'Main library'] },
    });
  });

  it("refuses another member's order", async () => {
    const { order } = await driver.createPaidSale();
    await expect(
      openThread(await server.createMember(), { orderId: order.id }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('refuses the owner of the post', async () => {
    const { seller, listing } = await createListingThread(server);
    await expect(openThread(seller, { listingId: listing.id })).rejects.toMatchObject({
      code: 'own_post',
    });
  });

  it('refuses a member of another campus', async () => {
    const { listing } = await createListingThread(server);
    const outsider = await server.createMember({ campusId: (await server.createCampus()).id });
    await expect(openThread(outsider, { listingId: listing.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('refuses the chat of an order across a block', async () => {
    const { order, buyer, seller } = await driver.createPaidSale();
    await insertBlock(server.context, seller, buyer);
    await expect(openThread(buyer, { orderId: order.id })).rejects.toMatchObject({ status: 404 });
  });

  it('reveals nothing of a post that is no longer published', async () => {
    const { buyer, seller, listing, threadId } = await createListingThread(server);
    await seller.call(listingEndpoints.unpublishListing, { params: { id: listing.id } });
    expect((await getThread(buyer, threadId)).subject).toMatchObject({
      status: 'removed',
      title: 'Removed post',
      photo: null,
      priceCents: null,
    });
  });
});

describe('inbox', () => {
  it('omits an empty thread', async () => {
    const { seller } = await createListingThread(server);
    expect(await listThreadIds(seller)).toEqual([]);
  });

  it('counts a thread with several unread messages once', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    for (const body of ['One', 'Two']) await sendMessage(buyer, threadId, body);
    expect(await seller.call(chatEndpoints.countUnreadThreads)).toEqual({ unreadCount: 1 });
  });

  it.each(['buyer', 'seller'])('hides the thread from the %s after a block', async (role) => {
    const { threadId, ...members } = await createListingThread(server);
    for (const sender of [members.buyer, members.seller]) await sendMessage(sender, threadId, 'Hi');
    await insertBlock(server.context, members.seller, members.buyer);
    const member = members[role];
    expect(await listThreadIds(member)).toEqual([]);
    expect(await member.call(chatEndpoints.countUnreadThreads)).toEqual({ unreadCount: 0 });
    for (const endpoint of [chatEndpoints.getThread, chatEndpoints.listMessages])
      expect((await member.send(endpoint, { params: { id: threadId } })).status).toBe(404);
  });

  it('pages through the threads, most recent first', async () => {
    const { seller, listing } = await createListingThread(server);
    const expectedIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++) {
      const buyer = await server.createMember();
      const thread = await openThread(buyer, { listingId: listing.id });
      await sendMessage(buyer, thread.id, 'Hi');
      expectedIds.unshift(thread.id);
    }
    const { items, nextCursor } = await seller.call(chatEndpoints.listThreads);
    const laterIds = await listThreadIds(seller, { cursor: nextCursor });
    expect([...items.map((thread) => thread.id), ...laterIds]).toEqual(expectedIds);
  });

  it('files an answer to a request under selling', async () => {
    const { responder, threadId } = await createRequestThread(server);
    await sendMessage(responder, threadId, 'I have this');
    expect(await listThreadIds(responder, { filter: 'selling' })).toEqual([threadId]);
    expect(await listThreadIds(responder, { filter: 'buying' })).toEqual([]);
  });

  it.each([
    ['VELO', 1],
    ['électrique member', 1],
    ['%', 0],
  ])('searches names and titles for "%s"', async (search, expectedCount) => {
    const { buyer, threadId } = await createListingThread(server, { title: 'Vélo électrique' });
    await sendMessage(buyer, threadId, 'Hi');
    expect(await listThreadIds(buyer, { search })).toHaveLength(expectedCount);
  });
});

describe('attaching a listing', () => {
  it("shows the responder's listing to the requester", async () => {
    const { requester, responder, threadId } = await createRequestThread(server);
    const listing = await publishListing(responder);
    await sendMessage(responder, threadId, { kind: 'listing', listingId: listing.id });
    const { items } = await requester.call(chatEndpoints.listMessages, {
      params: { id: threadId },
    });
    expect(items).toMatchObject([{ listing: { id: listing.id, unitPriceCents: 4000 } }]);
  });

  it("refuses another member's listing", async () => {
    const { requester, responder, threadId } = await createRequestThread(server);
    const content = { kind: 'listing', listingId: (await publishListing(requester)).id };
    await expect(sendMessage(responder, threadId, content)).rejects.toMatchObject({
      code: 'listing_unavailable',
    });
  });
});
