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
