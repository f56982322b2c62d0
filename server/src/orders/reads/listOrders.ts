import { type Page, PAGE_SIZE } from '@quadside/core/common';
import {
  OPEN_ORDER_STATUSES,
  type OrderListQuery,
  type OrderRole,
  type OrderSummary,
} from '@quadside/core/orders';
import { and, desc, eq, inArray, isNotNull, notInArray, or, type SQL } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { buildBeforeCursorCondition, buildPage } from '../../platform/cursor';
import { getOrderRole } from '../orderRow';
import { orders } from '../tables';
import { selectJoinedOrders } from './loadOrder';
import { toOrderBase } from './orderRecord';

const CONDITION_BY_STATE = {
  open: inArray(orders.status, OPEN_ORDER_STATUSES),
  closed: notInArray(orders.status, [...OPEN_ORDER_STATUSES]),
};

/** SQL condition on `orders`: `userId` has `role`, or either role when it is omitted. */
export function isParty(userId: string, role?: OrderRole): SQL | undefined {
  return or(
    role === 'seller' ? undefined : eq(orders.buyerId, userId),
    role === 'buyer' ? undefined : eq(orders.sellerId, userId),
  );
}

export async function listOrders(
  { db, clock }: Context,
  user: SessionUser,
  { role, state, cursor }: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const rows = await selectJoinedOrders(db, clock.now())
    .where(
      and(
        isParty(user.id, role),
        isNotNull(orders.paidAt),
        state && CONDITION_BY_STATE[state],
        buildBeforeCursorCondition(cursor, orders.createdAt, orders.id),
      ),
    )
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => ({ ...toOrderBase(row), role: getOrderRole(row, user.id) }),
    (row) => [row.createdAt, row.id],
  );
}
