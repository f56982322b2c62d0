import { accountEndpoints } from '@quadside/core/accounts';
import { HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import { paymentEndpoints } from '@quadside/core/payments';
import { describe, expect, it } from 'vitest';
import { publishListing } from '../../../test/support/listings';
import { callAsParty, confirmPickup, readOrder } from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';
import { findSessionUser } from '../accounts/sessions';
import { createOrder } from '../orders/checkout/createOrder';
import { hasUnsettledOrders } from '../orders/reads/unsettledOrders';
import { listFailingTransfers } from './failingTransfers';
import { ledgerEntries } from './tables';

const { server, payments, driver, advanceAndSweep } = await setUpOrderTests();

async function readMoneySummary(member) {
  await server.drainJobs();
  return member.call(paymentEndpoints.getMoneySummary);
}

describe('a failed refund', () => {
  async function createFailingRefund(failureCount) {
    const trade = await driver.createPaidSale();
    payments.scriptFault('refund', 'fail', failureCount);
    await callAsParty(trade, 'buyer', orderEndpoints.cancelOrder);
    await server.drainJobs();
    return trade;
  }

  it('shows as pending to its owner until a retry succeeds', async () => {
    const { buyer } = await createFailingRefund(1);
    expect(await readMoneySummary(buyer)).toMatchObject({
      pendingRefundCents: 4200,
      refundedCents: 0,
    });
    await advanceAndSweep(MINUTE_MS);
    expect(await readMoneySummary(buyer)).toMatchObject({
      pendingRefundCents: 0,
      refundedCents: 4200,
    });
  });

  it('waits twice as long after its second failure', async () => {
    const trade = await createFailingRefund(2);
    await advanceAndSweep(MINUTE_MS);
    await advanceAndSweep(MINUTE_MS);
    expect((await readOrder(trade)).transfers).toMatchObject([{ isPending: true }]);
    await advanceAndSweep(MINUTE_MS);
    expect((await readOrder(trade)).transfers).toMatchObject([{ isPending: false }]);
  });

  it('is listed for moderators from its third failure until it succeeds', async () => {
    const { order } = await createFailingRefund(3);
    const listedOrderIds = [];
    for (let retryIndex = 0; retryIndex < 3; retryIndex++) {
      await advanceAndSweep(HOUR_MS);
      const transfers = await listFailingTransfers(server.context, server.campus.id);
      listedOrderIds.push(transfers.map(({ orderId }) => orderId));
    }
    expect(listedOrderIds).toEqual([[], [order.id], []]);
  });

  it('leaves the account unsettled until it succeeds', async () => {
    const { buyer } = await createFailingRefund(1);
    expect(await hasUnsettledOrders(server.context, buyer.id)).toBe(true);
    await advanceAndSweep(MINUTE_MS);
    expect(await hasUnsettledOrders(server.context, buyer.id)).toBe(false);
  });
});

describe('a refund after payout', () => {
  const createRefundedSale = async () =>
    driver.decideDispute(await driver.createDisputedSale(), { type: 'refund' });

  it('leaves the seller in debt', async () => {
    const { seller } = await createRefundedSale();
    expect(await readMoneySummary(seller)).toMatchObject({
      earnedCents: 0,
      paidOutCents: 4000,
      debtCents: 4000,
    });
  });

  it('is deducted once from simultaneous later payouts', async () => {
    const { seller } = await createRefundedSale();
    const options = { seller, listingOverrides: { unitPriceCents: 3000 } };
    const trades = await Promise.all([1, 2, 3].map(() => driver.createPaidSale(options)));
    await Promise.all(trades.map(confirmPickup));
    expect(await readMoneySummary(seller)).toMatchObject({
      earnedCents: 9000,
      paidOutCents: 9000,
      debtCents: 0,
    });
  });
});

describe('money lines', () => {
  it('show an open order as held for the buyer and incoming for the seller', async () => {
    const { buyer, seller } = await driver.createPaidRental();
    expect((await readMoneySummary(buyer)).heldCents).toBe(8150);
    expect((await readMoneySummary(seller)).incomingCents).toBe(3000);
  });

  it('link to their order and filter by kind', async () => {
    const { seller, order } = await driver.createCompletedSale();
    const page = await seller.call(paymentEndpoints.listMoneyLines, { query: { kind: 'earned' } });
    expect(page.items).toMatchObject([{ orderId: order.id, cents: 4000 }]);
  });
});

it('rejects an update of the ledger', async () => {
  await expect(server.context.db.update(ledgerEntries).set({ feeCents: 0 })).rejects.toMatchObject({
    cause: { message: 'Table ledger_entries is append-only' },
  });
});

describe('payment accounts', () => {
  it('removes a saved card', async () => {
    const member = await server.createMember();
    const keptCard = await payments.addCard(member.id, 'succeeds');
    const removedCard = await payments.addCard(member.id, 'declines');
    await member.call(paymentEndpoints.removeCard, { params: { cardId: removedCard.id } });
    expect(await member.call(paymentEndpoints.listCards)).toEqual([keptCard]);
  });

  it('refuses a setup link that returns to another site', async () => {
    const member = await server.createMember();
    await expect(
      member.call(paymentEndpoints.createCardSetupLink, {
        body: { returnUrl: 'https://other.test' },
      }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('enables payouts only once the processor has onboarded the member', async () => {
    const member = await server.createMember({ payoutsEnabled: false });
    expect(await member.call(paymentEndpoints.syncPayoutAccount)).toEqual({
      payoutsEnabled: false,
    });
    await payments.enablePayouts(member.id);
    await member.call(paymentEndpoints.syncPayoutAccount);
    expect((await member.call(accountEndpoints.getAccount)).payoutsEnabled).toBe(true);
  });
});

describe('without a Payments implementation', () => {
  async function startCheckout(unitPriceCents) {
    const context = { ...server.context, payments: undefined };
    const listing = await publishListing(await server.createMember(), { unitPriceCents });
    const user = await findSessionUser(context, (await server.createMember()).token);
    return createOrder(context, user, { listingId: listing.id });
  }

  it('refuses the checkout of a priced item', async () => {
    await expect(startCheckout(4000)).rejects.toMatchObject({ code: 'payments_off' });
  });

  it('allows the checkout of a free item', async () => {
    expect((await startCheckout(0)).actions).toContain('pay');
  });
});
