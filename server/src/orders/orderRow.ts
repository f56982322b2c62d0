import { countDays } from '@quadside/core/common';
import { findRentalRange, type OrderRole } from '@quadside/core/orders';
import type { Context } from '../context';
import { createNotFoundError } from '../platform/errors';
import type { OrderRow } from './tables';

export function formatOrderNumber({ serialNumber }: Pick<OrderRow, 'serialNumber'>): string {
  return `Q-${serialNumber}`;
}

export function getUnitPriceCents(order: OrderRow): number {
  const range = findRentalRange(order);
  return range ? order.itemCents / countDays(range) : order.itemCents;
}

/** Throws a not-found error unless `userId` is a party to `order`. */
export function getOrderRole(order: OrderRow, userId: string): OrderRole {
  if (userId === order.buyerId) return 'buyer';
  if (userId === order.sellerId) return 'seller';
  throw createNotFoundError('order');
}

/** Throws a not-found error unless `userId` is a party to `order`. */
export function getOtherPartyId(order: OrderRow, userId: string): string {
  return getOrderRole(order, userId) === 'buyer' ? order.sellerId : order.buyerId;
}

export function emitOrderUpdate({ realtime }: Context, order: OrderRow): void {
  realtime.emit([`user:${order.buyerId}`, `user:${order.sellerId}`], 'order.update', {
    orderId: order.id,
    listingId: order.listingId,
  });
}
