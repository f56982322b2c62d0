import { HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import { describe, expect, it } from 'vitest';
import { DECLINE_MESSAGE } from '../../../../dev/server/processor/testCards';
import { insertBlock } from '../../../../test/support/accounts';
import { editListing, publishListing } from '../../../../test/support/listings';
import {
  callAsParty,
  listErrorCodes,
  readListingStatus,
  readOrder,
} from '../../../../test/support/orders';
import { setUpOrderTests } from '../../../../test/support/orderTestServer';

const { server, payments, driver, advanceAndSweep, listEmails, readProcessorRecord } =
  await setUpOrderTests();

async function createUnreportedCharge() {
  payments.scriptFault('confirm', 'lose_reply');
  payments.scriptFault('getIntent', 'fail');
  return driver.createPaidSale();
}

describe('holds', () => {
  it('gives fifty simultaneous buyers one order, one charge and 49 refusals', async () => {
    const seller = await server.createMember();
    const listing = await publishListing(seller);
    const buyers = await Promise.all(Array.from({ length: 50 }, () => server.createMember()));
    const attempts = buyers.map((buyer) => driver.createPaidSale({ buyer, seller, listing }));

    expect(await listErrorCodes(attempts)).toEqual(
      Array(49).fill(expect.stringMatching(/^(item_held|listing_unavailable)$/)),
    );
    expect(await readProcessorRecord(await Promise.any(attempts))).toMatchObject({
      chargeCount: 1,
    });
  });

  it('lets another buyer check out 16 minutes after an abandoned hold, before any sweep', async () => {
    const { listing } = await driver.createHeldSale();
    server.clock.advanceBy(16 * MINUTE_MS);
    expect((await driver.createPaidSale({ listing })).order.status).toBe('paid');
  });

  it('frees the item at once when the buyer leaves checkout', async () => {
    const trade = await driver.createHeldSale();
    await callAsParty(trade, 'buyer', orderEndpoints.releaseHold);
    expect((await driver.createPaidSale({ listing: trade.listing })).order.status).toBe('paid');
  });

  it('leaves no receipt and no list row for an expired hold', async () => {
    const trade = await driver.createHeldSale();
    await advanceAndSweep(16 * MINUTE_MS);

    expect((await readOrder(trade)).status).toBe('cancelled');
    expect((await trade.buyer.call(orderEndpoints.listOrders)).items).toEqual([]);
    expect(await server.listEmailsTo(trade.buyer.email)).toEqual([]);
  });

  it("resumes the buyer's own hold without extending it", async () => {
    const { order, ...parties } = await driver.createHeldSale();
    server.clock.advanceBy(5 * MINUTE_MS);
    const resumed = await driver.createHeldSale(parties);
    expect(resumed.order).toMatchObject({ id: order.id, deadlineAt: order.deadlineAt });
  });

  it("replaces the buyer's own hold when the price has dropped", async () => {
    const trade = await driver.createHeldSale();
    await editListing(trade.seller, trade.listing.id, { unitPriceCents: 3000 });
    expect((await driver.createHeldSale(trade)).order.totalCents).toBe(3150);
  });

  it('limits a buyer to five holds, even when the requests are simultaneous', async () => {
    const buyer = await server.createMember();
    const attempts = Array.from({ length: 7 }, () => driver.createHeldSale({ buyer }));
    expect(await listErrorCodes(attempts)).toEqual(['too_many_holds', 'too_many_holds']);
  });

  it("refuses a checkout of the member's own listing", async () => {
    const seller = await server.createMember();
    await expect(driver.createHeldSale({ seller, buyer: seller })).rejects.toMatchObject({
      code: 'own_listing',
    });
  });

  it('refuses a checkout by a blocked member', async () => {
    const [buyer, seller] = [await server.createMember(), await server.createMember()];
    await insertBlock(server.context, seller, buyer);
    await expect(driver.createHeldSale({ buyer, seller })).rejects.toMatchObject({ status: 404 });
  });
});

describe('paying', () => {
  it('reserves the listing', async () => {
    expect(await readListingStatus(await driver.createPaidSale())).toBe('reserved');
  });

  it("returns the processor's message for a decline", async () => {
    const trade = await driver.createHeldSale();
    await expect(driver.payOrder(trade, 'declines')).rejects.toMatchObject({
      status: 402,
      message: DECLINE_MESSAGE,
    });
  });

  it('accepts a retry on the same order after a decline', async () => {
    const trade = await driver.createHeldSale();
    await expect(driver.payOrder(trade, 'declines')).rejects.toMatchObject({ status: 402 });
    expect((await driver.payOrder(trade)).order.status).toBe('paid');
  });

  it('charges the total that was shown when the seller changes the price', async () => {
    const trade = await driver.createHeldSale();
    await editListing(trade.seller, trade.listing.id, { unitPriceCents: 9000 });
    expect((await readProcessorRecord(await driver.payOrder(trade))).chargedCents).toBe(4200);
  });

  it('refuses a payment after the hold has ended', async () => {
    const trade = await driver.createHeldSale();
    server.clock.advanceBy(16 * MINUTE_MS);
    await expect(driver.payOrder(trade)).rejects.toMatchObject({ code: 'hold_ended' });
  });

  it('confirms a free order without the processor or a payout account', async () => {
    const seller = await server.createMember({ payoutsEnabled: false });
    const trade = await driver.createHeldSale({ seller, listingOverrides: { unitPriceCents: 0 } });
    const { order } = await callAsParty(trade, 'buyer', orderEndpoints.payOrder, {});

    expect(order).toMatchObject({ status: 'paid', receipts: [{ kind: 'paid' }] });
    expect((await readProcessorRecord(trade)).intents).toEqual([]);
  });

  it('charges once when Pay is sent five times at once', async () => {
    const trade = await driver.createHeldSale();
    await Promise.all(Array.from({ length: 5 }, () => driver.payOrder(trade)));
    expect((await readProcessorRecord(trade)).chargeCount).toBe(1);
  });

  it('charges once and sends one receipt each when the reply is lost and Pay is repeated', async () => {
    const trade = await driver.payOrder(await createUnreportedCharge());

    expect((await readProcessorRecord(trade)).chargeCount).toBe(1);
    expect(await listEmails(trade.buyer, 'Payment receipt')).toHaveLength(1);
    expect(await listEmails(trade.seller, 'Payment receipt')).toHaveLength(1);
  });
});

describe('a payment whose outcome is unknown', () => {
  const createSlowPayment = async () => driver.payOrder(await driver.createHeldSale(), 'slow');

  it('becomes paid without another request from the app', async () => {
    const trade = await createSlowPayment();
    await payments.settleSlowPayment(trade.order.id);
    await advanceAndSweep(MINUTE_MS);
    expect(await readOrder(trade)).toMatchObject({ status: 'paid', isPaymentProcessing: false });
  });

  it('is reported to the buyer if it ends without a charge', async () => {
    payments.scriptFault('confirm', 'lose_reply');
    payments.scriptFault('getIntent', 'fail');
    const { buyer } = await driver.payOrder(await driver.createHeldSale(), 'declines');
    await advanceAndSweep(MINUTE_MS);
    const [email] = await listEmails(buyer, "Payment didn't go through");
    expect(email.text).toContain(DECLINE_MESSAGE);
  });

  it('keeps its hold when the buyer leaves checkout', async () => {
    const { order } = await callAsParty(
      await createSlowPayment(),
      'buyer',
      orderEndpoints.releaseHold,
    );
    expect(order).toMatchObject({ status: 'pending_payment', isPaymentProcessing: true });
  });

  it('becomes paid when the hold ends', async () => {
    const trade = await createUnreportedCharge();
    await advanceAndSweep(16 * MINUTE_MS);
    expect((await readOrder(trade)).status).toBe('paid');
  });

  it('takes precedence over the next buyer if the processor confirms it', async () => {
    const trade = await createUnreportedCharge();
    server.clock.advanceBy(16 * MINUTE_MS);

    await expect(driver.createHeldSale({ listing: trade.listing })).rejects.toMatchObject({
      code: 'listing_unavailable',
    });
    expect((await readOrder(trade)).status).toBe('paid');
  });

  it('is refunded in full if the next buyer has ordered the item', async () => {
    const trade = await createUnreportedCharge();
    server.clock.advanceBy(16 * MINUTE_MS);
    payments.scriptFault('cancelIntent', 'fail');
    await driver.createPaidSale({ listing: trade.listing });
    await server.runSweeps();

    expect((await readProcessorRecord(trade)).refundedCents).toBe(4200);
    expect(await readListingStatus(trade)).toBe('reserved');
  });

  it('loses its hold an hour after the hold expires', async () => {
    const trade = await createSlowPayment();
    await advanceAndSweep(16 * MINUTE_MS + HOUR_MS);
    expect((await readOrder(trade)).status).toBe('cancelled');
  });
});
