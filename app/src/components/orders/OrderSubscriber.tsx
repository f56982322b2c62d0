import { useInvalidateOrders } from '../../hooks/orders/useOrderMutation';
import { useServerEvent } from '../../hooks/useSocket';

/** Keeps every screen about orders and money live. */
export function OrderSubscriber() {
  useServerEvent('order.update', useInvalidateOrders());
  return null;
}
