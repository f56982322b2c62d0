export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'picked_up',
  'returned',
  'completed',
  'cancelled',
  'disputed',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The non-terminal statuses. */
export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = [
  'pending_payment',
  'paid',
  'picked_up',
  'returned',
  'disputed',
];

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  pending_payment: 'In checkout',
  paid: 'Awaiting pickup',
  picked_up: 'Picked up',
  returned: 'Returned',
  completed: 'Completed',
  cancelled: 'Cancelled',
  disputed: 'In dispute',
  refunded: 'Refunded',
};

/** In a rental, the buyer is the renter and the seller is the owner. */
export const ORDER_ROLES = ['buyer', 'seller'] as const;
export type OrderRole = (typeof ORDER_ROLES)[number];

/** `timer` acts when the order's deadline has passed. `system` acts as a result of another event. */
export const ORDER_ACTORS = [...ORDER_ROLES, 'moderator', 'timer', 'system'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];
