import type { Order } from '@quadside/core/orders';
import { type MutationScope, useMutation, useQueryClient } from '@tanstack/react-query';
import { useInvalidate } from '../useInvalidate';
import { getOrderKey } from './useOrder';

/** Returns a function that refetches everything that a change to an order can affect. */
export function useInvalidateOrders() {
  return useInvalidate('orders', 'listings', 'account');
}

/** A request that responds with the changed order. */
export function useOrderMutation<Input = void>(
  sendRequest: (input: Input) => Promise<Order>,
  scope?: MutationScope,
) {
  const queryClient = useQueryClient();
  const invalidateOrders = useInvalidateOrders();
  return useMutation({
    scope,
    mutationFn: sendRequest,
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(order.id), order),
    // A refusal or a lost response can also mean that the cached order is out of date.
    onSettled: invalidateOrders,
  });
}
