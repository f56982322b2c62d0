import type { Order } from '@quadside/core/orders';
import { useState } from 'react';
import { MessageButton } from '../../components/chat/MessageButton';
import { ConfirmPickupSheet } from '../../components/orders/ConfirmPickupSheet';
import { OrderDetails } from '../../components/orders/OrderDetails';
import { PartnerSafetyButton } from '../../components/orders/PartnerSafetyButton';
import { getRoleVerb } from '../../components/orders/wording/orderFields';
import { Button, QueryView, Row, Screen, ScrollBody } from '../../components/ui';
import { CardStackSkeleton } from '../../components/ui/CardStackSkeleton';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOrderButtons } from '../../hooks/orders/useOrderButtons';
import { usePickupFeedback } from '../../hooks/orders/usePickupFeedback';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const orderQuery = useOrder(route.params.orderId);
  return (
    <Screen
      title="Order"
      subtitle={orderQuery.data && `You are ${getRoleVerb(orderQuery.data).toLowerCase()}`}
      headerAction={orderQuery.data && <PartnerSafetyButton order={orderQuery.data} />}
      offlineDetail="Reconnect to update this order"
    >
      <QueryView query={orderQuery} skeleton={<CardStackSkeleton heights={[164, 88, 72, 172]} />}>
        {(order) => <OrderBody key={order.id} order={order} onRefresh={orderQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}

function OrderBody({ order, onRefresh }: { order: Order; onRefresh(): unknown }) {
  const { suspended } = useAccount();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const listButtons = useOrderButtons(order, () => setIsEnteringCode(true));
  usePickupFeedback(order);

  const [mainButton] = listButtons(
    'confirm_pickup',
    'mark_returned',
    'claim_return',
    'release_deposit',
    'accept_claim',
  );
  const footer = (
    <Row gap="sm">
      <MessageButton
        // On a completed order, the main button belongs to the review form.
        variant={mainButton || order.status === 'completed' ? 'secondary' : 'primary'}
        grow={!mainButton}
        target={{ orderId: order.id }}
      />
      {mainButton && <Button grow {...mainButton} />}
    </Row>
  );

  return (
    <>
      {/* The key scrolls back to the top card when the status or the code changes. */}
      <ScrollBody
        key={`${order.status} ${order.pickupCode}`}
        onRefresh={onRefresh}
        footer={!suspended && footer}
      >
        <OrderDetails order={order} listButtons={listButtons} />
      </ScrollBody>
      {isEnteringCode && (
        <ConfirmPickupSheet order={order} onClose={() => setIsEnteringCode(false)} />
      )}
    </>
  );
}
