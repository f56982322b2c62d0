import { HOUR_MS } from '@quadside/core/common';
import { mediaEndpoints } from '@quadside/core/media';
import { moderationEndpoints } from '@quadside/core/moderation';
import { afterAll, afterEach, expect, it } from 'vitest';
import {
  createAttachedListingThread,
  openThread,
  sendMessage,
} from '../../../../test/support/chat';
import { createOrderDriver, readOrder, sendDecision } from '../../../../test/support/orders';
import { listActions } from '../../../../test/support/safety';
import { createTestPayments } from '../../../../test/support/testPayments';
import { startTestServer } from '../../../../test/support/testServer';

const payments = createTestPayments();
const server = await startTestServer({ payments });
const driver = createOrderDriver(server, payments);
const moderator = await server.createMember({ role: 'moderator' });
afterEach(payments.clearFaults);
afterAll(server.stop);

const getDisputeParams = (trade) => ({ id: trade.order.disputes.at(-1).id });

function decideDispute(trade, decision, decider = moderator) {
  return sendDecision(decider, getDisputeParams(trade).id, decision);
}

function listMessages(trade) {
  return moderator.call(moderationEndpoints.listDisputeMessages, {
    params: getDisputeParams(trade),
  });
}

async function listQueuedIds() {
  return (await moderator.call(moderationEndpoints.listDisputes)).items.map((item) => item.id);
}

it('lists open disputes, oldest first', async () => {
  const trades = [await driver.createDisputedSale(), await driver.createDamageDispute()];
  expect((await listQueuedIds()).slice(-2)).toEqual(
    trades.map((trade) => getDisputeParams(trade).id),
  );
});

it('moves the money of a split', async () => {
  const trade = await driver.createDamageDispute();
  await decideDispute(trade, { type: 'split', refundCents: 3500 });
  await server.drainJobs();
  expect(payments.getOrderRecord(trade.order.id)).toMatchObject({
    refundedCents: 3500,
    paidOutCents: 4500,
  });
});

it('logs a full refund with its amount', async () => {
  await decideDispute(await driver.createDisputedSale(), { type: 'refund' });
  const [action] = await listActions(moderator);
  expect(action).toMatchObject({ type: 'refund_order', refundCents: 4200 });
});

it('returns a dismissed order to its previous status', async () => {
  const trade = await driver.createDamageDispute();
  await decideDispute(trade, { type: 'dismiss' });
  expect((await readOrder(trade)).status).toBe('returned');
});

it.each(['buyer', 'seller'])('shows the reason to the %s', async (role) => {
  const trade = await driver.createDisputedSale();
  await decideDispute(trade, { type: 'refund' });
  expect((await readOrder(trade, role)).disputes).toMatchObject([
    { decisionNote: 'Based on the photos.' },
  ]);
});

it('logs one decision when two moderators decide at the same instant', async () => {
  const trade = await driver.createDamageDispute();
  const otherModerator = await server.createMember({ role: 'moderator' });
  await Promise.allSettled([
    decideDispute(trade, { type: 'refund' }),
    decideDispute(trade, { type: 'split', refundCents: 0 }, otherModerator),
  ]);
  const actions = await listActions(moderator);
  expect(actions.filter((action) => action.targetTitle.includes(trade.order.number))).toHaveLength(
    1,
  );
});

it("omits a moderator's own dispute from their queue", async () => {
  const trade = await driver.createDisputedSale({ buyer: moderator });
  expect(await listQueuedIds()).not.toContain(getDisputeParams(trade).id);
});

it("refuses a moderator's decision of their own dispute", async () => {
  const trade = await driver.createDisputedSale({ buyer: moderator });
  await expect(decideDispute(trade, { type: 'refund' })).rejects.toMatchObject({
    code: 'own_case',
  });
});

it("serves a moderator the photos in the order's chat", async () => {
  const trade = await driver.createDisputedSale();
  const thread = await openThread(trade.buyer, { orderId: trade.order.id });
  const { id: photoId } = await trade.buyer.uploadPhoto('private');
  await sendMessage(trade.buyer, thread.id, { kind: 'photo', photoId });

  const [message] = (await listMessages(trade)).items;
  const response = await moderator.send(mediaEndpoints.getPrivatePhoto, {
    params: { id: message.photo.id, size: 'full' },
  });
  expect(response.status).toBe(200);
});

it("includes the request's thread in which the listing was attached in the order's chat", async () => {
  const thread = await createAttachedListingThread(server);
  await sendMessage(thread.seller, thread.threadId, 'It has no scratches.');
  const trade = await driver.createDisputedSale(thread);
  const listingThread = await openThread(trade.buyer, { orderId: trade.order.id });
  await sendMessage(trade.buyer, listingThread.id, 'It is scratched.');

  const { items } = await listMessages(trade);
  expect(items.map((message) => message.body)).toEqual([
    'It is scratched.',
    'It has no scratches.',
    'Shared a listing',
  ]);
});

it('closes the chat to moderators once the dispute is decided', async () => {
  const trade = await driver.createDisputedSale();
  await decideDispute(trade, { type: 'dismiss' });
  await expect(listMessages(trade)).rejects.toMatchObject({ code: 'already_decided' });
});

it('lists a payout that keeps failing', async () => {
  payments.setFaultPolicy((method) => (method === 'payout' ? 'fail' : undefined));
  const { order } = await driver.createCompletedSale();
  for (let attempt = 0; attempt < 4; attempt++) {
    server.clock.advanceBy(HOUR_MS);
    await server.runSweeps();
  }
  expect(await moderator.call(moderationEndpoints.listFailingTransfers)).toContainEqual(
    expect.objectContaining({ kind: 'payout', cents: 4000, orderNumber: order.number }),
  );
});
