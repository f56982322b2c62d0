import { DAY_MS, HOUR_MS } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import { describe, expect, it } from 'vitest';
import { editListing } from '../../../test/support/listings';
import {
  callAsParty,
  confirmPickup,
  listErrorCodes,
  readListingStatus,
  readOrder,
} from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';
import { moderateTarget } from '../../../test/support/safety';
import { applyDueTimers } from './lifecycle/timers';

const { server, driver, advanceAndSweep, listEmails, readProcessorRecord } =
  await setUpOrderTests();

const enterCode = (trade, code) =>
  callAsParty(trade, 'buyer', orderEndpoints.confirmPickup, { code });
const renewCode = (trade, code) => callAsParty(trade, 'seller', orderEndpoints.renewCode, { code });
const createSaleWithCode = async (code) => renewCode(await driver.createPaidSale(), code);

async function createLockedSale(code) {
  const trade = await createSaleWithCode(code);
  await listErrorCodes(Array.from({ length: 5 }, () => enterCode(trade, '000000')));
  return trade;
}

describe('pickup', () => {
  it('marks the listing sold', async () => {
    const trade = await driver.createCompletedSale();
    expect(await readListingStatus(trade)).toBe('sold');
  });

  it('pays the seller the price', async () => {
    const trade = await driver.createCompletedSale();
    expect((await readProcessorRecord(trade)).paidOutCents).toBe(4000);
  });

  it('counts a trade for both parties', async () => {
    const { order } = await driver.createCompletedSale();
    expect([order.buyer.completedTrades, order.seller.completedTrades]).toEqual([1, 1]);
  });

  it("emits order.update to the seller's socket", async () => {
    const trade = await driver.createPaidSale();
    const { listEvents } = await trade.seller.connectSocket();
    await confirmPickup(trade);
    await expect
      .poll(() => listEvents('order.update'))
      .toContainEqual({ orderId: trade.order.id, listingId: trade.listing.id });
  });

  it('says how many tries are left after a wrong code', async () => {
    await expect(enterCode(await createSaleWithCode('482913'), '000000')).rejects.toMatchObject({
      fields: { code: "That code isn't right. 4 tries left." },
    });
  });

  it('refuses the right code after five wrong ones', async () => {
    await expect(enterCode(await createLockedSale('482913'), '482913')).rejects.toMatchObject({
      code: 'code_locked',
    });
  });

  it('unlocks when the seller draws a new code', async () => {
    const trade = await renewCode(await createLockedSale('482913'), '775031');
    expect((await enterCode(trade, '775 031')).order.status).toBe('completed');
  });

  it('never shows the code to the buyer, by API, socket or email', async () => {
    const heldTrade = await driver.createHeldSale();
    const { buyer } = heldTrade;
    const { events, listEvents } = await buyer.connectSocket();
    const { order } = await driver.payOrder(heldTrade);
    await renewCode(heldTrade, '482913');
    await expect.poll(() => listEvents('notification.new')).toHaveLength(1);

    const readableData = [
      await readOrder(heldTrade, 'buyer'),
      await buyer.call(orderEndpoints.listOrders),
      await buyer.call(orderEndpoints.getReceipt, {
        params: { id: order.id, receiptId: order.receipts[0].id },
      }),
      await server.listEmailsTo(buyer.email),
      events,
    ];
    expect(order.pickupCode).toBeNull();
    expect(JSON.stringify(readableData)).not.toMatch(/\b482 ?913\b/);
  });

  it('lets exactly one of Confirm pickup, Cancel and the 7-day timer win', async () => {
    const trade = await createSaleWithCode('482913');
    const clockAtDeadline = { now: () => new Date(trade.order.deadlineAt) };
    await Promise.allSettled([
      enterCode(trade, '482913'),
      callAsParty(trade, 'seller', orderEndpoints.cancelOrder),
      applyDueTimers({ ...server.context, clock: clockAtDeadline }),
    ]);

    const { timeline } = await readOrder(trade);
    expect(
      timeline.filter((event) => event.fromStatus === 'paid' && event.toStatus !== 'paid'),
    ).toHaveLength(1);
    expect((await readProcessorRecord(trade)).transfers).toHaveLength(1);
  });
});

describe('cancelling', () => {
  it.each(['buyer', 'seller'])(
    'by the %s refunds everything and relists the item',
    async (role) => {
      const trade = await callAsParty(
        await driver.createPaidSale(),
        role,
        orderEndpoints.cancelOrder,
      );
      expect((await readProcessorRecord(trade)).refundedCents).toBe(4200);
      expect(await readListingStatus(trade)).toBe('active');
    },
  );

  it('is refused after pickup', async () => {
    const trade = await driver.createCompletedSale();
    await expect(callAsParty(trade, 'buyer', orderEndpoints.cancelOrder)).rejects.toMatchObject({
      code: 'action_not_allowed',
    });
  });

  it('by the timer is preceded by one reminder', async () => {
    const { buyer } = await driver.createPaidSale();
    await advanceAndSweep(6 * DAY_MS);
    await advanceAndSweep(HOUR_MS);
    expect(await listEmails(buyer, 'Last day to pick up')).toHaveLength(1);
  });
});

describe('receipts', () => {
  it('list what a reimbursement needs', async () => {
    const trade = await callAsParty(
      await driver.createPaidSale(),
      'buyer',
      orderEndpoints.cancelOrder,
    );
    const [email] = await listEmails(trade.buyer, 'Cancellation receipt');
    expect(email.text.split('\n')).toEqual(
      expect.arrayContaining([
        `Order number: ${trade.order.number}`,
        `Buyer: ${trade.buyer.displayName}`,
        `Seller: ${trade.seller.displayName}`,
        'Card: Visa ending 4242',
        'Price: $40.00',
        'Service fee (5%): $2.00',
        'Total (CAD): $42.00',
        'Refunded: $42.00',
      ]),
    );
  });

  it('keep markup, quotes and emoji in a title as text', async () => {
    const title = '<b>Desk</b> "oak" 🪑';
    const { buyer, order } = await driver.createPaidSale({ listingOverrides: { title } });
    const [email] = await listEmails(buyer, 'Payment receipt');
    const receipt = await buyer.call(orderEndpoints.getReceipt, {
      params: { id: order.id, receiptId: order.receipts[0].id },
    });

    expect(email.subject).toBe(`Payment receipt ${order.number}: ${title}`);
    expect(email.text).toContain(title);
    for (const html of [email.html, receipt.html])
      expect(html).toContain('&lt;b&gt;Desk&lt;/b&gt; &quot;oak&quot; 🪑');
  });

  it('arrive after a mail outage, during which orders go on', async () => {
    await server.mailbox.stop();
    const { buyer } = await driver.createCompletedSale();
    await advanceAndSweep(HOUR_MS);
    await server.mailbox.start();
    await server.retryFailedJobs();

    expect(await listEmails(buyer, 'Payment receipt')).toHaveLength(1);
    expect(await listEmails(buyer, 'Final receipt')).toHaveLength(1);
  });
});

describe('reading orders', () => {
  it('keeps the title from checkout after the listing is edited', async () => {
    const trade = await driver.createHeldSale();
    await editListing(trade.seller, trade.listing.id, { title: 'Something else' });
    expect((await readOrder(trade)).title).toBe('Used textbook');
  });

  it('hides an order from a member who is not a party', async () => {
    const trade = await driver.createPaidSale();
    const stranger = await server.createMember();
    await expect(readOrder({ ...trade, buyer: stranger })).rejects.toMatchObject({ status: 404 });
  });

  it('gives a suspended user no actions', async () => {
    const trade = await driver.createCompletedSale();
    await moderateTarget(server, 'user', trade.buyer.id, 'suspend');
    expect((await readOrder(trade)).actions).toEqual([]);
  });

  it('lets a suspended user read a receipt', async () => {
    const trade = await driver.createCompletedSale();
    await moderateTarget(server, 'user', trade.buyer.id, 'suspend');
    const { id, receipts } = trade.order;
    const receipt = await trade.buyer.call(orderEndpoints.getReceipt, {
      params: { id, receiptId: receipts[0].id },
    });
    expect(receipt.heading).toBe('Payment receipt');
  });

  it('filters the list by role and by state', async () => {
    const member = await server.createMember();
    const purchase = await driver.createPaidSale({ buyer: member });
    const sale = await driver.createCompletedSale({ seller: member });
    const listIds = async (query) =>
      (await member.call(orderEndpoints.listOrders, { query })).items.map(({ id }) => id);

    expect(await listIds({})).toEqual([sale.order.id, purchase.order.id]);
    expect(await listIds({ role: 'buyer' })).toEqual([purchase.order.id]);
    expect(await listIds({ state: 'closed' })).toEqual([sale.order.id]);
  });
});
