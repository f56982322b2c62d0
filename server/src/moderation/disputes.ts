import type { Message } from '@quadside/core/chat';
import { idSchema, type Page, PAGE_SIZE, timestampSchema } from '@quadside/core/common';
import type { DisputeSummary } from '@quadside/core/moderation';
import type { OrderRecord } from '@quadside/core/orders';
import { and, count, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { listOrderMessages } from '../chat/messageHistory';
import type { Context } from '../context';
import { sharePhotosWithModerators } from '../media/attachments';
import { loadOrder } from '../orders/reads/loadOrder';
import { toOrderRecord } from '../orders/reads/orderRecord';
import { disputes, type OrderRow, orders } from '../orders/tables';
import { buildPage, decodeCursor } from '../platform/cursor';
import { getFirstRow } from '../platform/database';
import { createNotFoundError } from '../platform/errors';
import { createAlreadyDecidedError, createOwnCaseError } from './errors';

const cursorSchema = z.tuple([timestampSchema, idSchema]);
const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

function isInQueueOf(moderator: SessionUser): SQL | undefined {
  return and(
    isNull(disputes.outcome),
    eq(orders.campusId, moderator.campusId),
    ne(orders.buyerId, moderator.id),
    ne(orders.sellerId, moderator.id),
  );
}

function buildAfterCursorCondition(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [openedAt, id] = decodeCursor(cursor, cursorSchema);
  return sql`(${disputes.openedAt}, ${disputes.id}) > (${openedAt}, ${id})`;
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
    .where(and(isInQueueOf(moderator), buildAfterCursorCondition(cursor)))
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
    .where(isInQueueOf(moderator));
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
