import { addCalendarDays, getCalendarDate } from '@quadside/core/common';
import type { OrderRole } from '@quadside/core/orders';
import { listings } from '@quadside/server/listings/tables';
import { attachPhotos } from '@quadside/server/media/attachments';
import { markNotificationsRead } from '@quadside/server/notifications/activity';
import { answerDispute, reportDamage } from '@quadside/server/orders/actions/disputes';
import { addConditionPhotos } from '@quadside/server/orders/actions/evidence';
import { performAction } from '@quadside/server/orders/actions/performAction';
import { confirmPickup } from '@quadside/server/orders/actions/pickup';
import { createOrder } from '@quadside/server/orders/checkout/createOrder';
import { payOrder } from '@quadside/server/orders/checkout/payOrder';
import { getOrder } from '@quadside/server/orders/reads/partyOrder';
import { randomUUID } from 'node:crypto';
import { uploadPicture } from './pictures';
import { backdateContext, getSessionUser, type Seed } from './seed';
import * as trades from './trades';

const UNREAD_NOTIFICATION_HOURS = 24;

/** When each step happens, in hours after checkout. */
const STEP_HOURS = { checkout: 0, pickup: 3, return: 48, claim: 50, answer: 55, release: 60 };

type PaidTrade = Awaited<ReturnType<typeof createPaidTrade>>;

async function insertListing(seed: Seed, trade: trades.SeedTrade): Promise<string> {
  const [daysAgo, sellerKey, , title, category, icon, unitPriceCents, depositCents] = trade;
  const { campus, members } = seed;
  const context = backdateContext(seed.context, (daysAgo + 30) * 24);
  const id = randomUUID();
  const owner = members[sellerKey];
  const photo = await uploadPicture(context, owner, {
    icons: [icon],
    backgroundIndex: title.length,
  });
  const meetSpot = campus.meetSpots[title.length % campus.meetSpots.length];
  await attachPhotos(context, id, [photo]);
  await context.db.insert(listings).values({
    id,
    ownerId: owner.id,
    campusId: campus.id,
    status: 'active',
    title,
    description: 'In good shape, and easy to pick up on campus.',
    category,
    condition: 'good',
    unitPriceCents,
    ...(depositCents ? { type: 'rental', depositCents, minDays: 1, maxDays: 7 } : { type: 'sale' }),
    photos: [photo],
    meetLat: meetSpot?.lat,
    meetLng: meetSpot?.lng,
    meetLabel: meetSpot?.label,
    createdAt: context.clock.now(),
    publishedAt: context.clock.now(),
  });
  return id;
}

async function createPaidTrade(seed: Seed, trade: trades.SeedTrade) {
  const [daysAgo, seller, buyer, , , icon] = trade;
  const memberKeys = { buyer, seller };
  const getContext = (step: keyof typeof STEP_HOURS) =>
    backdateContext(seed.context, daysAgo * 24 - STEP_HOURS[step]);

  const context = getContext('checkout');
  const user = getSessionUser(seed, buyer);
  const startDate = getCalendarDate(context.clock.now(), user.timeZone);
  const { id, kind } = await createOrder(context, user, {
    listingId: await insertListing(seed, trade),
    startDate,
    endDate: addCalendarDays(startDate, 2),
  });
  const [card] = await seed.processor.payments.listCards(user.id);
  await payOrder(context, user, id, card?.id);

  return {
    kind,
    /** Returns the leading arguments of an order operation that `role` performs at `step`. */
    getArguments: (step: keyof typeof STEP_HOURS, role: OrderRole) =>
      [getContext(step), getSessionUser(seed, memberKeys[role]), id] as const,
    async uploadEvidence(role: OrderRole, ...extraIcons: string[]) {
      const picture = { icons: [icon, ...extraIcons], backgroundIndex: extraIcons.length };
      const owner = seed.members[memberKeys[role]];
      return [(await uploadPicture(seed.context, owner, picture, 'private')).id];
    },
  };
}

async function pickUpItem({ getArguments }: PaidTrade): Promise<void> {
  const { pickupCode } = await getOrder(...getArguments('pickup', 'seller'));
  await confirmPickup(...getArguments('pickup', 'buyer'), pickupCode ?? '');
}

async function returnRental({ kind, getArguments }: PaidTrade): Promise<void> {
  if (kind === 'rental') await performAction(...getArguments('return', 'seller'), 'mark_returned');
}

async function completeRental({ kind, getArguments }: PaidTrade): Promise<void> {
  if (kind === 'rental')
    await performAction(...getArguments('release', 'seller'), 'release_deposit');
}

async function addPickupPhotos({ getArguments, uploadEvidence }: PaidTrade): Promise<void> {
  await addConditionPhotos(...getArguments('pickup', 'buyer'), {
    stage: 'pickup',
    photoIds: await uploadEvidence('buyer'),
  });
}

async function disputeDamage({ getArguments, uploadEvidence }: PaidTrade): Promise<void> {
  const photoIds = await uploadEvidence('seller', 'collision');
  await addConditionPhotos(...getArguments('return', 'seller'), { stage: 'return', photoIds });
  await reportDamage(...getArguments('claim', 'seller'), {
    claimCents: 4500,
    text: 'The tip of the rod is snapped off. A replacement section costs $45.',
    photoIds,
  });
  await answerDispute(...getArguments('answer', 'buyer'), {
    text: "The tip was already taped when I picked it up, and it came off on the first cast. I'd pay half.",
    photoIds: [],
  });
}

const SCENARIOS = [
  { seedTrades: trades.COMPLETED_TRADES, steps: [pickUpItem, returnRental, completeRental] },
  {
    seedTrades: trades.DISPUTED_TRADES,
    steps: [pickUpItem, addPickupPhotos, returnRental, disputeDamage],
  },
  { seedTrades: trades.RETURNED_TRADES, steps: [pickUpItem, returnRental] },
  { seedTrades: trades.PICKED_UP_TRADES, steps: [pickUpItem] },
  { seedTrades: trades.PAID_TRADES, steps: [] },
];

export async function seedOrders(seed: Seed): Promise<void> {
  for (const { seedTrades, steps } of SCENARIOS) {
    for (const seedTrade of seedTrades) {
      const trade = await createPaidTrade(seed, seedTrade);
      for (const runStep of steps) await runStep(trade);
    }
  }

  const readUntil = backdateContext(seed.context, UNREAD_NOTIFICATION_HOURS).clock.now();
  for (const member of Object.values(seed.members))
    await markNotificationsRead(seed.context, member.id, readUntil);
}
