import type { CalendarDate } from '../common';
import type { ListingType } from '../listings/attributes';
import { findRentalRange, getPickupOpenDate } from './deadlines';
import type { Dispute } from './dispute';
import type { OrderActor, OrderStatus } from './status';

/** The facts about an order, at one instant, that decide which transitions are allowed. */
export interface OrderState {
  kind: ListingType;
  status: OrderStatus;
  depositCents: number;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  today: CalendarDate;
  deadline: 'none' | 'running' | 'passed';
  isReturnClaimed: boolean;
  openDispute: Pick<Dispute, 'reason' | 'openedBy' | 'previousStatus' | 'statements'> | undefined;
  history: readonly { action: string; actor: OrderActor; fromStatus: OrderStatus }[];
}

export type Guard = (state: OrderState, actor: OrderActor, action: string) => boolean;

export const isSale: Guard = (state) => state.kind === 'sale';
export const isRental: Guard = (state) => state.kind === 'rental';
export const hasDeposit: Guard = (state) => state.depositCents > 0;
export const isReturnClaimed: Guard = (state) => state.isReturnClaimed;
export const isReturnUnclaimed: Guard = (state) => !state.isReturnClaimed;
export const isDamageClaim: Guard = (state) => state.openDispute?.reason === 'damage';
export const isDisputeOpener: Guard = (state, actor) => state.openDispute?.openedBy === actor;

export const isPickupOpen: Guard = (state) => {
  const range = findRentalRange(state);
  return !range || (getPickupOpenDate(range) <= state.today && state.today <= range.endDate);
};

export const isUndisputedOrOverdue: Guard = ({ openDispute }) =>
  !openDispute || openDispute.reason === 'overdue';

/** A completed order has a deadline only while it is a sale that can still be disputed. */
export const isDeadlineRunning: Guard = (state) => state.deadline === 'running';

export const hasNoStatement: Guard = ({ openDispute }, actor) =>
  !openDispute?.statements.some((statement) => statement.role === actor);

export const isFirstByActor: Guard = ({ history }, actor, action) =>
  !history.some((event) => event.action === action && event.actor === actor);

export const isFirstByActorInStatus: Guard = (state, actor, action) => {
  const history = state.history.filter((event) => event.fromStatus === state.status);
  return isFirstByActor({ ...state, history }, actor, action);
};
