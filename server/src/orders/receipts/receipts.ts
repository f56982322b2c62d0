import { ORDER_ROLES, type Receipt } from '@quadside/core/orders';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { createNotFoundError } from '../../platform/errors';
import { enqueueEmails } from '../../platform/mail';
import { formatOrderNumber, getOrderRole } from '../orderRow';
import { type LoadedOrder, loadOrder } from '../reads/loadOrder';
import type { OrderEventRow } from '../tables';
import { renderPrintableReceipt } from './printableReceipt';
import { buildReceiptContent } from './receiptContent';

/** Queues the receipt of `event`, if it has one, for both parties. Settings cannot turn it off. */
export async function emailReceipts(
  { db }: Context,
  order: LoadedOrder,
  { receipt, createdAt }: OrderEventRow,
): Promise<void> {
  if (!receipt) return;
  const emails = ORDER_ROLES.flatMap((role) => {
    const to = order[role].email;
    return to ? { to, content: buildReceiptContent(order, { createdAt, ...receipt }, role) } : [];
  });
  await enqueueEmails(db, emails);
}

export async function getReceipt(
  context: Context,
  user: SessionUser,
  orderId: string,
  receiptId: string,
): Promise<Receipt> {
  const order = await loadOrder(context, orderId);
  const role = getOrderRole(order, user.id);
  const event = order.events.find(({ id }) => id === receiptId);
  if (!event?.receipt) throw createNotFoundError('receipt');

  const { receipt, createdAt } = event;
  const content = buildReceiptContent(order, { ...receipt, createdAt }, role);
  return {
    ...content,
    id: event.id,
    kind: receipt.kind,
    orderNumber: formatOrderNumber(order),
    createdAt: createdAt.toISOString(),
    html: renderPrintableReceipt(content, context.settings.contactEmail),
  };
}
