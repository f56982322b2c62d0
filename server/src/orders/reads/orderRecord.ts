import type { ConditionReport, OrderRecord, OrderSummary } from '@quadside/core/orders';
import { getFunds } from '../lifecycle/orderState';
import { formatOrderNumber, getUnitPriceCents } from '../orderRow';
import type { OrderEventRow } from '../tables';
import type { JoinedOrder, LoadedOrder } from './loadOrder';

const toTimestamp = (instant: Date | null) => instant?.toISOString() ?? null;
const omitEmail = ({ email, ...member }: JoinedOrder['buyer']) => member;

/** Names each field, so that the pickup code and the email addresses cannot be passed on. */
export function toOrderBase(order: JoinedOrder): Omit<OrderSummary, 'role'> {
  const { id, listingId, kind, status, title, photos, startDate, endDate, isOverdue } = order;
  const { itemCents, depositCents, feeCents, totalCents } = order;
  return {
    id,
    number: formatOrderNumber(order),
    listingId,
    kind,
    status,
    title,
    photos,
    buyer: omitEmail(order.buyer),
    seller: omitEmail(order.seller),
    startDate,
    endDate,
    unitPriceCents: getUnitPriceCents(order),
    itemCents,
    depositCents,
    feeCents,
    totalCents,
    deadlineAt: toTimestamp(order.deadlineAt),
    isOverdue,
    createdAt: order.createdAt.toISOString(),
  };
}

function listConditionReports(events: OrderEventRow[]): ConditionReport[] {
  return events.flatMap(({ action, actor, conditionPhotos, createdAt }) =>
    conditionPhotos
      ? {
          stage: action === 'add_pickup_photos' ? 'pickup' : 'return',
          role: actor === 'buyer' ? 'buyer' : 'seller',
          photos: conditionPhotos,
          createdAt: createdAt.toISOString(),
        }
      : [],
  );
}

export function toOrderRecord(order: LoadedOrder): OrderRecord {
  return {
    description: order.description,
    meetSpot: order.meetSpot,
    paidAt: toTimestamp(order.paidAt),
    pickedUpAt: toTimestamp(order.pickedUpAt),
    returnClaimedAt: toTimestamp(order.returnClaimedAt),
    returnedAt: toTimestamp(order.returnedAt),
    completedAt: toTimestamp(order.completedAt),
    funds: getFunds(order),
    timeline: order.events.map(({ id, action, actor, fromStatus, toStatus, createdAt }) => ({
      id,
      action,
      actor,
      fromStatus,
      toStatus,
      createdAt: createdAt.toISOString(),
    })),
    disputes: order.disputes.map(({ orderId, previousDeadlineAt, openedAt, ...dispute }) => ({
      ...dispute,
      openedAt: openedAt.toISOString(),
    })),
    conditionReports: listConditionReports(order.events),
    ...toOrderBase(order),
  };
}
