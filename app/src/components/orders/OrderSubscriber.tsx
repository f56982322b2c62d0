import { useInvalidateOrders } from '../../hooks/orders/useOrderMutation';
import { useServerEvent } from '../../hooks/useSocket';

/** Refetches the order and money queries when an order changes. */
export function OrderSubscriber() {
  useServerEvent('order.update', useInvalidateOrders());
  return null;
}
