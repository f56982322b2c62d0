import { addCalendarDays, PAGE_SIZE } from '@quadside/core/common';
import { searchEndpoints, SORT_ORDERS } from '@quadside/core/search';
import { afterAll, describe, expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import { publishListing } from '../../../../test/support/listings';
import { createOrderDriver } from '../../../../test/support/orders';
import { createMarket, insertListingCopies } from '../../../../test/support/search';
import { createTestPayments } from '../../../../test/support/testPayments';
import { startTestServer } from '../../../../test/support/testServer';
import { MAX_SORTED_MATCH_COUNT } from './feedSql';

const payments = createTestPayments();
const server = await startTestServer({ payments });
const driver = createOrderDriver(server, payments);
afterAll(server.stop);

const listIds = (rows) => rows.map((row) => row.id);

it.each([undefined, 'desk'])(
  'serializes exactly the response schema with text %s',
  async (text) => {
    const market = await createMarket(server);
    const title = '<b>Desk</b> "oak" \\ 📚';
    await market.publish(title);
    const page = await market.search({ text });
    expect(page).toStrictEqual(searchEndpoints.searchListings.response.parse(page));
    expect(page.items).toMatchObject([{ title }]);
  },
);

describe.each([undefined, 'desk'])('visibility with text %s', (text) => {
  it.each(['draft', 'reserved', 'sold', 'hidden', 'deleted'])(
    'omits a %s listing',
    async (status) => {
      const market = await createMarket(server);
      const { id } = await market.publish('Desk');
      await insertListingCopies(server.context, id, [{ status, title: 'Other desk' }]);
      expect(await market.searchTitles({ text })).toEqual(['Desk']);
    },
  );

  it('omits the listings of another campus', async () => {
    await (await createMarket(server)).publish('Desk');
    expect(await (await createMarket(server)).searchTitles({ text })).toEqual([]);
  });

  it.each([1, MAX_SORTED_MATCH_COUNT + 1])(
    'omits %i listings of a blocked member',
    async (count) => {
      const market = await createMarket(server);
      const blocked = await market.createMember();
      await insertBlock(server.context, market.buyer, blocked);
      const { id } = await market.publish('Desk');
      await insertListingCopies(server.context, id, Array(count).fill({ ownerId: blocked.id }));
      expect(listIds(await market.searchAllPages({ text }))).toEqual([id]);
    },
  );

  it('omits the listings of a suspended member', async () => {
    const market = await createMarket(server);
    const suspended = await market.createMember({ suspended: true });
    const { id } = await market.publish('Desk');
    await insertListingCopies(server.context, id, [{ ownerId: suspended.id }]);
    expect(listIds(await market.searchAllPages({ text }))).toEqual([id]);
  });
});

describe('filters', async () => {
  const market = await createMarket(server);
  await market.publish('Free desk', {
    category: 'furniture',
    condition: 'fair',
    unitPriceCents: 0,
  });
  await market.publish('Oak desk', {
    category: 'furniture',
    condition: 'new',
    unitPriceCents: 9000,
  });
  await market.publish('Desk fan', { category: 'electronics', unitPriceCents: 2000 });
  await market.publish('Rental desk', { type: 'rental' });

  describe.each([undefined, 'desk'])('with text %s', (text) => {
    it.each([
      [{ type: 'rental' }, ['Rental desk']],
      [{ category: 'furniture' }, ['Oak desk', 'Free desk']],
      [{ conditions: ['new'] }, ['Oak desk']],
      [{ conditions: ['good', 'fair'] }, ['Desk fan', 'Free desk']],
      [{ maxPriceCents: 0 }, ['Free desk']],
      [{ minPriceCents: 2000, maxPriceCents: 9000 }, ['Desk fan', 'Oak desk']],
      [{ category: 'furniture', minPriceCents: 1 }, ['Oak desk']],
      [{ sort: 'price_low' }, ['Free desk', 'Desk fan', 'Oak desk']],
      [{ sort: 'price_high' }, ['Oak desk', 'Desk fan', 'Free desk']],
    ])('applies %j', async (query, expectedTitles) => {
      expect(await market.searchTitles({ ...query, text })).toEqual(expectedTitles);
    });
  });

  it.each([
    [{ minPriceCents: 500, maxPriceCents: 100 }, 'maxPriceCents'],
    [{ startDate: '2027-03-05' }, 'endDate'],
    [{ startDate: '2027-03-05', endDate: '2027-03-04' }, 'endDate'],
    [{ cursor: 'not-a-cursor' }, 'cursor'],
  ])('refuses %j at the field %s', async (query, field) => {
    await expect(market.search(query)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });
});

describe('free on these dates', async () => {
  const today = driver.getToday();
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);
  const { buyer, seller, publish, searchTitles } = await createMarket(server);
  const listing = await publish('Tent', {
    type: 'rental',
    maxDays: 4,
    blockedDates: [getDate(12)],
  });
  await driver.createPaidRental({
    buyer,
    seller,
    listing,
    startDate: getDate(5),
    endDate: getDate(7),
  });

  describe.each([undefined, 'tent'])('with text %s', (text) => {
    it.each([
      ['overlap a booking', 7, 8, []],
      ['follow a booking', 8, 9, ['Tent']],
      ['include a blocked date', 11, 13, []],
      ['exceed maxDays', 20, 24, []],
    ])('handles dates that %s', async (_name, startOffset, endOffset, expectedTitles) => {
      const dates = { startDate: getDate(startOffset), endDate: getDate(endOffset) };
      expect(await searchTitles({ type: 'rental', text, ...dates })).toEqual(expectedTitles);
    });
  });
});

describe('paging', () => {
  const TITLE_BY_TIER = ['Desk', 'Desktop', 'Lamp'];

  /** Creates listings in all three relevance tiers, with many equal prices and timestamps. */
  async function createLargeMarket(listingCount: number) {
    const market = await createMarket(server);
    const draft = await market.publish('Desk', { description: 'For a desk.', isDraft: true });
    const overridesList = Array.from({ length: listingCount }, (_value, index) => ({
      status: 'active',
      title: TITLE_BY_TIER[index % 3],
      unitPriceCents: (index % 4) * 1000,
      publishedAt: new Date(Date.UTC(2020, 0, 1, 0, 0, 0, index % 7)),
    }));
    return { ...market, rows: await insertListingCopies(server.context, draft.id, overridesList) };
  }

  const compareIds = (first, second) => (first.id < second.id ? -1 : 1);
  const compareNewest = (first, second) =>
    second.publishedAt - first.publishedAt || compareIds(second, first);
  const comparePrices = (first, second) =>
    first.unitPriceCents - second.unitPriceCents || compareIds(first, second);
  const COMPARATORS = {
    relevance: (first, second) =>
      TITLE_BY_TIER.indexOf(first.title) - TITLE_BY_TIER.indexOf(second.title) ||
      compareNewest(first, second),
    newest: compareNewest,
    price_low: comparePrices,
    price_high: (first, second) => comparePrices(second, first),
  };
  const QUERIES = [
    ...SORT_ORDERS.map((sort) => ({ sort, text: 'desk' })),
    ...SORT_ORDERS.filter((sort) => sort !== 'relevance').map((sort) => ({ sort })),
  ];

  describe('with more matches in each tier than a statement sorts', async () => {
    const market = await createLargeMarket(3 * (MAX_SORTED_MATCH_COUNT + 45));

    it.each(QUERIES)('returns every listing once and in order for %j', async (query) => {
      const expectedRows = market.rows.toSorted(COMPARATORS[query.sort]);
      expect(listIds(await market.searchAllPages(query))).toEqual(listIds(expectedRows));
    });
  });

  it.each(QUERIES)('repeats and skips no card for %j while listings are posted', async (query) => {
    const market = await createLargeMarket(50);
    const cards = await market.searchAllPages(query, () =>
      market.publish('New desk', { unitPriceCents: 1000 }),
    );
    const earlierCards = cards.filter((card) => card.title !== 'New desk');
    expect(listIds(earlierCards).sort()).toEqual(listIds(market.rows).sort());
  });

  it('keeps a typo correction on later pages', async () => {
    const market = await createLargeMarket(50);
    expect(await market.searchAllPages({ text: 'dsek' })).toHaveLength(50);
  });

  it('refuses the cursor of another sort order', async () => {
    const market = await createLargeMarket(30);
    const { nextCursor: cursor } = await market.search({ sort: 'newest' });
    await expect(market.search({ sort: 'price_low', cursor })).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe("a member's listings", () => {
  async function listSellerTitles({ buyer, seller }) {
    const page = await buyer.call(searchEndpoints.listMemberListings, {
      params: { id: seller.id },
    });
    return page.items.map((card) => card.title);
  }

  it('are their published sales and rentals', async () => {
    const market = await createMarket(server);
    await market.publish('Desk');
    await market.publish('Tent', { type: 'rental' });
    await market.publish('Draft', { isDraft: true });
    await publishListing(market.buyer);
    expect(await listSellerTitles(market)).toEqual(['Tent', 'Desk']);
  });

  it('are not found across a block', async () => {
    const market = await createMarket(server);
    await market.publish('Desk');
    await insertBlock(server.context, market.seller, market.buyer);
    await expect(listSellerTitles(market)).rejects.toMatchObject({ status: 404 });
  });
});

describe('when the best matches fill a page exactly', () => {
  async function createFullPage() {
    const market = await createMarket(server);
    const { id } = await market.publish('Desk');
    await insertListingCopies(server.context, id, Array(PAGE_SIZE - 1).fill({}));
    return market;
  }

  it('ends the list if nothing else matches', async () => {
    const market = await createFullPage();
    expect(await market.search({ text: 'desk' })).toMatchObject({ nextCursor: null });
  });

  it('starts the next page with the weaker matches', async () => {
    const market = await createFullPage();
    await market.publish('Lamp', { description: 'Fits a desk.' });
    const { nextCursor } = await market.search({ text: 'desk' });
    expect(await market.searchTitles({ text: 'desk', cursor: nextCursor })).toEqual(['Lamp']);
  });
});
