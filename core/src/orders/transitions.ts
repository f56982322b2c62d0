import * as guards from './guards';
import type { OrderActor, OrderStatus } from './status';

interface OrderTransition {
  from: readonly OrderStatus[];
  /** `previous` is the status before the open dispute. When omitted, the status is unchanged. */
  to?: OrderStatus | 'previous';
  actors: readonly OrderActor[];
  guards?: readonly guards.Guard[];
  /** The timeline entry. */
  label: string;
}

const TRANSITIONS = {
  pay: { from: ['pending_payment'], to: 'paid', actors: ['buyer', 'system'], label: 'Paid' },
  release_hold: {
    from: ['pending_payment'],
    to: 'cancelled',
    actors: ['buyer', 'timer', 'system'],
    label: 'Checkout ended',
  },
  refund_late_charge: { from: ['cancelled'], actors: ['system'], label: 'Late payment refunded' },
  renew_code: { from: ['paid'], actors: ['seller'], label: 'New pickup code' },
  confirm_pickup: {
    from: ['paid'],
    to: 'picked_up',
    actors: ['buyer'],
    guards: [guards.isPickupOpen],
    label: 'Picked up',
  },
  complete_sale: {
    from: ['picked_up'],
    to: 'completed',
    actors: ['system'],
    guards: [guards.isSale],
    label: 'Completed',
  },
  cancel: {
    from: ['paid'],
    to: 'cancelled',
    actors: ['buyer', 'seller', 'moderator', 'timer'],
    label: 'Cancelled',
  },
  add_pickup_photos: {
    from: ['paid', 'picked_up'],
    actors: ['buyer', 'seller'],
    guards: [guards.isRental, guards.isPickupOpen, guards.isReturnUnclaimed, guards.isFirstByActor],
    label: 'Pickup photos added',
  },
  add_return_photos: {
    from: ['picked_up', 'returned'],
    actors: ['buyer', 'seller'],
    guards: [guards.isRental, guards.isFirstByActor],
    label: 'Return photos added',
  },
  mark_returned: {
    from: ['picked_up', 'disputed'],
    to: 'returned',
    actors: ['seller'],
    guards: [guards.isRental, guards.isUndisputedOrOverdue],
    label: 'Returned',
  },
  claim_return: {
    from: ['picked_up'],
    actors: ['buyer'],
    guards: [guards.isRental, guards.isReturnUnclaimed],
    label: 'Renter reported the return',
  },
  accept_return: {
    from: ['picked_up'],
    to: 'returned',
    actors: ['timer'],
    guards: [guards.isRental, guards.isReturnClaimed],
    label: 'Returned',
  },
  escalate_overdue: {
    from: ['picked_up'],
    to: 'disputed',
    actors: ['timer'],
    guards: [guards.isRental, guards.isReturnUnclaimed],
    label: 'Overdue, sent to a moderator',
  },
  escalate_suspension: {
    from: ['picked_up'],
    to: 'disputed',
    actors: ['moderator'],
    guards: [guards.isRental],
    label: 'Sent to a moderator',
  },
  release_deposit: {
    from: ['returned'],
    to: 'completed',
    actors: ['seller', 'timer'],
    label: 'Completed',
  },
  report_damage: {
    from: ['picked_up', 'returned'],
    to: 'disputed',
    actors: ['seller'],
    guards: [guards.hasDeposit, guards.isFirstByActorInStatus],
    label: 'Damage reported',
  },
  open_dispute: {
    from: ['paid', 'picked_up', 'returned', 'completed'],
    to: 'disputed',
    actors: ['buyer', 'seller'],
    guards: [guards.isDeadlineRunning, guards.isFirstByActorInStatus],
    label: 'Dispute opened',
  },
  answer_dispute: {
    from: ['disputed'],
    actors: ['buyer', 'seller'],
    guards: [guards.hasNoStatement],
    label: 'Dispute answered',
  },
  accept_claim: {
    from: ['disputed'],
    to: 'completed',
    actors: ['buyer'],
    guards: [guards.isDamageClaim],
    label: 'Damage claim accepted',
  },
  withdraw_dispute: {
    from: ['disputed'],
    to: 'previous',
    actors: ['buyer', 'seller'],
    guards: [guards.isDisputeOpener],
    label: 'Dispute withdrawn',
  },
  decide_dismiss: {
    from: ['disputed'],
    to: 'previous',
    actors: ['moderator'],
    label: 'Dispute dismissed',
  },
  decide_split: {
    from: ['disputed'],
    to: 'completed',
    actors: ['moderator'],
    label: 'Settled by a moderator',
  },
  decide_refund: {
    from: ['disputed'],
    to: 'refunded',
    actors: ['moderator'],
    label: 'Refunded by a moderator',
  },
} satisfies Record<string, OrderTransition>;

export type OrderAction = keyof typeof TRANSITIONS;

/** The order table. It drives the server's checks, the timers and the order screen's buttons. */
export const ORDER_TRANSITIONS: Record<OrderAction, OrderTransition> = TRANSITIONS;
export const ORDER_ACTIONS = Object.keys(TRANSITIONS) as OrderAction[];
