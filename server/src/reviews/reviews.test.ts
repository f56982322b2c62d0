import { DAY_MS, MINUTE_MS } from '@quadside/core/common';
import { reviewEndpoints } from '@quadside/core/reviews';
import { afterAll, describe, expect, it } from 'vitest';
import { createOrderDriver, openDispute } from '../../../test/support/orders';
import { blockMember, writeReview } from '../../../test/support/safety';
import { createTestPayments } from '../../../test/support/testPayments';
import { startTestServer } from '../../../test/support/testServer';

const payments = createTestPayments();
const server = await startTestServer({ payments });
const driver = createOrderDriver(server, payments);
afterAll(server.stop);

function getProfile(member, viewer = member) {
  return viewer.call(reviewEndpoints.getMemberProfile, { params: { id: member.id } });
}

async function listReviews(member, viewer = member) {
  const page = await viewer.call(reviewEndpoints.listMemberReviews, { params: { id: member.id } });
  return page.items;
}

function getOrderReviews(member, orderId) {
  return member.call(reviewEndpoints.getOrderReviews, { params: { id: orderId } });
}

/** Completes a sale, and publishes the buyer's review of `stars`. */
async function createReviewedSale(stars, options = {}) {
  const trade = await driver.createCompletedSale(options);
  await writeReview(trade.buyer, trade.order.id, stars);
  await writeReview(trade.seller, trade.order.id);
  return trade;
}

describe('writing a review', () => {
  it('is refused before the order is completed', async () => {
    const { buyer, order } = await driver.createPaidSale();
    await expect(writeReview(buyer, order.id)).rejects.toMatchObject({
      code: 'order_not_completed',
    });
  });

  it('is refused the second time', async () => {
    const { buyer, order } = await driver.createCompletedSale();
    await writeReview(buyer, order.id);
    await expect(writeReview(buyer, order.id)).rejects.toMatchObject({ code: 'already_reviewed' });
  });

  it('is accepted a minute before 14 days have passed', async () => {
    const { buyer, order } = await driver.createCompletedSale();
    server.clock.advanceBy(14 * DAY_MS - MINUTE_MS);
    expect((await writeReview(buyer, order.id, 4)).ownReview).toMatchObject({ stars: 4 });
  });

  it('is refused after 14 days', async () => {
    const { buyer, order } = await driver.createCompletedSale();
    server.clock.advanceBy(14 * DAY_MS);
    await expect(writeReview(buyer, order.id)).rejects.toMatchObject({
      code: 'review_window_closed',
    });
  });

  it('is accepted from a party who has been blocked', async () => {
    const { buyer, seller, order } = await driver.createCompletedSale();
    await blockMember(seller, buyer);
    expect((await writeReview(buyer, order.id, 1)).ownReview).toMatchObject({ stars: 1 });
  });

  it('is refused with 501 characters', async () => {
    const { buyer, order } = await driver.createCompletedSale();
    await expect(writeReview(buyer, order.id, 5, 'a'.repeat(501))).rejects.toMatchObject({
      fields: { text: 'Use 500 characters or fewer.' },
    });
  });
});

describe('a sealed review', () => {
  async function createSealedReview() {
    const trade = await driver.createCompletedSale();
    await writeReview(trade.buyer, trade.order.id, 2, 'Arrived an hour late');
    return trade;
  }

  it('is visible to its author', async () => {
    const { buyer, order } = await createSealedReview();
    expect((await getOrderReviews(buyer, order.id)).ownReview).toMatchObject({
      text: 'Arrived an hour late',
      isSealed: true,
    });
  });

  it('is in nothing that its subject can read', async () => {
    const { seller, order } = await createSealedReview();
    const readableData = [
      await getOrderReviews(seller, order.id),
      await listReviews(seller),
      await server.listEmailsTo(seller.email),
    ];
    expect(JSON.stringify(readableData)).not.toContain('an hour late');
  });

  it('does not change the rating when another review is published', async () => {
    const { seller } = await createSealedReview();
    await createReviewedSale(5, { seller });
    expect(await getProfile(seller)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it('is published when the other party reviews', async () => {
    const { seller, order } = await createSealedReview();
    const { partnerReview } = await writeReview(seller, order.id);
    expect(partnerReview).toMatchObject({ stars: 2, authorRole: 'buyer' });
  });

  it('is published when both parties review at the same instant', async () => {
    const { buyer, seller, order } = await driver.createCompletedSale();
    await Promise.all([writeReview(buyer, order.id), writeReview(seller, order.id)]);
    expect([...(await listReviews(buyer)), ...(await listReviews(seller))]).toHaveLength(2);
  });

  it('is published once by concurrent sweeps after 14 days', async () => {
    const { seller } = await createSealedReview();
    server.clock.advanceBy(14 * DAY_MS);
    await Promise.all([server.runSweeps(), server.runSweeps()]);
    const subjects = (await server.listEmailsTo(seller.email)).map((email) => email.subject);
    expect(subjects.filter((subject) => subject === 'You got a 2-star review')).toHaveLength(1);
    expect(await getProfile(seller)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  it('stays sealed while its order is disputed', async () => {
    const trade = await openDispute(await createSealedReview());
    server.clock.advanceBy(14 * DAY_MS);
    await server.runSweeps();
    expect(await listReviews(trade.seller)).toEqual([]);
  });
});

describe('a profile', () => {
  it('breaks the rating down by star value', async () => {
    const { seller } = await createReviewedSale(5);
    await createReviewedSale(2, { seller });
    const { ratingAvg, ratingBreakdown } = await getProfile(seller);
    expect(ratingAvg).toBe(3.5);
    expect(ratingBreakdown.map((row) => row.reviewCount)).toEqual([1, 0, 0, 1, 0]);
  });

  it('counts repeated trades with one member as one partner', async () => {
    const { buyer, seller } = await driver.createCompletedSale();
    await driver.createCompletedSale({ buyer: seller, seller: buyer });
    expect(await getProfile(seller)).toMatchObject({ completedTrades: 2, partnerCount: 1 });
  });

  it('lists the review of a blocked author without their name', async () => {
    const { buyer, seller } = await createReviewedSale(3);
    const viewer = await server.createMember();
    await blockMember(viewer, buyer);
    expect(await listReviews(seller, viewer)).toMatchObject([{ stars: 3, author: null }]);
  });

  it.each([
    { tradeCount: 4, stars: 4, expectedTier: 'new' },
    { tradeCount: 5, stars: 3, expectedTier: 'new' },
    { tradeCount: 5, stars: 4, expectedTier: 'trusted' },
    { tradeCount: 19, stars: 5, expectedTier: 'trusted' },
    { tradeCount: 20, stars: 4, expectedTier: 'trusted' },
    { tradeCount: 20, stars: 5, expectedTier: 'top' },
  ])(
    'is $expectedTier at $tradeCount trades, a rating of $stars and no photo',
    async ({ tradeCount, stars, expectedTier }) => {
      const seller = await server.createMember({ completedTrades: tradeCount - 1 });
      await createReviewedSale(stars, { seller });
      expect((await getProfile(seller)).trustTier).toBe(expectedTier);
    },
  );
});
