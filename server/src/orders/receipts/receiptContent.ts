import {
  countDays,
  formatCalendarDate,
  formatCount,
  formatDateRange,
  formatMoney,
  formatTime,
  getCalendarDate,
} from '@quadside/core/common';
import {
  findRentalRange,
  type OrderFunds,
  type OrderRole,
  type Receipt,
  RECEIPT_KIND_LABELS,
  type ReceiptKind,
  type ReceiptRow,
  RESPONSE_WINDOW_HOURS,
  SERVICE_FEE_PERCENT,
} from '@quadside/core/orders';
import { formatCard } from '@quadside/core/payments';
import { formatOrderNumber, getUnitPriceCents } from '../orderRow';
import type { JoinedOrder } from '../reads/loadOrder';

export type ReceiptContent = Pick<Receipt, 'heading' | 'paragraphs' | 'tables'> & {
  subject: string;
};

interface IssuedReceipt {
  kind: ReceiptKind;
  funds: OrderFunds;
  createdAt: Date;
}

function describePayment({ kind, totalCents, depositCents }: JoinedOrder): string {
  if (totalCents === 0) return 'The order is confirmed. There was nothing to pay.';
  if (kind === 'sale') return 'The payment is held until pickup.';
  const summary = 'The payment is held until the rental is complete.';
  return depositCents === 0
    ? summary
    : `${summary} The deposit goes back ${RESPONSE_WINDOW_HOURS} hours after the return, unless damage is reported.`;
}

function describeReceipt(order: JoinedOrder, kind: ReceiptKind): string {
  if (kind === 'paid') return describePayment(order);
  if (kind === 'completed') return 'The order is complete.';
  const summary =
    kind === 'cancelled' ? 'The order was cancelled.' : 'A moderator ended the order.';
  return order.totalCents === 0
    ? summary
    : `${summary} The full payment goes back to the card, fee included.`;
}

function listDetailRows(order: JoinedOrder, createdAt: Date, role: OrderRole): ReceiptRow[] {
  const range = findRentalRange(order);
  const date = formatCalendarDate(getCalendarDate(createdAt, order.timeZone), 'd MMMM yyyy');
  const rows = [
    { label: 'Order number', value: formatOrderNumber(order) },
    { label: 'Date', value: `${date}, ${formatTime(createdAt, order.timeZone)}` },
    { label: range ? 'Renter' : 'Buyer', value: order.buyer.displayName },
    { label: range ? 'Owner' : 'Seller', value: order.seller.displayName },
    { label: 'Item', value: order.title },
  ];
  if (range) rows.push({ label: 'Rental dates', value: formatDateRange(range) });
  if (order.card && role === 'buyer') rows.push({ label: 'Card', value: formatCard(order.card) });
  return rows;
}

function listPriceRows(order: JoinedOrder): ReceiptRow[] {
  const range = findRentalRange(order);
  const formatCents = (cents: number) => formatMoney(cents, order.currency);
  const itemLabel = range
    ? `${formatCount(countDays(range), 'day')} × ${formatCents(getUnitPriceCents(order))}`
    : 'Price';
  return [
    { label: itemLabel, value: formatCents(order.itemCents) },
    ...(order.depositCents > 0
      ? [{ label: 'Deposit', value: formatCents(order.depositCents) }]
      : []),
    { label: `Service fee (${SERVICE_FEE_PERCENT}%)`, value: formatCents(order.feeCents) },
    { label: `Total (${order.currency})`, value: formatCents(order.totalCents), isTotal: true },
  ];
}

function listSettlementRows(
  order: JoinedOrder,
  { kind, funds }: IssuedReceipt,
  role: OrderRole,
): ReceiptRow[] {
  const { refundedCents, sellerCents, chargedCents } = funds;
  const depositRefundCents = Math.min(refundedCents, order.depositCents);
  const amounts =
    kind === 'completed'
      ? [
          { label: 'Deposit refunded', cents: depositRefundCents },
          { label: 'Deposit kept by the owner', cents: order.depositCents - depositRefundCents },
          { label: 'Refunded', cents: refundedCents - depositRefundCents },
          role === 'buyer'
            ? { label: 'Your final cost', cents: chargedCents - refundedCents, isTotal: true }
            : { label: 'You earned', cents: sellerCents, isTotal: true },
        ]
      : [{ label: 'Refunded', cents: refundedCents, isTotal: true }];
  return amounts
    .filter(({ cents }) => cents > 0)
    .map(({ cents, ...row }) => ({ ...row, value: formatMoney(cents, order.currency) }));
}

/** Builds the receipt that `role` reads. The email, the app and the printable page all show it. */
export function buildReceiptContent(
  order: JoinedOrder,
  receipt: IssuedReceipt,
  role: OrderRole,
): ReceiptContent {
  const heading = RECEIPT_KIND_LABELS[receipt.kind];
  const tables = [
    listDetailRows(order, receipt.createdAt, role),
    listPriceRows(order),
    listSettlementRows(order, receipt, role),
  ];
  return {
    subject: `${heading} ${formatOrderNumber(order)}: ${order.title}`,
    heading,
    paragraphs: [describeReceipt(order, receipt.kind)],
    tables: tables.filter((rows) => rows.length > 0),
  };
}
