import { type Order, RECEIPT_KIND_LABELS } from '@quadside/core/orders';
import type { ListOrderButtons } from '../../hooks/orders/useOrderButtons';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OrderMeetup } from '../chat/OrderMeetup';
import { MemberRow } from '../members';
import { ReviewPrompt } from '../reviews/ReviewPrompt';
import { Button, ListRow, Row, RowGroup, Text } from '../ui';
import { ConditionPhotosCard } from './ConditionPhotosCard';
import { DisputeCard } from './DisputeCard';
import { OrderItemCard } from './OrderItemCard';
import { OrderMoneyCard } from './OrderMoneyCard';
import { OrderTimeline } from './OrderTimeline';
import { LockedCodeCard, PickupCodeCard } from './PickupCodeCard';
import { StatusCard } from './StatusCard';
import { findOpenDispute, getPartner } from './wording/orderFields';

interface OrderDetailsProps {
  order: Order;
  listButtons: ListOrderButtons;
}

/** The scrolling content of the order screen, most urgent first. */
export function OrderDetails({ order, listButtons }: OrderDetailsProps) {
  const { formatMoney } = useCampusFormat();
  const openDispute = findOpenDispute(order);
  const isCodeLocked = order.pickupAttemptsLeft === 0;
  const isPaidAtPickup = order.pickupCode !== null && order.kind === 'sale' && order.itemCents > 0;
  const secondaryButtons = [
    ...(isCodeLocked ? [] : listButtons('renew_code')),
    ...listButtons('cancel', 'report_damage', 'open_dispute'),
  ];

  return (
    <>
      {(order.pickupCode === null || order.isItemOverdueElsewhere) && <StatusCard order={order} />}
      <CodeCard order={order} listButtons={listButtons} />

      {openDispute && (
        <DisputeCard order={order} dispute={openDispute}>
          {listButtons('answer_dispute', 'withdraw_dispute').map((button) => (
            <Button key={button.label} variant="tinted" isCompact {...button} />
          ))}
        </DisputeCard>
      )}
      <OrderItemCard
        order={order}
        note={isPaidAtPickup ? `You receive ${formatMoney(order.itemCents)} at pickup` : undefined}
      />
      <OrderMeetup orderId={order.id} />
      {order.status === 'completed' && <ReviewPrompt orderId={order.id} />}
      <OrderTimeline order={order} />
      <ConditionPhotosCard
        order={order}
        addButtons={listButtons('add_pickup_photos', 'add_return_photos')}
      />
      <OrderMoneyCard order={order} />
      {order.disputes
        .filter((dispute) => dispute !== openDispute)
        .map((dispute) => (
          <DisputeCard key={dispute.id} order={order} dispute={dispute} />
        ))}
      <RelatedRows order={order} />
      {secondaryButtons.length > 0 && (
        <Row wrap justify="space-evenly">
          {secondaryButtons.map((button) => (
            <Button key={button.label} variant="plain" isCompact {...button} />
          ))}
        </Row>
      )}
      <Text selectable variant="caption" color="muted" align="center">
        Order {order.number}
      </Text>
    </>
  );
}

function CodeCard({ order, listButtons }: OrderDetailsProps) {
  if (order.pickupCode === null) return null;
  if (order.pickupAttemptsLeft === 0)
    return <LockedCodeCard renewButton={listButtons('renew_code')[0]} />;
  return <PickupCodeCard code={order.pickupCode} kind={order.kind} />;
}

/** The other party and the receipts. */
function RelatedRows({ order }: { order: Order }) {
  const { navigate } = useAppNavigation();
  const { formatTimestamp } = useCampusFormat();
  const { suspended } = useAccount();
  const partner = getPartner(order);
  return (
    <RowGroup>
      <MemberRow
        member={partner}
        onPress={suspended ? undefined : () => navigate('MemberProfile', { memberId: partner.id })}
      />
      {order.receipts.map(({ id, kind, createdAt }) => (
        <ListRow
          key={id}
          icon="receipt-outline"
          title={RECEIPT_KIND_LABELS[kind]}
          subtitle={formatTimestamp(createdAt)}
          onPress={() => navigate('Receipt', { orderId: order.id, receiptId: id })}
        />
      ))}
    </RowGroup>
  );
}
