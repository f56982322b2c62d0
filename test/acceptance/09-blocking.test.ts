import { chatEndpoints } from '@quadside/core/chat';
import { housingEndpoints } from '@quadside/core/housing';
import { listingEndpoints } from '@quadside/core/listings';
import { safetyEndpoints } from '@quadside/core/moderation';
import { requestEndpoints } from '@quadside/core/requests';
import { reviewEndpoints } from '@quadside/core/reviews';
import { searchEndpoints } from '@quadside/core/search';
import { describe, expect, it } from 'vitest';
import { answerOffer, makeOffer, markRead, openThread, sendMessage } from '../support/chat';
import { insertStreetTable, publishHousing } from '../support/housing';
import { editListing, publishListing } from '../support/listings';
import { listNotifications } from '../support/notifications';
import { confirmPickup } from '../support/orders';
import { setUpOrderTests } from '../support/orderTestServer';
import { saveRequest } from '../support/requests';
import { blockMember } from '../support/safety';

const NOT_FOUND = { status: 404 };

const { server, driver } = await setUpOrderTests();

/** Creates two members on a new campus, and a listing of the first. */
async function createPair() {
  const { id: campusId } = await server.createCampus();
  const owner = await server.createMember({ campusId });
  const viewer = await server.createMember({ campusId });
  return { owner, viewer, listing: await publishListing(owner, { title: 'Desk lamp' }) };
}

async function listItems(member, endpoint, input = {}) {
  return (await member.call(endpoint, input)).items;
}

function listFeed(member, query = {}) {
  return listItems(member, searchEndpoints.searchListings, { query: { type: 'sale', ...query } });
}

function unblockMember(member, { id }) {
  return member.call(safetyEndpoints.unblockMember, { params: { id } });
}

it('Acceptance check 9: Blocking', async () => {
  const { owner: userA, viewer: userB, listing } = await createPair();
  expect(await listFeed(userB)).toMatchObject([{ id: listing.id }]);

  await blockMember(userA, userB);

  expect(await listFeed(userB)).toEqual([]);
  await expect(openThread(userB, { listingId: listing.id })).rejects.toMatchObject(NOT_FOUND);
});

describe.each([
  ['the owner blocks the viewer', (owner, viewer) => blockMember(owner, viewer)],
  ['the viewer blocks the owner', (owner, viewer) => blockMember(viewer, owner)],
])('when %s', (_direction, applyBlock) => {
  /** Asserts that `readList` has one item before the block, and none after it. */
  async function expectHiddenByBlock({ owner, viewer }, readList) {
    expect(await readList(viewer)).toHaveLength(1);
    await applyBlock(owner, viewer);
    expect(await readList(viewer)).toEqual([]);
  }

  async function createBlockedThread() {
    const { owner, viewer, listing } = await createPair();
    const thread = await openThread(viewer, { listingId: listing.id });
    const offer = await makeOffer(viewer, thread.id, 3000);
    await applyBlock(owner, viewer);
    return { owner, viewer, thread, offer };
  }

  it('hides search results', async () => {
    await expectHiddenByBlock(await createPair(), (viewer) => listFeed(viewer, { text: 'lamp' }));
  });

  it('hides rentals', async () => {
    const pair = await createPair();
    await publishListing(pair.owner, { type: 'rental' });
    await expectHiddenByBlock(pair, (viewer) => listFeed(viewer, { type: 'rental' }));
  });

  it('hides favourites', async () => {
    const pair = await createPair();
    await pair.viewer.call(searchEndpoints.addFavourite, { params: { id: pair.listing.id } });
    await expectHiddenByBlock(pair, (viewer) => listItems(viewer, searchEndpoints.listFavourites));
  });

  it('hides map pins', async () => {
    const pair = await createPair();
    await insertStreetTable(server.context, pair.owner.campusId);
    await publishHousing(pair.owner);
    await expectHiddenByBlock(pair, (viewer) => viewer.call(housingEndpoints.listPins));
  });

  it('hides requests', async () => {
    const pair = await createPair();
    await saveRequest(pair.owner);
    await expectHiddenByBlock(pair, (viewer) => listItems(viewer, requestEndpoints.listRequests));
  });

  it('hides an existing thread', async () => {
    const pair = await createPair();
    const thread = await openThread(pair.viewer, { listingId: pair.listing.id });
    await sendMessage(pair.viewer, thread.id, 'Is it available?');
    await expectHiddenByBlock(pair, (viewer) => listItems(viewer, chatEndpoints.listThreads));
  });

  it('hides the notification of an earlier message', async () => {
    const pair = await createPair();
    const thread = await openThread(pair.viewer, { listingId: pair.listing.id });
    await sendMessage(pair.owner, thread.id, 'Answer me');
    await expectHiddenByBlock(pair, listNotifications);
  });

  it('hides an earlier alert', async () => {
    const pair = await createPair();
    await pair.viewer.call(searchEndpoints.addFavourite, { params: { id: pair.listing.id } });
    await editListing(pair.owner, pair.listing.id, { unitPriceCents: 1000 });
    await server.runSweeps();
    await expectHiddenByBlock(pair, listNotifications);
  });

  it('keeps the notifications of a paid order', async () => {
    const { buyer, seller, order } = await driver.createPaidSale();
    await applyBlock(seller, buyer);
    expect(await listNotifications(seller)).toMatchObject([{ target: { id: order.id } }]);
  });

  it('hides the profile', async () => {
    const { owner, viewer } = await createPair();
    await applyBlock(owner, viewer);
    await expect(
      viewer.call(reviewEndpoints.getMemberProfile, { params: { id: owner.id } }),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  it('hides a listing that is opened by id', async () => {
    const { owner, viewer, listing } = await createPair();
    await applyBlock(owner, viewer);
    await expect(
      viewer.call(listingEndpoints.getListing, { params: { id: listing.id } }),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  it('sends no alert for a saved search, a request or a price drop', async () => {
    const { owner, viewer, listing } = await createPair();
    const unblockedMember = await server.createMember({ campusId: owner.campusId });
    for (const member of [viewer, unblockedMember]) {
      await member.call(searchEndpoints.addFavourite, { params: { id: listing.id } });
      await saveRequest(member, { title: 'Mini fridge' });
      await member.call(searchEndpoints.saveSearch, {
        body: { criteria: { type: 'sale', text: 'kettle' }, hasAlert: true },
      });
    }
    await applyBlock(owner, viewer);

    await editListing(owner, listing.id, { unitPriceCents: 1000 });
    await publishListing(owner, { title: 'Mini fridge' });
    await publishListing(owner, { title: 'Kettle' });
    await server.runSweeps();

    expect(await listNotifications(unblockedMember)).toHaveLength(3);
    expect(await listNotifications(viewer)).toEqual([]);
  });

  it('refuses a message on a socket that was already open', async () => {
    const { owner, viewer, listing } = await createPair();
    const thread = await openThread(viewer, { listingId: listing.id });
    const connection = await viewer.connectSocket();
    await applyBlock(owner, viewer);
    await expect(
      sendMessage({ connectSocket: () => connection }, thread.id, 'Hello?'),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses a read mark', async () => {
    const { owner, thread } = await createBlockedThread();
    await expect(markRead(owner, thread.id, 1)).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses a new offer', async () => {
    const { viewer, thread } = await createBlockedThread();
    await expect(makeOffer(viewer, thread.id, 3500)).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses to accept an earlier offer', async () => {
    const { owner, offer } = await createBlockedThread();
    await expect(answerOffer(owner, offer.id)).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses a new order', async () => {
    const { owner, viewer, listing } = await createPair();
    await applyBlock(owner, viewer);
    await expect(
      driver.createHeldSale({ buyer: viewer, seller: owner, listing }),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  it('refuses payment for a checkout that was already open', async () => {
    const trade = await driver.createHeldSale();
    await applyBlock(trade.seller, trade.buyer);
    await expect(driver.payOrder(trade)).rejects.toMatchObject({ status: 409 });
  });

  it('lets a paid order be picked up', async () => {
    const trade = await driver.createPaidSale();
    await applyBlock(trade.seller, trade.buyer);
    expect((await confirmPickup(trade)).order.status).toBe('completed');
  });
});

describe('unblocking', () => {
  it('shows the listings again', async () => {
    const { owner, viewer } = await createPair();
    await blockMember(viewer, owner);
    await unblockMember(viewer, owner);
    expect(await listFeed(viewer)).toHaveLength(1);
  });

  it("leaves the other member's block in place", async () => {
    const { owner, viewer } = await createPair();
    await blockMember(owner, viewer);
    await unblockMember(viewer, owner);
    expect(await listFeed(viewer)).toEqual([]);
  });
});

it('lists a block only for the member who made it', async () => {
  const { owner, viewer } = await createPair();
  await blockMember(owner, viewer);
  expect(await listItems(owner, safetyEndpoints.listBlockedMembers)).toMatchObject([
    { id: viewer.id },
  ]);
  expect(await listItems(viewer, safetyEndpoints.listBlockedMembers)).toEqual([]);
});
