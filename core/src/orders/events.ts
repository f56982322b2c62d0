export interface OrderServerEvents {
  /** Sent to both parties. It carries only ids, so it cannot leak the pickup code. */
  'order.update': { orderId: string; listingId: string };
}
