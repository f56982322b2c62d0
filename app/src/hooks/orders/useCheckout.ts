import type { Order } from '@quadside/core/orders';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ordersApi } from '../../services/api/ordersApi';
import { useInvalidate } from '../useInvalidate';
import { useOrderMutation } from './useOrderMutation';
import { CHECKOUT_SCOPE } from './useStartCheckout';

const PAYMENT_POLL_INTERVAL_MS = 2000;

/** Pays `order` with a card id, and polls for the outcome while the payment is processing. */
export function usePayOrder(order: Order) {
  const params = { id: order.id };
  const invalidateOrders = useInvalidate('orders');

  useQuery({
    queryKey: ['payments', 'isProcessing', order.id],
    async queryFn() {
      const { isPaymentProcessing } = await ordersApi.checkPayment({ params });
      if (!isPaymentProcessing) invalidateOrders();
      return isPaymentProcessing;
    },
    enabled: order.isPaymentProcessing,
    refetchInterval: PAYMENT_POLL_INTERVAL_MS,
  });

  return useOrderMutation(
    (cardId: string | undefined) => ordersApi.payOrder({ params, body: { cardId } }),
    CHECKOUT_SCOPE,
  );
}

/** Releases the hold when the user leaves the screen. If the request fails, the hold times out. */
export function useReleaseHoldOnLeave({ id, status }: Order): void {
  const navigation = useAppNavigation();
  const { mutate: releaseHold } = useOrderMutation(
    () => ordersApi.releaseHold({ params: { id } }),
    CHECKOUT_SCOPE,
  );

  useEffect(() => {
    if (status === 'pending_payment')
      return navigation.addListener('beforeRemove', () => releaseHold());
  }, [navigation, status, releaseHold]);
}
