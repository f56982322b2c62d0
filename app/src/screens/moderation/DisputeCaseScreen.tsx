import type { OrderRecord } from '@quadside/core/orders';
import { MemberRow } from '../../components/members';
import { ConditionComparison } from '../../components/moderation/ConditionComparison';
import { DisputeActions } from '../../components/moderation/DisputeActions';
import { DisputeChatCard } from '../../components/moderation/DisputeChatCard';
import { DisputeCard } from '../../components/orders/DisputeCard';
import { OrderItemCard } from '../../components/orders/OrderItemCard';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { PriceBreakdown } from '../../components/orders/PriceBreakdown';
import { Card, Column, QueryView, Screen, ScrollBody, Text } from '../../components/ui';
import { CardStackSkeleton } from '../../components/ui/CardStackSkeleton';
import { useDisputedOrder } from '../../hooks/moderation/useDisputes';
import type { ScreenProps } from '../../navigation/types';

export function DisputeCaseScreen({ route }: ScreenProps<'DisputeCase'>) {
  const { disputeId } = route.params;
  const orderQuery = useDisputedOrder(disputeId);
  return (
    <Screen title="Dispute" subtitle={orderQuery.data?.number} offlineDetail="Reconnect to decide">
      <QueryView query={orderQuery} skeleton={<CardStackSkeleton heights={[88, 240, 200]} />}>
        {(order) => (
          <ScrollBody
            onRefresh={orderQuery.refetch}
            footer={<DisputeActions disputeId={disputeId} order={order} />}
          >
            <OrderItemCard order={order} />
            {order.disputes
              .map((dispute) => <DisputeCard key={dispute.id} order={order} dispute={dispute} />)
              .reverse()}
            {order.kind === 'rental' && <ConditionComparison order={order} />}
            <DisputeChatCard disputeId={disputeId} order={order} />
            <OrderTimeline order={order} />
            <PartiesCard order={order} />
            <Card>
              <PriceBreakdown order={order} />
            </Card>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function PartiesCard({ order }: { order: OrderRecord }) {
  const isRental = order.kind === 'rental';
  const parties = [
    { label: isRental ? 'Renter' : 'Buyer', member: order.buyer },
    { label: isRental ? 'Owner' : 'Seller', member: order.seller },
  ];
  return (
    <Card>
      {parties.map(({ label, member }) => (
        <Column key={label}>
          <Text variant="smallLabel" color="muted">
            {label}
          </Text>
          <MemberRow member={member} />
        </Column>
      ))}
    </Card>
  );
}
