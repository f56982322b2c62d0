import { findRentalRange, HOLD_MINUTES, type Order } from '@quadside/core/orders';
import { useEffect } from 'react';
import { CheckoutForm } from '../../components/orders/CheckoutForm';
import { joinSentences } from '../../components/orders/wording/orderFields';
import { PaymentsOffMessage } from '../../components/payments/PaymentsOffMessage';
import { QueryView, Screen, ScrollBody, StateMessage } from '../../components/ui';
import { CardStackSkeleton } from '../../components/ui/CardStackSkeleton';
import { usePayOrder, useReleaseHoldOnLeave } from '../../hooks/orders/useCheckout';
import { useOrder } from '../../hooks/orders/useOrder';
import { useStartCheckout } from '../../hooks/orders/useStartCheckout';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/types';

const SKELETON = <CardStackSkeleton heights={[44, 88, 160, 72]} />;

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const isPaid = Boolean(orderQuery.data?.paidAt);

  useEffect(() => {
    if (isPaid) navigation.replace('Order', { orderId });
  }, [isPaid, navigation, orderId]);

  return (
    <Screen title="Checkout" offlineDetail="Reconnect to check out">
      <QueryView query={orderQuery} skeleton={SKELETON}>
        {(order) => (isPaid ? SKELETON : <UnpaidCheckout key={order.id} order={order} />)}
      </QueryView>
    </Screen>
  );
}

function UnpaidCheckout({ order }: { order: Order }) {
  const { paymentsAvailable } = useAccount();
  const now = useServerTime(1000);
  const payment = usePayOrder(order);
  useReleaseHoldOnLeave(order);

  const holdRemainingMs = order.deadlineAt ? Date.parse(order.deadlineAt) - now.getTime() : 0;
  const isHeld =
    order.status === 'pending_payment' &&
    (holdRemainingMs > 0 || payment.isPending || order.isPaymentProcessing);

  if (order.totalCents > 0 && !paymentsAvailable) return <PaymentsOffMessage />;
  return isHeld ? (
    <CheckoutForm order={order} payment={payment} holdRemainingMs={holdRemainingMs} />
  ) : (
    <EndedHold order={order} />
  );
}

function EndedHold({ order }: { order: Order }) {
  const startCheckout = useStartCheckout();
  const isOnline = useIsOnline();
  return (
    <ScrollBody>
      <StateMessage
        icon="time-outline"
        tone="warning"
        title="Your hold has ended"
        message={joinSentences(
          order.status === 'cancelled' && 'No payment went through.',
          `If it's still available, we'll hold it for another ${HOLD_MINUTES} minutes.`,
        )}
        action={{
          label: 'Start again',
          isLoading: startCheckout.isPending,
          disabled: !isOnline,
          onPress: () =>
            startCheckout.mutate({ listingId: order.listingId, ...findRentalRange(order) }),
        }}
      />
    </ScrollBody>
  );
}
