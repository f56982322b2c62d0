import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { mediaEndpoints } from '@quadside/core/media';
import { orderEndpoints } from '@quadside/core/orders';
import { describe, expect, it } from 'vitest';
import {
  callAsParty,
  listErrorCodes,
  openDispute,
  readListingStatus,
  readOrder,
  reportDamage,
} from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';

const { server, driver, advanceAndSweep, listEmails, readProcessorRecord } =
  await setUpOrderTests();

const withdrawDispute = (trade, role = 'buyer') =>
  callAsParty(trade, role, orderEndpoints.withdrawDispute);
const acceptClaim = (trade, claimCents) =>
  callAsParty(trade, 'buyer', orderEndpoints.acceptClaim, { claimCents });

describe('a dispute', () => {
  it('stops the timer and Cancel', async () => {
    const trade = await openDispute(await driver.createPaidSale());
    await advanceAndSweep(8 * DAY_MS);
    expect(await readOrder(trade)).toMatchObject({
      status: 'disputed',
      actions: ['withdraw_dispute'],
    });
  });

  it('cannot be opened more than 48 hours after the pickup of a sale', async () => {
    const trade = await driver.createCompletedSale();
    server.clock.advanceBy(48 * HOUR_MS + MINUTE_MS);
    await expect(openDispute(trade)).rejects.toMatchObject({ code: 'deadline_passed' });
  });

  it('can be opened once by each party in one status', async () => {
    const trade = await withdrawDispute(await openDispute(await driver.createPaidSale()));
    await expect(openDispute(trade, 'buyer')).rejects.toMatchObject({ code: 'action_not_allowed' });
    expect((await openDispute(trade, 'seller')).order.status).toBe('disputed');
  });

  it("records the other party's answer", async () => {
    const answer = { text: 'It was fine.', photoIds: [] };
    const { order } = await callAsParty(
      await driver.createDisputedSale(),
      'seller',
      orderEndpoints.answerDispute,
      answer,
    );
    expect(order.disputes[0].statements).toMatchObject([
      { role: 'buyer' },
      { role: 'seller', text: 'It was fine.' },
    ]);
  });

  it('can be withdrawn only by its opener', async () => {
    await expect(
      withdrawDispute(await driver.createDisputedSale(), 'seller'),
    ).rejects.toMatchObject({ code: 'action_not_allowed' });
  });

  it.each([
    { openedAfterHours: 24, expectedHoursLeft: 144 },
    { openedAfterHours: 167, expectedHoursLeft: 24 },
  ])(
    'opened $openedAfterHours hours after payment resumes with $expectedHoursLeft hours left',
    async ({ openedAfterHours, expectedHoursLeft }) => {
      const trade = await driver.createPaidSale();
      server.clock.advanceBy(openedAfterHours * HOUR_MS);
      await openDispute(trade);
      server.clock.advanceBy(10 * DAY_MS);
      const { order } = await withdrawDispute(trade);
      const hoursLeft = (new Date(order.deadlineAt) - server.clock.now()) / HOUR_MS;
      expect(Math.round(hoursLeft)).toBe(expectedHoursLeft);
    },
  );
});

describe('a damage claim', () => {
  it('is accepted 47 hours 59 minutes after the return', async () => {
    const trade = await driver.createReturnedRental();
    server.clock.advanceBy(48 * HOUR_MS - MINUTE_MS);
    expect((await reportDamage(trade)).order.status).toBe('disputed');
  });

  it('is refused 48 hours 1 minute after the return, before the sweep has run', async () => {
    const trade = await driver.createReturnedRental();
    server.clock.advanceBy(48 * HOUR_MS + MINUTE_MS);
    await expect(reportDamage(trade)).rejects.toMatchObject({ code: 'deadline_passed' });
  });

  it('cannot exceed the deposit', async () => {
    await expect(reportDamage(await driver.createReturnedRental(), 5001)).rejects.toMatchObject({
      fields: { claimCents: "A claim can't be more than the deposit." },
    });
  });

  it('goes to the owner when the renter accepts, and the rest of the deposit goes back', async () => {
    const trade = await acceptClaim(await driver.createDamageDispute(), 2000);
    expect(await readProcessorRecord(trade)).toMatchObject({
      refundedCents: 3000,
      paidOutCents: 5000,
    });
  });

  it('cannot be accepted for an amount other than the current claim', async () => {
    await expect(acceptClaim(await driver.createDamageDispute(), 500)).rejects.toMatchObject({
      code: 'claim_changed',
    });
  });
});

describe('condition photos', () => {
  async function addPickupPhoto(trade) {
    const photoIds = [(await trade.buyer.uploadPhoto('private')).id];
    return callAsParty(trade, 'buyer', orderEndpoints.addConditionPhotos, {
      stage: 'pickup',
      photoIds,
    });
  }

  it('are served to the other party and not to a stranger', async () => {
    const { order, seller } = await addPickupPhoto(await driver.createPickedUpRental());
    const params = { id: order.conditionReports[0].photos[0].id, size: 'full' };
    const stranger = await server.createMember();
    expect((await seller.send(mediaEndpoints.getPrivatePhoto, { params })).status).toBe(200);
    expect((await stranger.send(mediaEndpoints.getPrivatePhoto, { params })).status).toBe(404);
  });

  it('cannot be replaced', async () => {
    const trade = await addPickupPhoto(await driver.createPickedUpRental());
    await expect(addPickupPhoto(trade)).rejects.toMatchObject({ code: 'action_not_allowed' });
  });
});

describe("a moderator's decision", () => {
  it('to refund returns the fee too', async () => {
    const trade = await driver.decideDispute(await driver.createDisputedSale(), { type: 'refund' });
    expect((await readProcessorRecord(trade)).refundedCents).toBe(4200);
  });

  it('to refund makes a sale listing a draft', async () => {
    const trade = await driver.decideDispute(await driver.createDisputedSale(), { type: 'refund' });
    expect(await readListingStatus(trade)).toBe('draft');
  });

  it('to refund a completed sale decrements completedTrades', async () => {
    const { order } = await driver.decideDispute(await driver.createDisputedSale(), {
      type: 'refund',
    });
    expect(order.seller.completedTrades).toBe(0);
  });

  it('to split divides rent and deposit, and keeps the fee', async () => {
    const trade = await driver.decideDispute(await driver.createDamageDispute(), {
      type: 'split',
      refundCents: 3500,
    });
    expect(trade.order).toMatchObject({ status: 'completed', funds: { feeCents: 150 } });
    expect(await readProcessorRecord(trade)).toMatchObject({
      refundedCents: 3500,
      paidOutCents: 4500,
    });
  });

  it('to split cannot refund more than rent and deposit', async () => {
    await expect(
      driver.decideDispute(await driver.createDamageDispute(), {
        type: 'split',
        refundCents: 8001,
      }),
    ).rejects.toThrow('at most $80.00');
  });

  it.each([{ type: 'dismiss' }, { type: 'split', refundCents: 0 }])(
    'to $type a completed sale repeats no payout and counts no second trade',
    async (decision) => {
      const trade = await driver.decideDispute(await driver.createDisputedSale(), decision);
      expect(trade.order).toMatchObject({ status: 'completed', seller: { completedTrades: 1 } });
      expect((await readProcessorRecord(trade)).paidOutCents).toBe(4000);
    },
  );

  it('is applied once when two moderators act at the same time', async () => {
    const trade = await driver.createDisputedSale();
    const attempts = ['refund', 'dismiss'].map((type) => driver.decideDispute(trade, { type }));
    expect(await listErrorCodes(attempts)).toEqual(['already_decided']);
  });

  it('is emailed with its reason', async () => {
    const { seller } = await driver.decideDispute(await driver.createDisputedSale(), {
      type: 'refund',
    });
    const [email] = await listEmails(seller, 'Dispute settled');
    expect(email.text).toContain('Reason: Based on the photos.');
  });
});
