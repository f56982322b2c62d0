import type { NotificationKind } from '@quadside/core/notifications';
import type { OrderAction } from '@quadside/core/orders';
import type { Context } from '../../context';
import { notifyUser } from '../../notifications/delivery';
import { enqueueEmail } from '../../platform/mail';
import type { LoadedOrder } from '../reads/loadOrder';
import type { OrderEventRow, OrderRow } from '../tables';
import { listEventNotices } from './eventNotices';
import { getNoticeTerms, type Notice } from './notice';

/** Missing one of these can cost the recipient money, so it is emailed whatever their settings. */
const ALWAYS_EMAILED_ACTIONS: OrderAction[] = ['claim_return', 'report_damage', 'open_dispute'];

export function sendNotice(
  context: Context,
  order: OrderRow,
  { recipient, title, body }: Notice,
  options: { kind: NotificationKind; skipEmail?: boolean },
): Promise<void> {
  return notifyUser(context, {
    ...options,
    userId: recipient === 'buyer' ? order.buyerId : order.sellerId,
    title,
    body,
    target: { type: 'order', id: order.id },
  });
}

export async function notifyParties(
  transaction: Context,
  order: LoadedOrder,
  event: OrderEventRow,
): Promise<void> {
  const isModeration = event.actor === 'moderator';
  const isAlwaysEmailed = ALWAYS_EMAILED_ACTIONS.includes(event.action);
  const notices = listEventNotices(event, getNoticeTerms(order));

  for (const notice of notices.filter(({ recipient }) => recipient !== event.actor)) {
    await sendNotice(transaction, order, notice, {
      kind: isModeration ? 'account' : 'order',
      skipEmail: isAlwaysEmailed || (event.receipt !== null && !isModeration),
    });
    const { email } = order[notice.recipient];
    if (isAlwaysEmailed && email !== null) {
      const content = { subject: notice.title, heading: notice.title, paragraphs: [notice.body] };
      await enqueueEmail(transaction.db, email, content);
    }
  }
}
