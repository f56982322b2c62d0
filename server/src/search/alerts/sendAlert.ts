import type { ListingCard } from '@quadside/core/listings';
import type { Context } from '../../context';
import { type NewNotification, notifyUser } from '../../notifications/delivery';
import { attemptTransaction } from '../../sweeps';
import type { ListingEventRow } from '../tables';
import { scheduleAlertEmail } from './alertEmails';

/**
 * Notifies a member and schedules the batched email about `cards`. It runs in a savepoint, so an
 * alert that fails is logged and dropped, and the rest of its batch is committed.
 */
export async function sendAlert(
  context: Context,
  notification: Required<Omit<NewNotification, 'kind' | 'skipEmail'>>,
  eventKind: ListingEventRow['kind'],
  cards: ListingCard[],
): Promise<void> {
  await attemptTransaction(context, notification.userId, async (transaction) => {
    await notifyUser(transaction, { ...notification, kind: 'alert', skipEmail: true });
    await scheduleAlertEmail(transaction, notification.userId, eventKind, cards);
  });
}
