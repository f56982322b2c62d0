import { HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import {
  answerOffer,
  createListingThread,
  listMessageBodies,
  makeOffer,
} from '../../../../test/support/chat';
import { editListing } from '../../../../test/support/listings';
import { setUpOrderTests } from '../../../../test/support/orderTestServer';

const { server, driver } = await setUpOrderTests();

/** The buyer offers $30 on a $40 listing. */
async function createOffer() {
  const thread = await createListingThread(server);
  return { ...thread, offer: await makeOffer(thread.buyer, thread.threadId, 3000) };
}

async function createAcceptedOffer() {
  const thread = await createOffer();
  await answerOffer(thread.seller, thread.offer.id);
  return thread;
}

async function getCheckoutCents(options) {
  return (await driver.createHeldSale(options)).order.itemCents;
}

it('charges the amount of an accepted counter-offer', async () => {
  const thread = await createOffer();
  const counterOffer = await makeOffer(thread.seller, thread.threadId, 3500);
  await answerOffer(thread.buyer, counterOffer.id);
  expect(await getCheckoutCents(thread)).toBe(3500);
});

it('records each step of a negotiation in the thread', async () => {
  const { buyer, seller, threadId } = await createOffer();
  const counterOffer = await makeOffer(seller, threadId, 3550);
  await answerOffer(buyer, counterOffer.id, 'declined');
  expect(await listMessageBodies(buyer, threadId)).toEqual([
    'Offered $30',
    'Countered with $35.50',
    'Declined the $35.50 offer',
  ]);
});

it('emits thread.update when an offer is answered', async () => {
  const { buyer, seller, threadId, offer } = await createOffer();
  const { listEvents } = await buyer.connectSocket();
  await answerOffer(seller, offer.id);
  await expect.poll(() => listEvents('thread.update')).toContainEqual({ threadId });
});

it.each([
  ['23 h 55 min', 24 * HOUR_MS - 5 * MINUTE_MS, 3000],
  ['24 h', 24 * HOUR_MS, 4000],
])('prices a checkout %s after the acceptance', async (_name, elapsedMs, expectedCents) => {
  const thread = await createAcceptedOffer();
  server.clock.advanceBy(elapsedMs);
  expect(await getCheckoutCents(thread)).toBe(expectedCents);
});

it('charges the asking price while an offer is unanswered', async () => {
  expect(await getCheckoutCents(await createOffer())).toBe(4000);
});

it('lets another member buy at the asking price after an acceptance', async () => {
  const { seller, listing } = await createAcceptedOffer();
  expect(await getCheckoutCents({ seller, listing })).toBe(4000);
});

it.each([2000, 0])('charges %i cents when the price drops to that', async (unitPriceCents) => {
  const thread = await createAcceptedOffer();
  await editListing(thread.seller, thread.listing.id, { unitPriceCents });
  expect(await getCheckoutCents(thread)).toBe(unitPriceCents);
});

it.each([
  ['a free listing', { unitPriceCents: 0 }],
  ['a rental', { type: 'rental' }],
])('refuses an offer on %s', async (_name, listingOverrides) => {
  const { buyer, threadId } = await createListingThread(server, listingOverrides);
  await expect(makeOffer(buyer, threadId, 500)).rejects.toMatchObject({ code: 'offers_closed' });
});

it.each([
  [4001, "An offer can't be more than the $40 asking price."],
  [99, 'Offer at least $1.'],
])('refuses an offer of %i cents', async (amountCents, message) => {
  const { buyer, threadId } = await createListingThread(server);
  await expect(makeOffer(buyer, threadId, amountCents)).rejects.toMatchObject({
    fields: { amountCents: message },
  });
});

it('refuses an acceptance by the sender', async () => {
  const { buyer, offer } = await createOffer();
  await expect(answerOffer(buyer, offer.id)).rejects.toMatchObject({ code: 'own_offer' });
});

it('refuses an acceptance by a member outside the thread', async () => {
  const { offer } = await createOffer();
  await expect(answerOffer(await server.createMember(), offer.id)).rejects.toMatchObject({
    status: 404,
  });
});

it('refuses the acceptance of a replaced offer', async () => {
  const { buyer, seller, threadId, offer } = await createOffer();
  await makeOffer(buyer, threadId, 2500);
  await expect(answerOffer(seller, offer.id)).rejects.toMatchObject({ code: 'offer_closed' });
});

it('refuses an acceptance after the item is sold', async () => {
  const { seller, listing, offer } = await createOffer();
  await driver.createPaidSale({ seller, listing });
  await expect(answerOffer(seller, offer.id)).rejects.toMatchObject({ code: 'offers_closed' });
});

it('refuses an offer across a block', async () => {
  const { buyer, seller, threadId } = await createListingThread(server);
  await insertBlock(server.context, seller, buyer);
  await expect(makeOffer(buyer, threadId, 3000)).rejects.toMatchObject({ status: 404 });
});
