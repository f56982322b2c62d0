import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { describePaymentsContract } from '../../../test/contract/paymentsContract';
import { getFreePort } from '../../../test/support/ports';
import { createTestPayments } from '../../../test/support/testPayments';
import { createTemporaryDatabase } from '../databases';
import { type LocalProcessor, startLocalProcessor } from './startLocalProcessor';
import { SLOW_CARD_DELAY_MS } from './testCards';

const RETURN_URL = 'quadside://payments';

let database: Awaited<ReturnType<typeof createTemporaryDatabase>>;
let processor: LocalProcessor;

async function startProcessor() {
  const port = await getFreePort();
  const address = { host: '127.0.0.1', port, url: `http://127.0.0.1:${port}` };
  processor = await startLocalProcessor(address, database.url);
}

async function restartProcessor() {
  await processor.stop();
  await startProcessor();
}

async function chargeCard(behavior: 'succeeds' | 'slow') {
  const [orderId, buyerId] = [randomUUID(), randomUUID()];
  const card = await processor.addCard(buyerId, behavior);
  const details = { buyerId, cents: 4200, currency: 'CAD', idempotencyKey: randomUUID() };
  const { id } = await processor.payments.createIntent(orderId, details);
  const intent = await processor.payments.confirm(id, {
    cardId: card.id,
    idempotencyKey: randomUUID(),
  });
  const refundDetails = { intentId: id, currency: 'CAD', idempotencyKey: randomUUID() };
  return { intent, refundInFull: () => processor.payments.refund(orderId, 4200, refundDetails) };
}

function submitForm(url: string, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await startProcessor();
});
afterEach(() => {
  vi.useRealTimers();
  processor.failingTransferKinds.clear();
});
afterAll(async () => {
  await processor.stop();
  await database.drop();
});

describePaymentsContract('Local processor', () => processor);

const testPayments = createTestPayments();
describePaymentsContract('Test payments', () => ({ ...testPayments, payments: testPayments }));

it('keeps saved cards across a restart', async () => {
  const card = await processor.addCard('returning-buyer');
  await restartProcessor();
  expect(await processor.payments.listCards('returning-buyer')).toEqual([card]);
});

it('refunds a charge that was made before a restart', async () => {
  const { refundInFull } = await chargeCard('succeeds');
  await restartProcessor();
  expect(await refundInFull()).toMatchObject({ cents: 4200 });
});

it('reports a slow payment as processing until its delay has passed', async () => {
  const { intent } = await chargeCard('slow');
  expect(intent.status).toBe('processing');
  vi.setSystemTime(Date.now() + SLOW_CARD_DELAY_MS);
  expect(await processor.payments.getIntent(intent.id)).toMatchObject({ status: 'succeeded' });
});

it('accepts a failed refund once refunds succeed again', async () => {
  const { refundInFull } = await chargeCard('succeeds');
  processor.failingTransferKinds.add('refund');
  await expect(refundInFull()).rejects.toThrow('The refund failed');
  processor.failingTransferKinds.delete('refund');
  expect(await refundInFull()).toMatchObject({ cents: 4200 });
});

it('saves the card that is chosen on the card page', async () => {
  const url = await processor.payments.createCardSetupLink('new-buyer', RETURN_URL);
  await submitForm(url, { behavior: 'declines' });
  expect(await processor.payments.listCards('new-buyer')).toMatchObject([{ last4: '0002' }]);
});

it('redirects to the return URL after payout setup', async () => {
  const url = await processor.payments.createPayoutSetupLink('new-seller', RETURN_URL);
  const response = await submitForm(url);
  expect(response.headers.get('location')).toBe(RETURN_URL);
});

it('says that an unknown link has expired', async () => {
  const url = await processor.payments.createCardSetupLink('new-buyer', RETURN_URL);
  processor.setupSessionByToken.clear();
  expect(await (await fetch(url)).text()).toContain('This link has expired');
});
