import type { OrderFunds } from '@quadside/core/orders';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type OrderRow, orders } from '../orders/tables';
import { getFirstRow } from '../platform/database';
import { insertRow } from '../platform/rowWrites';
import { acquireAdvisoryLock } from '../platform/transactions';
import { ledgerEntries } from './tables';
import { createTransfer } from './transfers';

/** Returns what refunds after payout have taken from `sellerId`, less what they have repaid. */
export async function getSellerDebtCents({ db }: Context, sellerId: string): Promise<number> {
  const debtChange = sql`greatest(-${ledgerEntries.sellerCents}, 0) - ${ledgerEntries.debtRepaidCents}`;
  const rows = await db
    .select({ debtCents: sql`coalesce(sum(${debtChange}), 0)`.mapWith(Number) })
    .from(ledgerEntries)
    .innerJoin(orders, eq(orders.id, ledgerEntries.orderId))
    .where(eq(orders.sellerId, sellerId));
  return getFirstRow(rows).debtCents;
}

async function computeDebtRepayment(transaction: Context, sellerId: string, creditCents: number) {
  if (creditCents <= 0) return 0;
  // Without the lock, two concurrent credits would each repay the same debt.
  await acquireAdvisoryLock(transaction.db, `seller_debt:${sellerId}`);
  return Math.min(creditCents, await getSellerDebtCents(transaction, sellerId));
}

/** Appends the change from `previous` to `next`, and queues the refund and payout that it implies. */
export async function recordFundsChange(
  transaction: Context,
  order: OrderRow,
  previous: OrderFunds,
  next: OrderFunds,
): Promise<void> {
  const change: OrderFunds = {
    chargedCents: next.chargedCents - previous.chargedCents,
    heldCents: next.heldCents - previous.heldCents,
    refundedCents: next.refundedCents - previous.refundedCents,
    sellerCents: next.sellerCents - previous.sellerCents,
    feeCents: next.feeCents - previous.feeCents,
  };
  if (Object.values(change).every((cents) => cents === 0)) return;

  const debtRepaidCents = await computeDebtRepayment(
    transaction,
    order.sellerId,
    change.sellerCents,
  );
  await insertRow(transaction.db, ledgerEntries, {
    orderId: order.id,
    createdAt: transaction.clock.now(),
    debtRepaidCents,
    ...change,
  });

  const payoutCents = change.sellerCents - debtRepaidCents;
  if (payoutCents > 0) await createTransfer(transaction, order, 'payout', payoutCents);
  if (change.refundedCents > 0)
    await createTransfer(transaction, order, 'refund', change.refundedCents);
}
