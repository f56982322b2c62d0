import { RECEIPT_KIND_LABELS } from '@quadside/core/orders';
import { formatOrderNumber } from '@quadside/server/orders/orderRow';
import type { Database } from '@quadside/server/platform/database';
import { sql } from 'drizzle-orm';
import type { startMailbox } from '../support/mailbox';
import * as audit from '../support/orderAudit';
import type { TestPayments } from '../support/testPayments';

const MAX_PRINTED_FINDINGS = 5;

type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** Both parties to a charged order must have a receipt for its payment and for its final status. */
async function listMissingReceipts(db: Database, mailbox: Mailbox) {
  const { rows } = await db.execute(sql`
    select distinct serial_number as "serialNumber", to_status as kind, email
    from orders
    join order_events on order_id = orders.id and to_status in ('paid', orders.status)
    join users on users.id in (buyer_id, seller_id)
    where paid_at is not null and to_status in ('paid', 'completed', 'cancelled', 'refunded')`);
  return rows.filter((row) => {
    const prefix = `${RECEIPT_KIND_LABELS[row.kind]} ${formatOrderNumber(row)}:`;
    return !mailbox.listEmailsTo(row.email).some(({ subject }) => subject.startsWith(prefix));
  });
}

export async function printTransitionCounts(db: Database) {
  const { rows } = await db.execute(
    sql`select action, count(*) from order_events group by action order by count(*) desc`,
  );
  console.log(`Transitions: ${rows.map(({ action, count }) => `${action} ${count}`).join(', ')}`);
}

/** Audits every order and prints examples of each kind of fault that it finds. */
export async function auditOrders(db: Database, payments: TestPayments, mailbox: Mailbox) {
  const differences = await audit.listProcessorDifferences(db, payments);
  const findingsByName = {
    'double sales': await audit.listDoubleSales(db),
    'stuck orders': await audit.listUnfinishedOrders(db),
    'missing receipts': await listMissingReceipts(db, mailbox),
    'unbalanced ledgers': await audit.listUnbalancedOrders(db),
    'illegal transitions': await audit.listIllegalTransitions(db),
  };
  const failures = Object.entries({ differences, ...findingsByName }).filter(
    ([, findings]) => findings.length > 0,
  );
  for (const [name, findings] of failures)
    console.log(`First ${name}:`, findings.slice(0, MAX_PRINTED_FINDINGS));

  const differenceCents = differences.reduce((sum, order) => sum + order.differenceCents, 0);
  const counts = Object.entries(findingsByName).map(([name, { length }]) => `${length} ${name}`);
  return {
    hasPassed: failures.length === 0,
    summary: [`${differenceCents} cents of difference`, ...counts].join(', '),
  };
}
