import type { Database } from '@quadside/server/platform/database';
import { sql } from 'drizzle-orm';
import type { TestPayments } from './testPayments';

/** The legal status changes. They are listed apart from the order table, to check that table too. */
const LEGAL_NEXT_STATUSES = {
  pending_payment: ['paid', 'cancelled'],
  paid: ['picked_up', 'cancelled', 'disputed'],
  picked_up: ['completed', 'returned', 'disputed'],
  returned: ['completed', 'disputed'],
  completed: ['disputed'],
  disputed: ['paid', 'picked_up', 'returned', 'completed', 'refunded'],
};

/** Lists the status changes that are illegal, or that do not continue from the previous one. */
export async function listIllegalTransitions(db: Database) {
  const { rows } = await db.execute(sql`
    select order_id, from_status, to_status,
      lag(to_status, 1, 'pending_payment') over (partition by order_id order by sequence) as expected
    from order_events where from_status <> to_status`);
  return rows.filter(
    (row) =>
      row.from_status !== row.expected ||
      !LEGAL_NEXT_STATUSES[row.from_status]?.includes(row.to_status),
  );
}

async function listLedgerTotals(db: Database) {
  const { rows } = await db.execute(sql`
    select orders.id as "orderId",
      case when paid_at is null then 0 else total_cents end as "dueCents",
      status in ('completed', 'cancelled', 'refunded') or completed_at is not null as "isSettled",
      coalesce(sum(charged_cents), 0)::int as "chargedCents",
      coalesce(sum(held_cents), 0)::int as "heldCents",
      coalesce(sum(refunded_cents), 0)::int as "refundedCents",
      coalesce(sum(seller_cents), 0)::int as "sellerCents",
      coalesce(sum(ledger_entries.fee_cents), 0)::int as "feeCents",
      coalesce(sum(greatest(seller_cents, 0) - debt_repaid_cents), 0)::int as "paidOutCents"
    from orders left join ledger_entries on order_id = orders.id
    group by orders.id`);
  return rows;
}

/** Lists the orders whose ledger does not account for exactly their total. It holds at any time. */
export async function listUnbalancedOrders(db: Database) {
  return (await listLedgerTotals(db)).filter((totals) => {
    const parts = [totals.heldCents, totals.refundedCents, totals.sellerCents, totals.feeCents];
    return (
      totals.chargedCents !== totals.dueCents ||
      totals.heldCents !== (totals.isSettled ? 0 : totals.dueCents) ||
      parts.some((cents) => cents < 0) ||
      parts.reduce((sum, cents) => sum + cents) !== totals.dueCents
    );
  });
}

/** Lists the orders whose ledger differs from the processor's own records. */
export async function listProcessorDifferences(db: Database, payments: TestPayments) {
  return (await listLedgerTotals(db)).flatMap((totals) => {
    const record = payments.getOrderRecord(totals.orderId);
    const differenceCents = ['chargedCents', 'refundedCents', 'paidOutCents']
      .map((field) => Math.abs(totals[field] - record[field]))
      .reduce((sum, cents) => sum + cents);
    return differenceCents > 0 ? { orderId: totals.orderId, differenceCents } : [];
  });
}

/** Lists the pairs of orders that were paid for the same item or day at the same time. */
export async function listDoubleSales(db: Database) {
  const { rows } = await db.execute(sql`
    with claims as (
      select orders.id, listing_id, daterange(start_date, end_date, '[]') as dates,
        int8range(
          min(sequence) filter (where to_status = 'paid'),
          min(sequence) filter (where to_status in ('cancelled', 'refunded', 'returned')
            or (kind = 'rental' and to_status = 'completed'))
        ) as sequences
      from orders join order_events on order_id = orders.id
      group by orders.id having bool_or(to_status = 'paid')
    )
    select first.id as "orderId", second.id as "otherOrderId"
    from claims as first join claims as second using (listing_id)
    where first.id < second.id and first.dates && second.dates and first.sequences && second.sequences`);
  return rows;
}

/** Lists the orders that are open, or that have an unresolved charge, refund or payout. */
export async function listUnfinishedOrders(db: Database) {
  const { rows } = await db.execute(sql`
    select id as "orderId", status from orders
    where status not in ('completed', 'cancelled', 'refunded')
      or payment_check_at is not null
      or id in (select order_id from transfers where completed_at is null)`);
  return rows;
}
