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
import type { Context } from '../../context';
import { createConflictError } from '../../platform/errors';
import { parseInput } from '../../transport/errorMapping';
import { getOpenDispute } from '../lifecycle/orderState';
import { disputes } from '../tables';
import { attachEvidence } from './evidence';
import { type ActionScope, performAction } from './performAction';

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
