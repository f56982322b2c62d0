import { type Order, PICKUP_WINDOW_DAYS, RESPONSE_WINDOW_HOURS } from '@quadside/core/orders';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { ListRow, RowGroup } from '../ui';

/** Says what happens to the buyer's money after paying. */
export function CheckoutTerms({ order }: { order: Order }) {
  const { formatPrice } = useCampusFormat();
  const { kind, totalCents, depositCents, seller } = order;

  if (totalCents === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="gift-outline"
          title="Nothing to pay"
          subtitle={`Meet ${seller.displayName} and enter their code when you have the item.`}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        title="Cancel free until pickup"
        subtitle="You get everything back, fee included."
      />
      {kind === 'sale' && (
        <ListRow
          icon="hand-left-outline"
          title="Your money is held until pickup"
          subtitle={`${seller.displayName} is paid when you enter their code. No pickup in ${PICKUP_WINDOW_DAYS} days means a full refund.`}
        />
      )}
      {depositCents > 0 && (
        <ListRow
          icon="refresh"
          title={`Your ${formatPrice(depositCents)} comes back by itself`}
          subtitle={`${RESPONSE_WINDOW_HOURS} hours after return, unless damage is reported.`}
        />
      )}
    </RowGroup>
  );
}
