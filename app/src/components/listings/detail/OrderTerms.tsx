import { isFreeListing, type ListingDetail } from '@quadside/core/listings';
import { RESPONSE_WINDOW_HOURS } from '@quadside/core/orders';
import { ListRow, RowGroup } from '../../ui';

/** Says what happens to the money, before the viewer starts a checkout. */
export function OrderTerms({ listing }: { listing: ListingDetail }) {
  if (isFreeListing(listing)) return null;
  return (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        title="Look it over before you commit"
        subtitle="Until you confirm pickup, you can cancel for a full refund."
      />
      {Boolean(listing.depositCents) && (
        <ListRow
          icon="refresh-outline"
          title="No chasing your deposit"
          subtitle={`With no damage reported, it's refunded ${RESPONSE_WINDOW_HOURS} hours after the return.`}
        />
      )}
    </RowGroup>
  );
}
