import { ORDER_STATUS_LABELS, type OrderStatus, type OrderSummary } from '@quadside/core/orders';
import type { Tone } from '../../theme';
import { Pill } from '../ui';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'brand',
  picked_up: 'brand',
  returned: 'brand',
  completed: 'good',
  cancelled: 'muted',
  disputed: 'warning',
  refunded: 'muted',
};

export function OrderStatusPill({ order }: { order: Pick<OrderSummary, 'status' | 'isOverdue'> }) {
  if (order.isOverdue) return <Pill tone="danger" label="Overdue" />;
  return <Pill tone={STATUS_TONES[order.status]} label={ORDER_STATUS_LABELS[order.status]} />;
}
