import type { OrderState } from './guards';
import type { OrderActor, OrderStatus } from './status';
import { ORDER_ACTIONS, ORDER_TRANSITIONS, type OrderAction } from './transitions';

export type { OrderState };

/** After the deadline, the timer may act and the parties may not, whenever the sweep runs. */
function isAllowedByDeadline({ deadline }: OrderState, actor: OrderActor): boolean {
  if (actor === 'timer') return deadline === 'passed';
  if (actor === 'buyer' || actor === 'seller') return deadline !== 'passed';
  return true;
}

export function isActionAllowed(
  state: OrderState,
  actor: OrderActor,
  action: OrderAction,
): boolean {
  const { from, actors, guards = [] } = ORDER_TRANSITIONS[action];
  return (
    from.includes(state.status) &&
    actors.includes(actor) &&
    isAllowedByDeadline(state, actor) &&
    guards.every((guard) => guard(state, actor, action))
  );
}

export function listAllowedActions(state: OrderState, actor: OrderActor): OrderAction[] {
  return ORDER_ACTIONS.filter((action) => isActionAllowed(state, actor, action));
}

export function getNextStatus(state: OrderState, action: OrderAction): OrderStatus {
  const { to = state.status } = ORDER_TRANSITIONS[action];
  if (to !== 'previous') return to;
  if (!state.openDispute) throw new Error(`Action "${action}" requires an open dispute`);
  return state.openDispute.previousStatus;
}
