import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { isPastDeadline } from '../lifecycle/orderState';
import { sweepOrders } from '../lifecycle/sweepOrders';
import { updateOrder } from '../lifecycle/transition';
import { emitOrderUpdate } from '../orderRow';
import type { LoadedOrder } from '../reads/loadOrder';
import { orders } from '../tables';
import { buildNotice, getNoticeTerms, type Notice, type NoticeTerms } from './notice';
import { sendNotice } from './notifyParties';
import { findDueReminder, findNextReminderTime, type ReminderName } from './reminderSchedule';

const REMINDER_NOTICES: Record<ReminderName, (terms: NoticeTerms) => Notice[]> = {
  pickup_opens: ({ item, buyer, seller, dates }) => [
    buildNotice(
      'buyer',
      `Time to pick up ${item}`,
      `Your rental is ${dates}. Meet ${seller} and enter their code.`,
    ),
    buildNotice(
      'seller',
      `Time to hand over ${item}`,
      `The rental is ${dates}. Meet ${buyer} and show your code.`,
    ),
  ],
  pickup_closes: ({ item, deadline }) => {
    const body = `If it isn't picked up by ${deadline}, the order is cancelled and any payment refunded.`;
    return [
      buildNotice('buyer', `Last day to pick up ${item}`, body),
      buildNotice('seller', `Last day to hand over ${item}`, body),
    ];
  },
  return_due: ({ item, seller }) => [
    buildNotice(
      'buyer',
      `Due back today: ${item}`,
      `Return it to ${seller} by the end of the day.`,
    ),
  ],
  overdue: ({ item, deadline }) => {
    const warning = `Otherwise it goes to a moderator on ${deadline}.`;
    return [
      buildNotice('buyer', `Overdue: ${item}`, 'Return it now and tap "I returned it".', warning),
      buildNotice('seller', `Overdue: ${item}`, "If it's back, mark it returned.", warning),
    ];
  },
};

async function warnNextRenter(transaction: Context, overdueOrder: LoadedOrder): Promise<void> {
  const [nextOrder] = await transaction.db
    .select()
    .from(orders)
    .where(and(eq(orders.listingId, overdueOrder.listingId), eq(orders.status, 'paid')))
    .orderBy(orders.startDate)
    .limit(1);
  if (!nextOrder) return;
  const notice = buildNotice(
    'buyer',
    `May be late: ${nextOrder.title}`,
    "The renter before you hasn't returned it yet. You can wait, or cancel for a full refund.",
  );
  await sendNotice(transaction, nextOrder, notice, { kind: 'order' });
  emitOrderUpdate(transaction, nextOrder);
}

async function sendReminder(transaction: Context, order: LoadedOrder): Promise<void> {
  const now = transaction.clock.now();
  if (!order.reminderAt || order.reminderAt > now) return;
  await updateOrder(transaction, order, { reminderAt: findNextReminderTime(order, now) });

  const name = findDueReminder(order, now);
  if (name === 'overdue') await warnNextRenter(transaction, order);
  if (!name || isPastDeadline(order, now)) return;
  for (const notice of REMINDER_NOTICES[name](getNoticeTerms(order)))
    await sendNotice(transaction, order, notice, { kind: 'reminder' });
}

export function sendDueReminders(context: Context): Promise<void> {
  return sweepOrders(context, lte(orders.reminderAt, context.clock.now()), sendReminder);
}
