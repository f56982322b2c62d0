import { orderEndpoints } from '@quadside/core/orders';
import { expect, it } from 'vitest';
import { callAsParty, readOrder } from '../../../../test/support/orders';
import { setUpOrderTests } from '../../../../test/support/orderTestServer';

const { payments, driver, readProcessorRecord } = await setUpOrderTests();

async function releaseHoldDuringCharge(when: 'before_acting' | 'after_acting') {
  const trade = await driver.createHeldSale();
  const blockedCall = payments.hangNextCall('confirm', when);
  const payment = Promise.allSettled([driver.payOrder(trade)]);
  await blockedCall.reached;
  await callAsParty(trade, 'buyer', orderEndpoints.releaseHold);
  blockedCall.release();
  await payment;
  return { order: await readOrder(trade), record: await readProcessorRecord(trade) };
}

it('charges nothing when the buyer leaves before the processor has acted', async () => {
  expect(await releaseHoldDuringCharge('before_acting')).toMatchObject({
    order: { status: 'cancelled' },
    record: { chargeCount: 0 },
  });
});

it('keeps the order when the buyer leaves after the processor has charged', async () => {
  expect(await releaseHoldDuringCharge('after_acting')).toMatchObject({
    order: { status: 'paid' },
    record: { chargeCount: 1, refundedCents: 0 },
  });
});
