import { orderEndpoints } from '@quadside/core/orders';
import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../../../test/support/accounts';
import { publishListing } from '../../../test/support/listings';
import { holdLock, interleaveRequests } from '../../../test/support/locks';
import { callAsParty, openDispute, readOrder } from '../../../test/support/orders';
import { setUpOrderTests } from '../../../test/support/orderTestServer';
import { moderateTarget } from '../../../test/support/safety';

const { server, payments, driver, readProcessorRecord } = await setUpOrderTests();

const hideListing = ({ listing }) => moderateTarget(server, 'listing', listing.id, 'hide');
const suspendBuyer = ({ buyer }) => moderateTarget(server, 'user', buyer.id, 'suspend');
const suspendSeller = ({ seller }) => moderateTarget(server, 'user', seller.id, 'suspend');

async function createParties() {
  const [buyer, seller] = [await server.createMember(), await server.createMember()];
  return { buyer, seller, listing: await publishListing(seller) };
}

/** Blocks the first of `requests` where it writes the row of `member`, and runs the rest meanwhile. */
async function interleaveAtUserRow(member, requests) {
  const statement = 'select 1 from users where id = $1 for share';
  const releaseLock = await holdLock(server.context, statement, [member.id]);
  return interleaveRequests(server.context, releaseLock, requests);
}

describe.each([
  ['hiding the listing', hideListing],
  ['suspending the seller', suspendSeller],
])('%s', (_name, applyModeration) => {
  it('refunds a charge whose reply is in flight', async () => {
    const trade = await driver.createHeldSale();
    const blockedCall = payments.hangNextCall('confirm', 'after_acting');
    const payment = driver.payOrder(trade);
    await blockedCall.reached;
    await applyModeration(trade);
    blockedCall.release();
    await payment;
    expect((await readProcessorRecord(trade)).refundedCents).toBe(4200);
  });

  it('refunds an uncollected order once its dispute is withdrawn', async () => {
    const trade = await openDispute(await driver.createPaidSale());
    await applyModeration(trade);
    await callAsParty(trade, 'buyer', orderEndpoints.withdrawDispute);
    expect((await readProcessorRecord(trade)).refundedCents).toBe(4200);
  });
});

describe('suspending the buyer', () => {
  it('refunds an uncollected order once its dispute is dismissed', async () => {
    const trade = await openDispute(await driver.createPaidSale());
    await suspendBuyer(trade);
    await driver.decideDispute(trade, { type: 'dismiss' });
    expect((await readProcessorRecord(trade)).refundedCents).toBe(4200);
  });

  it('keeps a picked-up rental in the dispute queue when its dispute is withdrawn', async () => {
    const trade = await openDispute(await driver.createPickedUpRental(), 'seller');
    await suspendBuyer(trade);
    const { order } = await callAsParty(trade, 'seller', orderEndpoints.withdrawDispute);
    expect(order.disputes.at(-1)).toMatchObject({ reason: 'suspension', outcome: null });
  });

  it('lets a moderator dismiss the dispute that the suspension opened', async () => {
    const trade = await driver.createPickedUpRental();
    await suspendBuyer(trade);
    const disputedTrade = { ...trade, order: await readOrder(trade) };
    const { order } = await driver.decideDispute(disputedTrade, { type: 'dismiss' });
    expect(order.status).toBe('picked_up');
  });
});

it("charges nothing for a checkout that starts during the seller's suspension", async () => {
  const parties = await createParties();
  await interleaveAtUserRow(parties.seller, [
    () => suspendSeller(parties),
    () => driver.createPaidSale(parties),
  ]);
  expect((await parties.buyer.call(orderEndpoints.listOrders)).items).toEqual([]);
});

it.each([
  ['suspension', suspendBuyer],
  ['account deletion', ({ buyer }) => deleteAccount(buyer)],
])("refuses a checkout that starts during the buyer's %s", async (_name, revokeAccess) => {
  const parties = await createParties();
  const results = await interleaveAtUserRow(parties.buyer, [
    () => revokeAccess(parties),
    () => driver.createHeldSale(parties),
  ]);
  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { status: 404 } }]);
});
