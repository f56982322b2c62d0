import {
  createClaimCentsSchema,
  type DamageInput,
  type DisputeInput,
  type DisputeStatement,
  type Order,
  type StatementInput,
} from '@quadside/core/orders';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import { createConflictError } from '../../platform/errors';
import { parseInput } from '../../transport/errorMapping';
import { getOpenDispute } from '../lifecycle/orderState';
import { applyTransition } from '../lifecycle/transition';
import { applyDeferredModeration } from '../moderation';
import { toPartyOrder } from '../reads/partyOrder';
import { disputes } from '../tables';
import { attachEvidence } from './evidence';
import { type ActionScope, lockOrderForAction, performAction } from './performAction';

async function buildStatement(
  scope: ActionScope,
  { text, photoIds }: StatementInput,
): Promise<DisputeStatement> {
  return {
    role: scope.role,
    text,
    photos: await attachEvidence(scope, photoIds),
    createdAt: scope.transaction.clock.now().toISOString(),
  };
}

export function openDispute(
  context: Context,
  user: SessionUser,
  orderId: string,
  input: DisputeInput,
): Promise<Order> {
  return performAction(context, user, orderId, 'open_dispute', async (scope) => {
    const statements = [await buildStatement(scope, input)];
    return { newDispute: { reason: input.reason, openedBy: scope.role, statements } };
  });
}

export function reportDamage(
  context: Context,
  user: SessionUser,
  orderId: string,
  input: DamageInput,
): Promise<Order> {
  return performAction(context, user, orderId, 'report_damage', async (scope) => {
    const claimSchema = z.object({ claimCents: createClaimCentsSchema(scope.order.depositCents) });
    const { claimCents } = parseInput(claimSchema, input);
    const statements = [await buildStatement(scope, input)];
    return { newDispute: { reason: 'damage', openedBy: scope.role, claimCents, statements } };
  });
}

export function answerDispute(
  context: Context,
  user: SessionUser,
  orderId: string,
  input: StatementInput,
): Promise<Order> {
  return performAction(context, user, orderId, 'answer_dispute', async (scope) => {
    const dispute = getOpenDispute(scope.order);
    const statements = [...dispute.statements, await buildStatement(scope, input)];
    await scope.transaction.db
      .update(disputes)
      .set({ statements })
      .where(eq(disputes.id, dispute.id));
    return {};
  });
}

export async function withdrawDispute(
  context: Context,
  user: SessionUser,
  orderId: string,
): Promise<Order> {
  const action = 'withdraw_dispute';
  const updatedOrder = await runTransaction(context, async (transaction) => {
    const { order, role } = await lockOrderForAction(transaction, user, orderId, action);
    const resumedOrder = await applyTransition(transaction, order, { action, actor: role });
    return applyDeferredModeration(transaction, resumedOrder);
  });
  return toPartyOrder(context, user, updatedOrder);
}

/** `claimCents` is the amount that the renter saw. The owner may have replaced the claim since. */
export function acceptClaim(
  context: Context,
  user: SessionUser,
  orderId: string,
  claimCents: number,
): Promise<Order> {
  return performAction(context, user, orderId, 'accept_claim', ({ order }) => {
    if (getOpenDispute(order).claimCents !== claimCents)
      throw createConflictError('claim_changed', 'The claim has changed. Check the new amount.');
    return { refundCents: order.depositCents - claimCents };
  });
}
