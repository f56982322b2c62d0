import { countDays, formatCount } from '@quadside/core/common';
import { findRentalRange, type OrderRecord, SERVICE_FEE_PERCENT } from '@quadside/core/orders';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Divider, ValueRow } from '../ui';

export function ItemPriceRow({ order }: { order: OrderRecord }) {
  const { formatMoney } = useCampusFormat();
  const range = findRentalRange(order);
  const label = range
    ? `${formatCount(countDays(range), 'day')} × ${formatMoney(order.unitPriceCents)}`
    : 'Price';
  return <ValueRow label={label} value={formatMoney(order.itemCents)} />;
}

/** The rows of what the buyer pays. Place it in a `Card`. */
export function PriceBreakdown({ order }: { order: OrderRecord }) {
  const { formatMoney } = useCampusFormat();
  const { depositCents, feeCents, totalCents } = order;
  return (
    <>
      <ItemPriceRow order={order} />
      {depositCents > 0 && <ValueRow label="Deposit" value={formatMoney(depositCents)} />}
      {feeCents > 0 && (
        <ValueRow label={`Service fee (${SERVICE_FEE_PERCENT}%)`} value={formatMoney(feeCents)} />
      )}
      <Divider />
      <ValueRow isTotal label="Total" value={totalCents > 0 ? formatMoney(totalCents) : 'Free'} />
    </>
  );
}
