import type { OrderFunds } from '@quadside/core/orders';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type OrderRow, orders } from '../orders/tables';
import { getFirstRow } from '../platform/database';
import { ledgerEntries, transfers } from './tables';
import { createTransfer } from './transfers';

/** Returns what `sellerId` has earned less their payouts, pending ones included. */
async function getSellerBalanceCents({ db }: Context, sellerId: string): Promise<number> {
  const payoutCents = sql`(select coalesce(sum(${transfers.cents}), 0) from ${transfers}
    where ${transfers.recipientId} = ${sellerId} and ${transfers.kind} = 'payout')`;
  const earnedCents = sql`coalesce(sum(${ledgerEntries.sellerCents}), 0)`;
  const rows = await db
    .select({ balanceCents: sql`${earnedCents} - ${payoutCents}`.mapWith(Number) })
    .from(ledgerEntries)
    .innerJoin(orders, eq(orders.id, ledgerEntries.orderId))
    .where(eq(orders.sellerId, sellerId));
  return getFirstRow(rows).balanceCents;
}

export async function getSellerDebtCents(context: Context, sellerId: string): Promise<number> {
  return Math.max(0, -(await getSellerBalanceCents(context, sellerId)));
}

/** Pays out the seller's balance, so a new credit first settles any debt. */
async function payOutSellerBalance(transaction: Context, order: OrderRow): Promise<void> {
  // Without the lock, two concurrent credits would each deduct the same debt.
  await transaction.db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`seller_balance:${order.sellerId}`}, 0))`,
  );
  const balanceCents = await getSellerBalanceCents(transaction, order.sellerId);
  if (balanceCents > 0) await createTransfer(transaction, order, 'payout', balanceCents);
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

  await transaction.db
    .insert(ledgerEntries)
    .values({ ...change, orderId: order.id, createdAt: transaction.clock.now() });
  if (change.refundedCents > 0)
    await createTransfer(transaction, order, 'refund', change.refundedCents);
  if (change.sellerCents > 0) await payOutSellerBalance(transaction, order);
}
