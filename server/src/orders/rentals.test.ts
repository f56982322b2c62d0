import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import { describe, expect, it } from 'vitest';
import { publishListing } from '../../../test/support/listings';
import {
  callAsParty,
  confirmPickup,
  listErrorCodes,
  markReturned,
  readOrder,
} from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';

const { server, payments, driver, advanceAndSweep, listEmails, readProcessorRecord } =
  await setUpOrderTests();

function getMarchRange(startDay, endDay) {
  const toDate = (day) => `2027-03-${String(day).padStart(2, '0')}`;
  return { startDate: toDate(startDay), endDate: toDate(endDay) };
}

describe('booking', () => {
  it.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-11-06', '2027-11-08'],
  ])('charges three days for %s to %s, across a clock change', async (startDate, endDate) => {
    server.clock.setTime(startDate);
    expect((await driver.createHeldRental({ startDate, endDate })).order.totalCents).toBe(8150);
  });

  it('rounds the fee the same way in checkout, the charge and the receipt', async () => {
    const trade = await driver.createPaidRental({
      listingOverrides: { unitPriceCents: 1010, depositCents: 0 },
    });
    const [email] = await listEmails(trade.buyer, 'Payment receipt');

    expect(trade.order).toMatchObject({ itemCents: 3030, feeCents: 152, totalCents: 3182 });
    expect((await readProcessorRecord(trade)).chargedCents).toBe(3182);
    expect(email.text).toContain(
      '3 days × $10.10: $30.30\nService fee (5%): $1.52\nTotal (CAD): $31.82',
    );
  });

  it('keeps the chosen dates on the order and the receipt', async () => {
    const { order, buyer } = await driver.createPaidRental(getMarchRange(5, 7));
    const [email] = await listEmails(buyer, 'Payment receipt');
    expect(order).toMatchObject(getMarchRange(5, 7));
    expect(email.text).toContain('Fri 5 – Sun 7 March');
  });

  it('takes today from the campus time zone', async () => {
    server.clock.setTime('2027-03-06T02:30:00Z');
    expect((await driver.createHeldRental(getMarchRange(5, 7))).order.status).toBe(
      'pending_payment',
    );
    await expect(driver.createHeldRental(getMarchRange(4, 7))).rejects.toThrow('already passed');
  });

  it.each(['createPaidRental', 'createPickedUpRental'])(
    'refuses 7–8 March and accepts 8–9 March after %s for 5–7 March',
    async (method) => {
      server.clock.advanceBy(4 * DAY_MS);
      const { listing } = await driver[method](getMarchRange(5, 7));
      await expect(driver.createHeldRental({ listing, ...getMarchRange(7, 8) })).rejects.toThrow(
        'taken',
      );
      expect(
        (await driver.createPaidRental({ listing, ...getMarchRange(8, 9) })).order.status,
      ).toBe('paid');
    },
  );

  it('refuses a range that includes a blocked date', async () => {
    await expect(
      driver.createHeldRental({ listingOverrides: { blockedDates: ['2027-03-02'] } }),
    ).rejects.toThrow('taken');
  });

  it('gives fifty simultaneous overlapping bookings one order', async () => {
    const seller = await server.createMember();
    const listing = await publishListing(seller, { type: 'rental' });
    const buyers = await Promise.all(Array.from({ length: 50 }, () => server.createMember()));
    const attempts = buyers.map((buyer, index) =>
      driver.createHeldRental({ buyer, seller, listing, ...getMarchRange(5 + (index % 3), 7) }),
    );
    expect(await listErrorCodes(attempts)).toEqual(Array(49).fill('dates_taken'));
  });

  it("replaces the renter's own hold when they choose other dates", async () => {
    const trade = await driver.createHeldRental(getMarchRange(5, 7));
    const { order } = await driver.createHeldRental({ ...trade, ...getMarchRange(6, 8) });
    expect(order).toMatchObject(getMarchRange(6, 8));
    expect((await readOrder(trade)).status).toBe('cancelled');
  });
});

describe('pickup', () => {
  it('is still awaited on 9 March for a booking of 22–24 March', async () => {
    const trade = await driver.createPaidRental(getMarchRange(22, 24));
    await advanceAndSweep(8 * DAY_MS);
    expect((await readOrder(trade)).status).toBe('paid');
  });

  it('opens the day before the first day', async () => {
    const trade = await driver.createPaidRental(getMarchRange(3, 5));
    await expect(confirmPickup(trade)).rejects.toMatchObject({ code: 'action_not_allowed' });
    server.clock.advanceBy(DAY_MS);
    expect((await confirmPickup(trade)).order.status).toBe('picked_up');
  });

  it('is refused the day before if another renter has that day', async () => {
    const { listing, seller } = await driver.createPaidRental(getMarchRange(1, 1));
    const trade = await driver.createPaidRental({ listing, seller, ...getMarchRange(2, 3) });
    await expect(confirmPickup(trade)).rejects.toMatchObject({ code: 'item_not_free' });
  });

  it('on the day before makes that day unavailable to others', async () => {
    const { listing } = await driver.createPickedUpRental(getMarchRange(2, 3));
    await expect(driver.createHeldRental({ listing, ...getMarchRange(1, 1) })).rejects.toThrow(
      'taken',
    );
  });

  it('is preceded by a reminder', async () => {
    const { buyer } = await driver.createPaidRental(getMarchRange(3, 5));
    await advanceAndSweep(DAY_MS);
    expect(await listEmails(buyer, 'Time to pick up')).toHaveLength(1);
  });
});

describe('return', () => {
  it('frees the remaining days', async () => {
    const { listing } = await driver.createReturnedRental(getMarchRange(1, 7));
    expect((await driver.createPaidRental({ listing, ...getMarchRange(2, 4) })).order.status).toBe(
      'paid',
    );
  });

  it('settles deposit and rent when the owner releases early', async () => {
    const trade = await driver.createReturnedRental();
    await callAsParty(trade, 'seller', orderEndpoints.releaseDeposit);
    expect(await readProcessorRecord(trade)).toMatchObject({
      refundedCents: 5000,
      paidOutCents: 3000,
    });
  });

  it('shows the refunded deposit on the final receipt', async () => {
    const trade = await driver.createReturnedRental();
    await callAsParty(trade, 'seller', orderEndpoints.releaseDeposit);
    const [email] = await listEmails(trade.buyer, 'Final receipt');
    expect(email.text).toContain('Deposit refunded: $50.00');
  });

  it('refunds the deposit once when the job fails after refunding and runs again', async () => {
    const trade = await driver.createReturnedRental({
      listingOverrides: { unitPriceCents: 10_000, depositCents: 2000 },
      ...getMarchRange(1, 1),
    });
    payments.setFaultPolicy((method) => (method === 'refund' ? 'lose_reply' : undefined));
    await advanceAndSweep(48 * HOUR_MS);
    await advanceAndSweep(2 * MINUTE_MS);

    expect((await readProcessorRecord(trade)).refundedCents).toBe(2000);
    expect((await readOrder(trade)).transfers).toMatchObject([{ isPending: false }]);
  });

  it('refunds the deposit at start-up when the server was down at the 48-hour mark', async () => {
    const trade = await driver.createReturnedRental();
    await server.restart(49 * HOUR_MS);
    expect((await readProcessorRecord(trade)).refundedCents).toBe(5000);
  });

  it('emails the owner at once after "I returned it"', async () => {
    const trade = await callAsParty(
      await driver.createPickedUpRental(),
      'buyer',
      orderEndpoints.claimReturn,
    );
    expect(
      await listEmails(trade.seller, `${trade.buyer.displayName} says they returned`),
    ).toHaveLength(1);
  });

  it('accepts an unanswered "I returned it" 48 hours after the last day', async () => {
    const trade = await callAsParty(
      await driver.createPickedUpRental(),
      'buyer',
      orderEndpoints.claimReturn,
    );
    await advanceAndSweep(4 * DAY_MS + 11 * HOUR_MS);
    expect((await readOrder(trade)).status).toBe('picked_up');
    await advanceAndSweep(HOUR_MS);
    expect((await readOrder(trade)).status).toBe('returned');
  });

  it('is preceded by a reminder on the last day', async () => {
    const { buyer } = await driver.createPickedUpRental();
    await advanceAndSweep(2 * DAY_MS);
    expect(await listEmails(buyer, 'Due back today')).toHaveLength(1);
  });
});

describe('an overdue rental', () => {
  it('has isOverdue set', async () => {
    const trade = await driver.createPickedUpRental();
    await advanceAndSweep(3 * DAY_MS);
    expect((await readOrder(trade)).isOverdue).toBe(true);
  });

  it('emails its renter', async () => {
    const trade = await driver.createPickedUpRental();
    await advanceAndSweep(3 * DAY_MS);
    expect(await listEmails(trade.buyer, 'Overdue')).toHaveLength(1);
  });

  it('takes no new bookings', async () => {
    const { listing } = await driver.createPickedUpRental();
    server.clock.advanceBy(3 * DAY_MS);
    await expect(
      driver.createHeldRental({ listing, ...getMarchRange(20, 21) }),
    ).rejects.toMatchObject({ code: 'rental_overdue' });
  });

  it('warns the next renter', async () => {
    const { listing } = await driver.createPickedUpRental();
    const nextTrade = await driver.createPaidRental({ listing, ...getMarchRange(6, 7) });
    await advanceAndSweep(3 * DAY_MS);
    expect(await listEmails(nextTrade.buyer, 'May be late')).toHaveLength(1);
    expect((await readOrder(nextTrade)).isItemOverdueElsewhere).toBe(true);
  });

  it('goes to a moderator after 48 hours, until the owner marks it returned', async () => {
    const trade = await driver.createPickedUpRental();
    await advanceAndSweep(5 * DAY_MS);
    expect((await markReturned(trade)).order).toMatchObject({
      status: 'returned',
      disputes: [{ reason: 'overdue', outcome: 'returned' }],
    });
  });
});
