import { addCalendarDays, DAY_MS, MINUTE_MS } from '@quadside/core/common';
import { listingEndpoints } from '@quadside/core/listings';
import { mediaEndpoints } from '@quadside/core/media';
import { afterAll, describe, expect, it } from 'vitest';
import { answerOffer, makeOffer, openThread } from '../../../test/support/chat';
import { editListing, publishListing } from '../../../test/support/listings';
import { createOrderDriver, readListingStatus, readOrder } from '../../../test/support/orders';
import { createTestPayments } from '../../../test/support/testPayments';
import { startTestServer } from '../../../test/support/testServer';
import { getListingDetail } from './listingDetail';

const { getListing, getAvailability, unpublishListing, deleteListing } = listingEndpoints;
const HAS_ORDER = { status: 409, code: 'listing_has_order' };

const payments = createTestPayments();
const server = await startTestServer({ payments });
const driver = createOrderDriver(server, payments);
const stranger = await server.createMember();
afterAll(() => server.stop());

const toRequest = ({ id }) => ({ params: { id } });
const getFutureDate = (dayCount: number) => addCalendarDays(driver.getToday(), dayCount);

describe('payout setup', () => {
  it.each([
    ['a priced sale', {}],
    ['a free rental with a deposit', { type: 'rental', unitPriceCents: 0 }],
  ])('is required to publish %s', async (_name, overrides) => {
    const member = await server.createMember({ payoutsEnabled: false });
    await expect(publishListing(member, overrides)).rejects.toMatchObject({
      code: 'payout_setup_required',
    });
  });

  it('is required to put a price on a free listing', async () => {
    const member = await server.createMember({ payoutsEnabled: false });
    const listing = await publishListing(member, { unitPriceCents: 0 });
    await expect(editListing(member, listing.id, { unitPriceCents: 500 })).rejects.toMatchObject({
      code: 'payout_setup_required',
    });
  });

  it('is not required for a draft', async () => {
    const member = await server.createMember({ payoutsEnabled: false });
    expect((await publishListing(member, { isDraft: true })).status).toBe('draft');
  });
});

describe('a listing with an order', () => {
  it.each(['createHeldSale', 'createPaidSale', 'createDisputedSale', 'createReturnedRental'])(
    'cannot be deleted after %s',
    async (driverMethod) => {
      const { seller, listing } = await driver[driverMethod]();
      await expect(seller.call(deleteListing, toRequest(listing))).rejects.toMatchObject(HAS_ORDER);
    },
  );

  it("can be deleted once it is sold, which keeps the order's photo", async () => {
    const { seller, listing, order } = await driver.createCompletedSale();
    await seller.call(deleteListing, toRequest(listing));
    await server.runSweeps();
    const params = { id: order.photos[0].id, size: 'full' };
    expect((await seller.send(mediaEndpoints.getPublicPhoto, { params })).status).toBe(200);
  });

  it('cannot be unpublished while a buyer checks out', async () => {
    const { seller, listing } = await driver.createHeldSale();
    await expect(seller.call(unpublishListing, toRequest(listing))).rejects.toMatchObject(
      HAS_ORDER,
    );
    await expect(editListing(seller, listing.id, { isDraft: true })).rejects.toMatchObject(
      HAS_ORDER,
    );
  });

  it('stays reserved when it is edited', async () => {
    const { seller, listing } = await driver.createPaidSale();
    expect((await editListing(seller, listing.id, { title: 'Renamed' })).status).toBe('reserved');
  });

  it('keeps its booking when a rental is unpublished', async () => {
    const trade = await driver.createPaidRental();
    await trade.seller.call(unpublishListing, toRequest(trade.listing));
    expect(await readListingStatus(trade)).toBe('draft');
    expect((await readOrder(trade)).status).toBe('paid');
  });
});

describe('detail', () => {
  it('answers each of several simultaneous requests for its own viewer', async () => {
    const { buyer, listing, order } = await driver.createHeldSale();
    const outsider = await server.createMember({ campusId: (await server.createCampus()).id });
    const { timeZone } = server.campus;
    const results = await Promise.allSettled(
      [stranger, outsider, buyer].map((viewer) =>
        getListingDetail(server.context, { ...viewer, timeZone }, listing.id),
      ),
    );
    expect(results).toMatchObject([
      { value: { viewerOrder: null } },
      { reason: { status: 404 } },
      { value: { viewerOrder: { id: order.id } } },
    ]);
  });

  it('tells other members about a checkout until its hold ends', async () => {
    const request = toRequest((await driver.createHeldSale()).listing);
    expect(await stranger.call(getListing, request)).toMatchObject({
      isHeldByOther: true,
      viewerOrder: null,
    });
    server.clock.advanceBy(16 * MINUTE_MS);
    expect((await stranger.call(getListing, request)).isHeldByOther).toBe(false);
  });

  it('never names the buyer to other members', async () => {
    const { buyer, listing } = await driver.createPaidSale();
    const response = await stranger.send(getListing, toRequest(listing));
    expect(response.status).toBe(200);
    expect(await response.text()).not.toContain(buyer.id);
  });

  it('gives the buyer their own checkout', async () => {
    const { buyer, listing, order } = await driver.createHeldSale();
    expect(await buyer.call(getListing, toRequest(listing))).toMatchObject({
      isHeldByOther: false,
      viewerOrder: { id: order.id, status: 'pending_payment' },
    });
  });

  it('gives the seller the order of a reserved sale', async () => {
    const { seller, listing, order } = await driver.createPaidSale();
    expect((await seller.call(getListing, toRequest(listing))).viewerOrder.id).toBe(order.id);
  });

  it('marks a rental as overdue after its last day', async () => {
    const request = toRequest((await driver.createPickedUpRental()).listing);
    expect((await stranger.call(getListing, request)).isOverdue).toBe(false);
    server.clock.advanceBy(4 * DAY_MS);
    expect((await stranger.call(getListing, request)).isOverdue).toBe(true);
  });

  it('shows an accepted offer only to the member who made it', async () => {
    const [seller, buyer] = [await server.createMember(), await server.createMember()];
    const listing = await publishListing(seller);
    const thread = await openThread(buyer, { listingId: listing.id });
    await answerOffer(seller, (await makeOffer(buyer, thread.id, 3000)).id);
    expect((await buyer.call(getListing, toRequest(listing))).agreedPriceCents).toBe(3000);
    expect((await stranger.call(getListing, toRequest(listing))).agreedPriceCents).toBeNull();
  });
});

describe('availability', () => {
  const getRange = () => ({ startDate: getFutureDate(5), endDate: getFutureDate(7) });

  it('lists future blocked dates once each, in order', async () => {
    const blockedDates = [9, 3, 9, -2].map(getFutureDate);
    const listing = await publishListing(await server.createMember(), {
      type: 'rental',
      blockedDates,
    });
    expect((await stranger.call(getAvailability, toRequest(listing))).blockedDates).toEqual(
      [3, 9].map(getFutureDate),
    );
  });

  it('shows other members the booked dates without the renter', async () => {
    const range = getRange();
    const { listing } = await driver.createPaidRental(range);
    expect(await stranger.call(getAvailability, toRequest(listing))).toEqual({
      blockedDates: [],
      bookedRanges: [range],
      bookings: [],
    });
  });

  it('shows the owner who booked', async () => {
    const range = getRange();
    const { seller, buyer, listing, order } = await driver.createPaidRental(range);
    expect((await seller.call(getAvailability, toRequest(listing))).bookings).toMatchObject([
      { ...range, orderId: order.id, renter: { displayName: buyer.displayName } },
    ]);
  });

  it('counts held dates as taken for everyone but their holder', async () => {
    const range = getRange();
    const { buyer, listing } = await driver.createHeldRental(range);
    expect((await stranger.call(getAvailability, toRequest(listing))).bookedRanges).toEqual([
      range,
    ]);
    expect((await buyer.call(getAvailability, toRequest(listing))).bookedRanges).toEqual([]);
  });

  it('lets the holder check out again with overlapping dates', async () => {
    const trade = await driver.createHeldRental(getRange());
    const { order } = await driver.createHeldRental({ ...trade, startDate: getFutureDate(6) });
    expect(order.status).toBe('pending_payment');
  });

  it('refuses to block a booked date, and keeps the dates that were blocked', async () => {
    const range = getRange();
    const blockedDates = [getFutureDate(9)];
    const { seller, listing } = await driver.createPaidRental({
      ...range,
      listingOverrides: { blockedDates },
    });
    await expect(
      editListing(seller, listing.id, { blockedDates: [range.endDate] }),
    ).rejects.toMatchObject({
      fields: { blockedDates: expect.stringContaining('is booked') },
    });
    expect(await seller.call(getAvailability, toRequest(listing))).toMatchObject({ blockedDates });
  });
});
