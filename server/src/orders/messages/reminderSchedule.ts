import { DAY_MS, getEndOfDate, getZonedInstant } from '@quadside/core/common';
import { findRentalRange, getPickupOpenDate } from '@quadside/core/orders';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { JoinedOrder } from '../reads/loadOrder';

const REMINDER_HOUR = 9;

export type ReminderName = 'pickup_opens' | 'pickup_closes' | 'return_due' | 'overdue';

interface Reminder {
  name: ReminderName;
  dueAt: Date;
}

/** Returns the reminders of the order's current status, earliest first. */
function listReminders(order: JoinedOrder): Reminder[] {
  const { status, deadlineAt, timeZone } = order;
  const range = findRentalRange(order);
  const reminders: Reminder[] = [];
  if (status === 'paid' && range) {
    const dueAt = getZonedInstant(getPickupOpenDate(range), timeZone, REMINDER_HOUR);
    reminders.push({ name: 'pickup_opens', dueAt });
  }
  if (status === 'paid' && deadlineAt)
    reminders.push({ name: 'pickup_closes', dueAt: addMilliseconds(deadlineAt, -DAY_MS) });
  if (status === 'picked_up' && range && !order.returnClaimedAt) {
    reminders.push(
      { name: 'return_due', dueAt: getZonedInstant(range.endDate, timeZone, REMINDER_HOUR) },
      { name: 'overdue', dueAt: getEndOfDate(range.endDate, timeZone) },
    );
  }
  return reminders;
}

export function findNextReminderTime(order: JoinedOrder, now: Date): Date | null {
  return listReminders(order).find(({ dueAt }) => dueAt > now)?.dueAt ?? null;
}

/** After downtime, several reminders can be due. Only the latest is still relevant. */
export function findDueReminder(order: JoinedOrder, now: Date): ReminderName | undefined {
  return listReminders(order).findLast(({ dueAt }) => dueAt <= now)?.name;
}
