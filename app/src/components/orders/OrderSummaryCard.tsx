import { formatDateRange } from '@quadside/core/common';
import { findRentalRange, type OrderSummary } from '@quadside/core/orders';
import { type CampusFormat, useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PhotoRow } from '../photos';
import { Card, Divider, Row, Text } from '../ui';
import { OrderStatusPill } from './OrderStatusPill';
import { formatLastDay, getPartner } from './wording/orderFields';

const RELATION_LABELS = {
  sale: { buyer: 'Bought from', seller: 'Sold to' },
  rental: { buyer: 'Rented from', seller: 'Lent to' },
};

/** Returns the next date that matters for an open order, and otherwise when it took place. */
function describeTiming(order: OrderSummary, { formatDay, formatInlineDay }: CampusFormat): string {
  const { status, deadlineAt } = order;
  const range = findRentalRange(order);
  if (status === 'picked_up') return `Due ${formatLastDay(order)}`;
  if (status === 'returned' && deadlineAt) return `Completes ${formatInlineDay(deadlineAt)}`;
  if (range) return formatDateRange(range);
  return status === 'paid' && deadlineAt
    ? `By ${formatInlineDay(deadlineAt)}`
    : formatDay(order.createdAt);
}

export function OrderSummaryCard({ order }: { order: OrderSummary }) {
  const navigation = useAppNavigation();
  const format = useCampusFormat();
  const amountCents = order.role === 'buyer' ? order.totalCents : order.itemCents;

  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <PhotoRow
        photo={order.photos[0]}
        title={order.title}
        subtitle={`${RELATION_LABELS[order.kind][order.role]} ${getPartner(order).displayName}`}
      />
      <Divider />
      <Row gap="sm">
        <Row grow wrap gap="sm">
          <OrderStatusPill order={order} />
          <Text variant="caption" color="muted">
            {describeTiming(order, format)}
          </Text>
        </Row>
        <Text variant="label">{amountCents > 0 ? format.formatMoney(amountCents) : 'Free'}</Text>
      </Row>
    </Card>
  );
}
