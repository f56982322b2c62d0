import { randomInt } from 'node:crypto';
import { addCalendarDays, getCalendarDate } from '@quadside/core/common';
import { orderEndpoints } from '@quadside/core/orders';
import type { Database } from '@quadside/server/platform/database';
import { insertCampus, insertMember } from '../support/accounts';
import { publishListing } from '../support/listings';
import { buildDecision, DECISION_TYPES, ignoreRefusal, sendAction } from '../support/orderActions';
import { callAsParty, readOrder, sendDecision } from '../support/orders';
import type { TestPayments } from '../support/testPayments';
import type { Cluster } from './cluster';
import { pickItem, pickWeighted } from './random';

const MEMBER_COUNT = 200;
const MAX_STEPS_PER_ORDER = 8;
/** After each step, the probability that both parties stop and leave the order to its timers. */
const ABANDON_PROBABILITY = 0.08;
const LISTING_REUSE_PROBABILITY = 0.3;
const CARD_WEIGHTS = { succeeds: 7, declines: 2, slow: 1 };
/** An action that is not listed has a weight of 1. */
const ACTION_WEIGHTS = { pay: 12, confirm_pickup: 16, mark_returned: 8, report_damage: 3 };

/** Creates a campus whose members trade at random through the API of `cluster`. */
export async function createMarketplace(db: Database, cluster: Cluster, payments: TestPayments) {
  const context = { db, clock: cluster.clock, settings: {} };
  const campus = await insertCampus(context);

  async function createMember(overrides = {}) {
    const user = await insertMember(context, campus.id, overrides);
    const client = cluster.createClient(user.token);
    const listingPhotoId = (await client.uploadPhoto('public')).id;
    return {
      ...user,
      ...client,
      listingPhotoId,
      photoId: (await client.uploadPhoto('private')).id,
    };
  }

  const moderator = await createMember({ role: 'moderator' });
  const members = [];
  while (members.length < MEMBER_COUNT) members.push(await createMember());
  const sellerListings = [];
  const orderIds = new Set<string>();

  async function pickListing() {
    if (sellerListings.length > 0 && Math.random() < LISTING_REUSE_PROBABILITY)
      return pickItem(sellerListings.slice(-MEMBER_COUNT));
    const seller = pickItem(members);
    const listing = await publishListing(seller, {
      type: pickItem(['sale', 'rental']),
      unitPriceCents: randomInt(20) === 0 ? 0 : randomInt(20_000),
      depositCents: randomInt(5) === 0 ? 0 : randomInt(20_000),
      photoIds: [seller.listingPhotoId],
    });
    sellerListings.push({ seller, listing });
    return { seller, listing };
  }

  async function startCheckout({ seller, listing }) {
    const buyer = pickItem(members);
    const today = getCalendarDate(cluster.clock.now(), campus.timeZone);
    const startDate = addCalendarDays(today, randomInt(2));
    const body = {
      listingId: listing.id,
      startDate,
      endDate: addCalendarDays(today, randomInt(1, 4)),
    };
    const order = await ignoreRefusal(buyer.call(orderEndpoints.createOrder, { body }));
    if (!order || orderIds.has(order.id)) return undefined;
    orderIds.add(order.id);
    return { order, buyer, seller, listing };
  }

  async function performAction(trade, order, { role, action }) {
    const fraction = Math.random();
    if (role === 'moderator') {
      const decision = buildDecision(order, pickItem(DECISION_TYPES), fraction);
      return sendDecision(moderator, order.disputes.at(-1).id, decision);
    }
    if (action !== 'pay')
      return sendAction(trade[role], action, { order, photoId: trade[role].photoId, fraction });
    const card = await payments.addCard(trade.buyer.id, pickWeighted(CARD_WEIGHTS));
    return callAsParty(trade, role, orderEndpoints.payOrder, { cardId: card.id });
  }

  /** Performs one offered action, or two at the same time. Returns false if none is offered. */
  async function runRandomStep(trade) {
    const views = await Promise.all([readOrder(trade, 'seller'), readOrder(trade, 'buyer')]);
    const [order] = views;
    const allowedActions = views.flatMap(({ role, actions }) =>
      actions.flatMap((action) => Array(ACTION_WEIGHTS[action] ?? 1).fill({ role, action })),
    );
    if (order.status === 'disputed') allowedActions.push({ role: 'moderator' });
    if (allowedActions.length === 0) return false;
    const chosenActions = Array.from({ length: pickItem([1, 1, 2]) }, () =>
      pickItem(allowedActions),
    );
    await Promise.all(
      chosenActions.map((action) => ignoreRefusal(performAction(trade, order, action))),
    );
    return true;
  }

  /** Two buyers race for a listing until one has a new order, which then takes random steps. */
  async function runTrade() {
    let trade;
    while (!trade) {
      const sellerListing = await pickListing();
      trade = (
        await Promise.all([startCheckout(sellerListing), startCheckout(sellerListing)])
      ).find(Boolean);
    }
    for (let stepCount = 0; stepCount < MAX_STEPS_PER_ORDER; stepCount++) {
      if (!(await runRandomStep(trade)) || Math.random() < ABANDON_PROBABILITY) return;
    }
  }

  return { moderator, runTrade };
}
