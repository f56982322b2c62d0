import { listingEndpoints } from '@quadside/core/listings';
import { orderEndpoints } from '@quadside/core/orders';
import { searchEndpoints } from '@quadside/core/search';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import { editListing, publishListing } from '../../../../test/support/listings';
import { listNotifications } from '../../../../test/support/notifications';
import { callAsParty, createOrderDriver } from '../../../../test/support/orders';
import { createMarket, insertListingCopies } from '../../../../test/support/search';
import { createTestPayments } from '../../../../test/support/testPayments';
import { startTestServer } from '../../../../test/support/testServer';
import { ALERT_EMAIL_DELAY_MS } from './alertEmails';

const payments = createTestPayments();
const server = await startTestServer({ payments });
const driver = createOrderDriver(server, payments);
afterAll(server.stop);

let market: Awaited<ReturnType<typeof createMarket>>;
beforeEach(async () => {
  market = await createMarket(server);
});

function saveSearch(criteria: object) {
  return market.buyer.call(searchEndpoints.saveSearch, {
    body: { criteria: { type: 'sale', ...criteria }, hasAlert: true },
  });
}

const listSavedSearches = () => market.buyer.call(searchEndpoints.listSavedSearches);
const listFavouriteIds = () => market.buyer.call(searchEndpoints.listFavouriteIds);
const addFavourite = ({ id }) =>
  market.buyer.call(searchEndpoints.addFavourite, { params: { id } });
const blockBuyer = () => insertBlock(server.context, market.seller, market.buyer);

async function publishFavourite(title = 'Desk') {
  const listing = await market.publish(title, { unitPriceCents: 4000 });
  await addFavourite(listing);
  return listing;
}

async function sweepAndListAlerts() {
  await server.runSweeps();
  return listNotifications(market.buyer);
}

async function sweepAndListEmails() {
  await server.runSweeps();
  server.clock.advanceBy(ALERT_EMAIL_DELAY_MS);
  await Promise.all([server.runSweeps(), server.runSweeps()]);
  return server.listEmailsTo(market.buyer.email);
}

describe('favourites', () => {
  it('keeps one favourite when it is added twice', async () => {
    const listing = await publishFavourite();
    await addFavourite(listing);
    expect(await listFavouriteIds()).toEqual([listing.id]);
  });

  it('removes a favourite', async () => {
    const { id } = await publishFavourite();
    await market.buyer.call(searchEndpoints.removeFavourite, { params: { id } });
    expect(await listFavouriteIds()).toEqual([]);
  });

  it('refuses a draft', async () => {
    const draft = await market.publish('Desk', { isDraft: true });
    await expect(addFavourite(draft)).rejects.toMatchObject({ status: 404 });
  });

  it("refuses another campus's listing", async () => {
    const listing = await (await createMarket(server)).publish('Desk');
    await expect(addFavourite(listing)).rejects.toMatchObject({ status: 404 });
  });

  it('lists a sold favourite with its status', async () => {
    const listing = await publishFavourite();
    await driver.createCompletedSale({
      listing,
      seller: market.seller,
      buyer: await market.createMember(),
    });
    expect((await market.buyer.call(searchEndpoints.listFavourites)).items).toMatchObject([
      { status: 'sold' },
    ]);
  });

  it('hides a favourite across a block', async () => {
    await publishFavourite();
    await blockBuyer();
    expect((await market.buyer.call(searchEndpoints.listFavourites)).items).toEqual([]);
  });
});

describe('favourite alerts', () => {
  it('reports a price drop', async () => {
    const { id } = await publishFavourite();
    await editListing(market.seller, id, { unitPriceCents: 2950 });
    expect(await sweepAndListAlerts()).toMatchObject([
      {
        title: 'Price drop: Desk',
        body: 'Now $29.50, down by $10.50.',
        target: { type: 'listing', id },
      },
    ]);
  });

  it('ignores a price drop that was reverted before the sweep', async () => {
    const { id } = await publishFavourite();
    await editListing(market.seller, id, { unitPriceCents: 400 });
    await editListing(market.seller, id, { unitPriceCents: 4000 });
    expect(await sweepAndListAlerts()).toEqual([]);
  });

  it('ignores a price drop across a block', async () => {
    const { id } = await publishFavourite();
    await blockBuyer();
    await editListing(market.seller, id, { unitPriceCents: 3000 });
    expect(await sweepAndListAlerts()).toEqual([]);
  });

  it('reports a reserved listing whose order was cancelled', async () => {
    const listing = await publishFavourite();
    const trade = await driver.createPaidSale({
      listing,
      seller: market.seller,
      buyer: await market.createMember(),
    });
    await callAsParty(trade, 'buyer', orderEndpoints.cancelOrder);
    expect(await sweepAndListAlerts()).toMatchObject([{ title: 'Available again: Desk' }]);
  });
});

describe('saved searches', () => {
  it("counts other members' matches that were published after saving", async () => {
    await market.publish('Earlier desk', { unitPriceCents: 1000 });
    await saveSearch({ text: 'desk', maxPriceCents: 5000 });
    await market.publish('Cheap desk', { unitPriceCents: 1000 });
    await market.publish('Expensive desk', { unitPriceCents: 9000 });
    await market.publish('Lamp', { unitPriceCents: 1000 });
    await publishListing(market.buyer, { title: 'Own desk' });
    expect(await listSavedSearches()).toMatchObject([{ newMatchCount: 1 }]);
  });

  it('resets the count when the search is viewed', async () => {
    const { id } = await saveSearch({ text: 'desk' });
    await market.publish('Desk');
    await market.buyer.call(searchEndpoints.markSavedSearchViewed, { params: { id } });
    expect(await listSavedSearches()).toMatchObject([{ newMatchCount: 0 }]);
  });

  it('keeps one search when the same criteria are saved twice', async () => {
    await saveSearch({ text: 'desk', category: 'furniture' });
    await saveSearch({ category: 'furniture', text: ' desk ' });
    expect(await listSavedSearches()).toHaveLength(1);
  });

  it('refuses a 21st search', async () => {
    for (let index = 0; index < 20; index++) await saveSearch({ maxPriceCents: index });
    await expect(saveSearch({ text: 'desk' })).rejects.toMatchObject({
      code: 'saved_search_limit',
    });
  });

  it('deletes a search', async () => {
    await market.buyer.call(searchEndpoints.deleteSavedSearch, {
      params: await saveSearch({ text: 'desk' }),
    });
    expect(await listSavedSearches()).toEqual([]);
  });

  it.each(['markSavedSearchViewed', 'deleteSavedSearch'])(
    'refuses %s by another member',
    async (name) => {
      const params = await saveSearch({ text: 'desk' });
      await expect(market.seller.call(searchEndpoints[name], { params })).rejects.toMatchObject({
        status: 404,
      });
    },
  );
});

describe('saved-search alerts', () => {
  it('reports a draft when it is published', async () => {
    const { id } = await saveSearch({ text: 'math121, cisc124' });
    const draft = await market.publish('Calculus', { courseCode: 'MATH 121', isDraft: true });
    await editListing(market.seller, draft.id);
    expect(await sweepAndListAlerts()).toMatchObject([
      {
        title: '1 new match for “math121, cisc124”',
        body: 'Calculus · $40',
        target: { type: 'savedSearch', id },
      },
    ]);
  });

  it('ignores a listing that a filter excludes', async () => {
    await saveSearch({ text: 'desk', conditions: ['new'] });
    await market.publish('Desk', { condition: 'fair' });
    expect(await sweepAndListAlerts()).toEqual([]);
  });

  it('sends nothing after the alert is turned off', async () => {
    const params = await saveSearch({ text: 'desk' });
    await market.buyer.call(searchEndpoints.setSavedSearchAlert, {
      params,
      body: { hasAlert: false },
    });
    await market.publish('Desk');
    expect(await sweepAndListAlerts()).toEqual([]);
  });

  it('ignores a match across a block', async () => {
    await saveSearch({ text: 'desk' });
    await blockBuyer();
    await market.publish('Desk');
    expect(await sweepAndListAlerts()).toEqual([]);
  });

  it('reaches a match behind a backlog of several batches', async () => {
    await saveSearch({ category: 'furniture' });
    const { id } = await market.publish('Book');
    await insertListingCopies(server.context, id, Array(250).fill({}));
    await market.publish('Desk', { category: 'furniture' });
    expect(await sweepAndListAlerts()).toMatchObject([{ title: '1 new match for “Furniture”' }]);
  });
});

describe('alert emails', () => {
  it('batches the alerts of several sweeps into one email', async () => {
    const { id } = await publishFavourite('Lamp');
    await saveSearch({ text: 'desk' });
    await market.publish('Oak desk');
    await server.runSweeps();
    await editListing(market.seller, id, { unitPriceCents: 3000 });
    expect(await sweepAndListEmails()).toMatchObject([
      {
        subject: "2 updates on what you're looking for",
        text: expect.stringContaining('Price drop · Lamp: $30\nNew match · Oak desk: $40'),
      },
    ]);
  });

  it('sends nothing for a listing that was unpublished while the email waited', async () => {
    await saveSearch({ text: 'desk' });
    const { id } = await market.publish('Desk');
    await server.runSweeps();
    await market.seller.call(listingEndpoints.unpublishListing, { params: { id } });
    expect(await sweepAndListEmails()).toEqual([]);
  });

  it('sends nothing after a block that began while the email waited', async () => {
    await saveSearch({ text: 'desk' });
    await market.publish('Desk');
    await server.runSweeps();
    await blockBuyer();
    expect(await sweepAndListEmails()).toEqual([]);
  });
});
