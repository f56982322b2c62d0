import { addCalendarDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadside/core/common';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { publishListing } from '../support/listings';
import {
  ACTION_REQUESTS,
  buildDecision,
  DECISION_TYPES,
  ignoreRefusal,
  sendAction,
  splitOpenDisputes,
} from '../support/orderActions';
import * as audit from '../support/orderAudit';
import { readOrder, sendDecision } from '../support/orders';
import { setUpOrderTests } from '../support/orderTestServer';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_301);
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 12);
const MAX_SETTLING_SWEEPS = 8;

const { server, payments, driver, advanceAndSweep } = await setUpOrderTests();
const { db } = server.context;

const fractionArbitrary = fc.nat(100).map((percent) => percent / 100);
const roleArbitrary = fc.constantFrom('buyer', 'seller');
const listingArbitrary = fc.record({
  type: fc.constantFrom('rental', 'rental', 'sale'),
  unitPriceCents: fc.nat(1_000_000),
  depositCents: fc.nat(200_000),
});

async function createParty() {
  const member = await server.createMember();
  return { ...member, photoId: (await member.uploadPhoto('private')).id };
}

async function attemptAction(trade, role, action, fraction) {
  const input = { order: await readOrder(trade, 'seller'), photoId: trade[role].photoId, fraction };
  await ignoreRefusal(
    action === 'pay' ? driver.payOrder(trade) : sendAction(trade[role], action, input),
  );
}

/** Each step has a relative frequency, the arbitraries of its input, and an effect on one run. */
const STEPS = {
  checkOut: {
    weight: 3,
    input: {
      buyerIndex: fc.nat(1),
      leadDays: fc.nat(2),
      cardBehavior: fc.constantFrom('succeeds', 'succeeds', 'succeeds', 'declines', 'slow'),
    },
    async run({ seller, buyers, listing, trades }, { buyerIndex, leadDays, cardBehavior }) {
      const startDate = addCalendarDays(driver.getToday(), leadDays);
      const createHold = listing.type === 'sale' ? driver.createHeldSale : driver.createHeldRental;
      const trade = await ignoreRefusal(
        createHold({ seller, buyer: buyers[buyerIndex], listing, startDate }),
      );
      if (!trade) return;
      trades.push(trade);
      await ignoreRefusal(driver.payOrder(trade, cardBehavior));
    },
  },
  takeOfferedAction: {
    weight: 9,
    input: { role: roleArbitrary, actionIndex: fc.nat(59), fraction: fractionArbitrary },
    async run({ trades }, { role, actionIndex, fraction }) {
      const { actions } = await readOrder(trades.at(-1), role);
      const action = actions[actionIndex % actions.length];
      if (action) await attemptAction(trades.at(-1), role, action, fraction);
    },
  },
  takeAnyAction: {
    weight: 3,
    input: {
      role: roleArbitrary,
      tradeIndex: fc.nat(9),
      action: fc.constantFrom(...Object.keys(ACTION_REQUESTS)),
    },
    run: ({ trades }, { role, tradeIndex, action }) =>
      attemptAction(trades[tradeIndex % trades.length], role, action, 1),
  },
  decideDispute: {
    weight: 2,
    input: { type: fc.constantFrom(...DECISION_TYPES), fraction: fractionArbitrary },
    async run({ trades, moderator }, { type, fraction }) {
      const order = await readOrder(trades.at(-1));
      const dispute = order.disputes.at(-1);
      if (dispute)
        await ignoreRefusal(
          sendDecision(moderator, dispute.id, buildDecision(order, type, fraction)),
        );
    },
  },
  advanceClock: {
    weight: 2,
    input: {
      durationMs: fc.constantFrom(MINUTE_MS, 16 * MINUTE_MS, DAY_MS, 49 * HOUR_MS, 7 * DAY_MS),
      runsSweeps: fc.boolean(),
    },
    run: (_scenario, { durationMs, runsSweeps }) =>
      runsSweeps ? advanceAndSweep(durationMs) : server.clock.advanceBy(durationMs),
  },
  scriptFault: {
    weight: 3,
    input: {
      method: fc.constantFrom(
        'createIntent',
        'confirm',
        'getIntent',
        'cancelIntent',
        'refund',
        'payout',
      ),
      fault: fc.constantFrom('fail', 'lose_reply'),
    },
    run: (_scenario, { method, fault }) => payments.scriptFault(method, fault),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...input }),
  })),
);

async function createScenario(listingOverrides) {
  const [seller, ...buyers] = await Promise.all([createParty(), createParty(), createParty()]);
  const moderator = await server.createMember({ role: 'moderator' });
  const listing = await publishListing(seller, listingOverrides);
  const scenario = { seller, buyers, moderator, listing, trades: [] };
  await STEPS.checkOut.run(scenario, { buyerIndex: 0, leadDays: 0, cardBehavior: 'succeeds' });
  return scenario;
}

/** Ends the faults, then lets timers and the moderator finish every order without its parties. */
async function settleOrders({ trades, moderator }) {
  payments.clearFaults();
  for (const { order } of trades) await payments.settleSlowPayment(order.id);
  for (let sweepCount = 0; sweepCount < MAX_SETTLING_SWEEPS; sweepCount++) {
    if ((await audit.listUnfinishedOrders(db)).length === 0) return;
    await splitOpenDisputes(moderator);
    await advanceAndSweep(8 * DAY_MS);
  }
}

it('keeps transitions legal and the ledger balanced under random actions, clock jumps and faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(listingArbitrary, stepsArbitrary, async (listing, steps) => {
    payments.clearFaults();
    const scenario = await createScenario(listing);
    for (const step of steps) {
      await STEPS[step.name].run(scenario, step);
      expect(await audit.listUnbalancedOrders(db)).toEqual([]);
    }
    await settleOrders(scenario);

    expect(await audit.listIllegalTransitions(db)).toEqual([]);
    expect(await audit.listDoubleSales(db)).toEqual([]);
    expect(await audit.listUnfinishedOrders(db)).toEqual([]);
    expect(await audit.listUnbalancedOrders(db)).toEqual([]);
    expect(await audit.listProcessorDifferences(db, payments)).toEqual([]);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
});
