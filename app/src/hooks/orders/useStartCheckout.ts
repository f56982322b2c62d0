import type { CheckoutInput } from '@quadside/core/orders';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ordersApi } from '../../services/api/ordersApi';
import { useInvalidate } from '../useInvalidate';
import { getOrderKey } from './useOrder';

/** Mutations in one scope run in order, so releasing a hold cannot race with a payment or a new hold. */
export const CHECKOUT_SCOPE = { id: 'checkout' };

/** Holds a listing or its dates and opens Checkout. A refusal shows as a toast. */
export function useStartCheckout() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const invalidateListings = useInvalidate('listings');
  const toast = useToast();
  return useMutation({
    scope: CHECKOUT_SCOPE,
    mutationFn: (body: CheckoutInput) => ordersApi.createOrder({ body }),
    onSuccess(order) {
      queryClient.setQueryData(getOrderKey(order.id), order);
      navigation.navigate('Checkout', { orderId: order.id });
    },
    onError(error) {
      toast.showError(error);
      invalidateListings();
    },
  });
}
