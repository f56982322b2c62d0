import { getCalendarDate } from '@quadside/core/common';
import {
  isActionAllowed,
  NO_FUNDS,
  type OrderAction,
  type OrderActor,
  type OrderFunds,
  type OrderState,
} from '@quadside/core/orders';
import { createConflictError } from '../../platform/errors';
import type { LoadedOrder } from '../reads/loadOrder';
import type { DisputeRow, OrderRow } from '../tables';

export function isPastDeadline({ deadlineAt }: OrderRow, now: Date): boolean {
  return deadlineAt !== null && deadlineAt <= now;
}

export function findOpenDispute(order: LoadedOrder): DisputeRow | undefined {
  return order.disputes.find((dispute) => dispute.outcome === null);
}

export function getOpenDispute(order: LoadedOrder): DisputeRow {
  const dispute = findOpenDispute(order);
  if (!dispute) throw new Error(`Order ${order.id} has no open dispute`);
  return dispute;
}

/** Every ledger entry is written with a receipt, so the latest receipt equals the ledger's sum. */
export function getFunds(order: LoadedOrder): OrderFunds {
  return order.events.findLast((event) => event.receipt)?.receipt?.funds ?? NO_FUNDS;
}

function getDeadlineState(order: OrderRow, now: Date): OrderState['deadline'] {
  if (order.deadlineAt === null) return 'none';
  return isPastDeadline(order, now) ? 'passed' : 'running';
}

export function getOrderState(order: LoadedOrder, now: Date): OrderState {
  const { kind, status, depositCents, startDate, endDate } = order;
  return {
    kind,
    status,
    depositCents,
    startDate,
    endDate,
    today: getCalendarDate(now, order.timeZone),
    deadline: getDeadlineState(order, now),
    isReturnClaimed: order.returnClaimedAt !== null,
    openDispute: findOpenDispute(order),
    history: order.events,
  };
}

export function assertActionAllowed(
  state: OrderState,
  actor: OrderActor,
  action: OrderAction,
): void {
  if (isActionAllowed(state, actor, action)) return;
  const isDeadlineMissed =
    state.deadline === 'passed' &&
    isActionAllowed({ ...state, deadline: 'running' }, actor, action);
  throw isDeadlineMissed
    ? createConflictError('deadline_passed', 'The time for this has run out.')
    : createConflictError('action_not_allowed', "You can't do that at this stage of the order.");
}
