import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type {
  MoneyLine,
  MoneyLineKind,
  MoneyLineQuery,
  MoneySummary,
} from '@quadside/core/payments';
import { and, desc, eq, gt, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { orders } from '../orders/tables';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import type { Database } from '../platform/database';
import { getSellerDebtCents } from './ledger';
import { ledgerEntries, transfers } from './tables';

const isCharge = gt(ledgerEntries.chargedCents, 0);
const isHeld = sql`(${orders.completedAt} is null and ${orders.status} not in ('cancelled', 'refunded'))`;

function selectLedgerLines(db: Database, kind: SQL, cents: SQLWrapper, condition: SQL | undefined) {
  return db
    .select({
      id: ledgerEntries.id,
      orderId: ledgerEntries.orderId,
      orderTitle: orders.title,
      createdAt: ledgerEntries.createdAt,
      kind: sql<MoneyLineKind>`${kind}`.as('kind'),
      cents: sql<number>`${cents}`.as('cents'),
      isPending: sql<boolean>`false`.as('is_pending'),
    })
    .from(ledgerEntries)
    .innerJoin(orders, eq(orders.id, ledgerEntries.orderId))
    .where(condition);
}

function selectTransferLines(db: Database, userId: string) {
  return db
    .select({
      id: transfers.id,
      orderId: transfers.orderId,
      orderTitle: orders.title,
      createdAt: transfers.createdAt,
      kind: sql<MoneyLineKind>`case ${transfers.kind} when 'refund' then 'refunded' else 'paid_out' end`,
      cents: transfers.cents,
      isPending: sql<boolean>`${transfers.completedAt} is null`,
    })
    .from(transfers)
    .innerJoin(orders, eq(orders.id, transfers.orderId))
    .where(eq(transfers.recipientId, userId));
}

/** The list and the totals both read this subquery, so they always agree. */
function selectMoneyLines(db: Database, userId: string) {
  const isSeller = eq(orders.sellerId, userId);
  return unionAll(
    selectLedgerLines(
      db,
      sql`case when ${isHeld} then 'held' else 'paid' end`,
      ledgerEntries.chargedCents,
      and(eq(orders.buyerId, userId), isCharge),
    ),
    selectLedgerLines(
      db,
      sql`'incoming'`,
      orders.itemCents,
      and(isSeller, isCharge, isHeld, gt(orders.itemCents, 0)),
    ),
    selectLedgerLines(
      db,
      sql`'earned'`,
      ledgerEntries.sellerCents,
      and(isSeller, ne(ledgerEntries.sellerCents, 0)),
    ),
    selectTransferLines(db, userId),
  ).as('money_lines');
}

export async function listMoneyLines(
  { db }: Context,
  userId: string,
  { kind, cursor }: MoneyLineQuery,
): Promise<Page<MoneyLine>> {
  const lines = selectMoneyLines(db, userId);
  const rows = await db
    .select()
    .from(lines)
    .where(
      and(
        kind && eq(lines.kind, kind),
        buildBeforeCursorCondition(cursor, lines.createdAt, lines.id),
      ),
    )
    .orderBy(desc(lines.createdAt), desc(lines.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    (row) => [row.createdAt, row.id],
  );
}

export async function getMoneySummary(context: Context, userId: string): Promise<MoneySummary> {
  const lines = selectMoneyLines(context.db, userId);
  const totals = await context.db
    .select({
      kind: lines.kind,
      isPending: lines.isPending,
      cents: sql`sum(${lines.cents})`.mapWith(Number),
    })
    .from(lines)
    .groupBy(lines.kind, lines.isPending);
  const getTotalCents = (kind: MoneyLineKind, isPending = false) =>
    totals.find((total) => total.kind === kind && total.isPending === isPending)?.cents ?? 0;

  return {
    heldCents: getTotalCents('held'),
    incomingCents: getTotalCents('incoming'),
    earnedCents: getTotalCents('earned'),
    refundedCents: getTotalCents('refunded'),
    pendingRefundCents: getTotalCents('refunded', true),
    paidOutCents: getTotalCents('paid_out'),
    pendingPayoutCents: getTotalCents('paid_out', true),
    debtCents: await getSellerDebtCents(context, userId),
  };
}
