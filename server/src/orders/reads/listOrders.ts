import { type Page, PAGE_SIZE } from '@quadside/core/common';
import {
  OPEN_ORDER_STATUSES,
  type OrderListQuery,
  type OrderRecord,
  type OrderSummary,
} from '@quadside/core/orders';
import { and, desc, inArray, isNotNull, notInArray } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { buildBeforeCursorCondition, buildPage } from '../../platform/cursor';
import { getOrderRole } from '../orderRow';
import { orders } from '../tables';
import { loadHistory, selectJoinedOrders } from './loadOrder';
import { toOrderBase, toOrderRecord } from './orderRecord';
import { isParty } from './ownOrder';

const CONDITION_BY_STATE = {
  open: inArray(orders.status, OPEN_ORDER_STATUSES),
  closed: notInArray(orders.status, [...OPEN_ORDER_STATUSES]),
};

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
    ({ order }) => ({ role: getOrderRole(order, user.id), ...toOrderBase(order) }),
    ({ order }) => [order.createdAt, order.id],
  );
}

/** Returns every paid order of `user`, oldest first. */
export async function listOrderRecords(
  context: Context,
  user: SessionUser,
): Promise<OrderRecord[]> {
  const rows = await selectJoinedOrders(context.db, context.clock.now())
    .where(and(isParty(user.id), isNotNull(orders.paidAt)))
    .orderBy(orders.createdAt);
  const records: OrderRecord[] = [];
  for (const { order } of rows) records.push(toOrderRecord(await loadHistory(context, order)));
  return records;
}
