import type { Message } from '@quadside/core/chat';
import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { DisputeSummary } from '@quadside/core/moderation';
import type { OrderRecord } from '@quadside/core/orders';
import { and, count, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { listOrderMessages } from '../../chat/messages/messageHistory';
import type { Context } from '../../context';
import { sharePhotosWithModerators } from '../../media/attachments';
import { buyers, loadOrder } from '../../orders/reads/loadOrder';
import { toOrderRecord } from '../../orders/reads/orderRecord';
import { disputes, type OrderRow, orders } from '../../orders/tables';
import { buildAfterCursorCondition, buildPage } from '../../platform/cursor';
import { getFirstRow } from '../../platform/database';
import { createNotFoundError } from '../../platform/errors';
import { createAlreadyDecidedError, createOwnCaseError } from '../errors';

const sellers = alias(users, 'sellers');

function isDisputeInQueueOf(moderator: SessionUser): SQL | undefined {
  return and(
    isNull(disputes.outcome),
    eq(orders.campusId, moderator.campusId),
    ne(orders.buyerId, moderator.id),
    ne(orders.sellerId, moderator.id),
  );
}

export async function listDisputes(
  { db }: Context,
  moderator: SessionUser,
  cursor: string | undefined,
): Promise<Page<DisputeSummary>> {
  const rows = await db
    .select({
      id: disputes.id,
      reason: disputes.reason,
      openedAt: disputes.openedAt,
      title: orders.title,
      photos: orders.photos,
      totalCents: orders.totalCents,
      buyerName: buyers.displayName,
      sellerName: sellers.displayName,
    })
    .from(disputes)
    .innerJoin(orders, eq(orders.id, disputes.orderId))
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .innerJoin(sellers, eq(sellers.id, orders.sellerId))
    .where(
      and(
        isDisputeInQueueOf(moderator),
        buildAfterCursorCondition(cursor, disputes.openedAt, disputes.id),
      ),
    )
    .orderBy(disputes.openedAt, disputes.id)
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => ({ ...row, openedAt: row.openedAt.toISOString() }),
    (row) => [row.openedAt, row.id],
  );
}

export async function countDisputes({ db }: Context, moderator: SessionUser): Promise<number> {
  const rows = await db
    .select({ disputeCount: count() })
    .from(disputes)
    .innerJoin(orders, eq(orders.id, disputes.orderId))
    .where(isDisputeInQueueOf(moderator));
  return getFirstRow(rows).disputeCount;
}

/** Returns the order of `disputeId`. Throws unless the dispute is in the queue of `moderator`. */
export async function authorizeDispute(
  { db }: Context,
  moderator: SessionUser,
  disputeId: string,
): Promise<OrderRow> {
  const [row] = await db
    .select({ order: orders, outcome: disputes.outcome })
    .from(disputes)
    .innerJoin(orders, eq(orders.id, disputes.orderId))
    .where(and(eq(disputes.id, disputeId), eq(orders.campusId, moderator.campusId)));
  if (!row) throw createNotFoundError('dispute');
  if ([row.order.buyerId, row.order.sellerId].includes(moderator.id)) throw createOwnCaseError();
  if (row.outcome !== null) throw createAlreadyDecidedError();
  return row.order;
}

export async function getDisputedOrder(
  context: Context,
  moderator: SessionUser,
  disputeId: string,
): Promise<OrderRecord> {
  const order = await authorizeDispute(context, moderator, disputeId);
  return toOrderRecord(await loadOrder(context, order.id));
}

export async function listDisputeMessages(
  context: Context,
  moderator: SessionUser,
  disputeId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const order = await authorizeDispute(context, moderator, disputeId);
  const page = await listOrderMessages(context, order, cursor);
  await sharePhotosWithModerators(
    context,
    page.items.map((message) => message.id),
  );
  return page;
}
