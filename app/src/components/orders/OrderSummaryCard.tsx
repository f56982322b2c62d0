import { formatDateRange } from '@quadside/core/common';
import { findRentalRange, type OrderSummary } from '@quadside/core/orders';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Thumbnail } from '../photos';
import { Card, Column, Divider, Row, Text } from '../ui';
import { OrderStatusPill } from './OrderStatusPill';
import { getPartner } from './wording/orderFacts';

const RELATION_LABELS = {
  sale: { buyer: 'Bought from', seller: 'Sold to' },
  rental: { buyer: 'Rented from', seller: 'Lent to' },
};

export function OrderSummaryCard({ order }: { order: OrderSummary }) {
  const navigation = useAppNavigation();
  const { formatMoney, formatDay } = useCampusFormat();
  const range = findRentalRange(order);
  const amountCents = order.role === 'buyer' ? order.totalCents : order.itemCents;

  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row gap="md">
        <Thumbnail photo={order.photos[0]} />
        <Column grow gap="xs">
          <Text variant="label" numberOfLines={2}>
            {order.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {RELATION_LABELS[order.kind][order.role]} {getPartner(order).displayName}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row gap="sm">
        <Row grow wrap gap="sm">
          <OrderStatusPill order={order} />
          <Text variant="caption" color="muted">
            {range ? formatDateRange(range) : formatDay(order.createdAt)}
          </Text>
        </Row>
        <Text variant="label">{amountCents > 0 ? formatMoney(amountCents) : 'Free'}</Text>
      </Row>
    </Card>
  );
}
