import type { Order } from '@quadside/core/orders';
import { formatCard, type TransferKind } from '@quadside/core/payments';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { PendingTransferBanner } from '../payments/PendingTransferBanner';
import { Banner, Card, Divider, SectionTitle, Text, ValueRow } from '../ui';
import { ItemPriceRow, PriceBreakdown } from './PriceBreakdown';
import { getPayoutCents } from './wording/orderFields';

const COMPLETED_TRANSFER_VERBS: Record<TransferKind, string> = {
  refund: 'refunded',
  payout: 'paid out',
};

/** What the reader paid or receives, with their refunds or payouts. */
export function OrderMoneyCard({ order }: { order: Order }) {
  const { formatMoney } = useCampusFormat();
  if (order.funds.chargedCents === 0) return null;
  return (
    <Card>
      {order.role === 'buyer' ? <BuyerRows order={order} /> : <SellerRows order={order} />}
      {order.transfers.map(({ kind, cents, isPending }, index) =>
        isPending ? (
          <PendingTransferBanner key={index} kind={kind} cents={cents} />
        ) : (
          <Banner
            key={index}
            tone="good"
            icon="checkmark-circle-outline"
            title={`${formatMoney(cents)} ${COMPLETED_TRANSFER_VERBS[kind]}`}
          />
        ),
      )}
    </Card>
  );
}

function BuyerRows({ order }: { order: Order }) {
  return (
    <>
      <SectionTitle icon="card-outline" title="Your payment" />
      <PriceBreakdown order={order} />
      {order.card && (
        <Text variant="small" color="muted">
          Paid with {formatCard(order.card)}
        </Text>
      )}
    </>
  );
}

function SellerRows({ order }: { order: Order }) {
  const { formatMoney } = useCampusFormat();
  const { funds, itemCents, depositCents } = order;
  const isHeld = funds.heldCents > 0;
  const earnedCents = isHeld ? itemCents : funds.sellerCents;
  const adjustmentCents = earnedCents - itemCents;
  const unsentCents = funds.sellerCents - getPayoutCents(order);

  return (
    <>
      <SectionTitle icon="wallet-outline" title="Your earnings" />
      <ItemPriceRow order={order} />
      {adjustmentCents !== 0 && (
        <ValueRow
          label={adjustmentCents > 0 ? 'From the deposit' : 'Refunded'}
          value={formatMoney(adjustmentCents)}
        />
      )}
      <Divider />
      <ValueRow
        isTotal
        label={isHeld ? 'You receive' : 'You earned'}
        value={formatMoney(earnedCents)}
      />
      {isHeld && depositCents > 0 && (
        <Banner
          icon="lock-closed-outline"
          title={`A ${formatMoney(depositCents)} deposit is held too`}
        />
      )}
      {unsentCents > 0 && (
        <Banner
          title={`${formatMoney(unsentCents)} settled what you owed from an earlier refund`}
        />
      )}
      {unsentCents < 0 && (
        <Banner
          tone="warning"
          title={`${formatMoney(-unsentCents)} was refunded after payout`}
          message="It comes out of your later payouts."
        />
      )}
    </>
  );
}
