import type { Endpoint } from '@quadside/core/common';
import { moderationEndpoints } from '@quadside/core/moderation';
import {
  type DisputeDecision,
  getDivisibleCents,
  type Order,
  type OrderAction,
  orderEndpoints,
  type OrderRecord,
} from '@quadside/core/orders';
import { DISPUTE_INPUT, sendDecision } from './orders';

interface ActionInput {
  /** The order as its seller reads it, which includes the pickup code. */
  order: Order;
  /** A private upload of the acting member. */
  photoId: string;
  /** From 0 to 1. It scales the amount of a claim. */
  fraction: number;
}

type RequestBuilder = (input: ActionInput) => [endpoint: Endpoint, body?: object];

/** Builds a valid request for each action of a party, except `pay`. */
export const ACTION_REQUESTS = {
  release_hold: () => [orderEndpoints.releaseHold],
  cancel: () => [orderEndpoints.cancelOrder],
  renew_code: () => [orderEndpoints.renewCode, { code: '482913' }],
  confirm_pickup: ({ order }) => [
    orderEndpoints.confirmPickup,
    { code: order.pickupCode ?? '000000' },
  ],
  add_pickup_photos: ({ photoId }) => [
    orderEndpoints.addConditionPhotos,
    { stage: 'pickup', photoIds: [photoId] },
  ],
  add_return_photos: ({ photoId }) => [
    orderEndpoints.addConditionPhotos,
    { stage: 'return', photoIds: [photoId] },
  ],
  mark_returned: () => [orderEndpoints.markReturned],
  claim_return: () => [orderEndpoints.claimReturn],
  release_deposit: () => [orderEndpoints.releaseDeposit],
  report_damage: ({ order, photoId, fraction }) => [
    orderEndpoints.reportDamage,
    {
      claimCents: Math.ceil(order.depositCents * fraction) || 1,
      text: 'Dented.',
      photoIds: [photoId],
    },
  ],
  accept_claim: ({ order }) => [
    orderEndpoints.acceptClaim,
    { claimCents: order.disputes.at(-1)?.claimCents ?? 1 },
  ],
  open_dispute: () => [orderEndpoints.openDispute, DISPUTE_INPUT],
  answer_dispute: () => [orderEndpoints.answerDispute, DISPUTE_INPUT],
  withdraw_dispute: () => [orderEndpoints.withdrawDispute],
} satisfies Partial<Record<OrderAction, RequestBuilder>>;

export const DECISION_TYPES = ['refund', 'split', 'dismiss'] as const;

export function sendAction(member, action: keyof typeof ACTION_REQUESTS, input: ActionInput) {
  const [endpoint, body] = ACTION_REQUESTS[action](input);
  return member.call(endpoint, { params: { id: input.order.id }, body });
}

export function buildDecision(
  order: OrderRecord,
  type: DisputeDecision['type'],
  fraction: number,
): DisputeDecision {
  if (type !== 'split') return { type };
  return { type, refundCents: Math.round(getDivisibleCents(order) * fraction) };
}

/** Splits every dispute in the queue of `moderator` in half. */
export async function splitOpenDisputes(moderator) {
  let queue;
  do {
    queue = await moderator.call(moderationEndpoints.listDisputes);
    for (const { id } of queue.items) {
      const order = await moderator.call(moderationEndpoints.getDisputedOrder, { params: { id } });
      await sendDecision(moderator, id, buildDecision(order, 'split', 0.5));
    }
  } while (queue.nextCursor);
}

/** Resolves to undefined if the server refuses `request`. Any other error is rethrown. */
export async function ignoreRefusal<Result>(request: Promise<Result>): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error.status < 500 || error.code === 'processor_unavailable') return undefined;
    throw error;
  }
}
