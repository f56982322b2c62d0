import type { Order, OrderAction, OrderRole } from '@quadside/core/orders';
import type { SessionUser } from '../../accounts/sessions';
import { type Context, runTransaction } from '../../context';
import type { TransitionDetails } from '../lifecycle/effects';
import { assertActionAllowed, getOrderState } from '../lifecycle/orderState';
import { applyTransition } from '../lifecycle/transition';
import { getOrderRole } from '../orderRow';
import { type LoadedOrder, lockOrder } from '../reads/loadOrder';
import { toPartyOrder } from '../reads/partyOrder';

/** A locked order on which the party with `role` may take an action. */
export interface ActionScope {
  transaction: Context;
  order: LoadedOrder;
  role: OrderRole;
}

export async function lockOrderForAction(
  transaction: Context,
  user: SessionUser,
  orderId: string,
  action: OrderAction,
): Promise<ActionScope> {
  const order = await lockOrder(transaction, orderId);
  const role = getOrderRole(order, user.id);
  assertActionAllowed(getOrderState(order, transaction.clock.now()), role, action);
  return { transaction, order, role };
}

/** Applies a party's `action`. `prepareDetails` runs first, under the lock, and may refuse it. */
export async function performAction(
  context: Context,
  user: SessionUser,
  orderId: string,
  action: OrderAction,
  prepareDetails?: (scope: ActionScope) => TransitionDetails | Promise<TransitionDetails>,
): Promise<Order> {
  const order = await runTransaction(context, async (transaction) => {
    const scope = await lockOrderForAction(transaction, user, orderId, action);
    const details = await prepareDetails?.(scope);
    return applyTransition(transaction, scope.order, { ...details, action, actor: scope.role });
  });
  return toPartyOrder(context, user, order);
}
