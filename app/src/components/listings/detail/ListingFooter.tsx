import { isFreeListing, type ListingDetail } from '@quadside/core/listings';
import type { BookingState } from '../../../hooks/listings/useBooking';
import { useStartCheckout } from '../../../hooks/orders/useStartCheckout';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MessageButton } from '../../chat/MessageButton';
import { Button, Row } from '../../ui';
import { findUnavailableBanner } from './listingNotice';
import { RentalActions } from './RentalActions';
import { ViewerOrderButton } from './ViewerOrderButton';

export function ListingFooter({
  listing,
  booking,
}: {
  listing: ListingDetail;
  booking: BookingState;
}) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const canOrder = isOnline && !findUnavailableBanner(listing, account);

  if (listing.owner.id === account.id) return <OwnerActions listing={listing} />;
  if (listing.type === 'rental')
    return <RentalActions listing={listing} booking={booking} canOrder={canOrder} />;
  return <SaleActions listing={listing} canOrder={canOrder} />;
}

function SaleActions({ listing, canOrder }: { listing: ListingDetail; canOrder: boolean }) {
  const checkout = useStartCheckout();
  return (
    <Row gap="sm">
      <MessageButton variant="secondary" target={{ listingId: listing.id }} />
      {listing.viewerOrder ? (
        <ViewerOrderButton grow order={listing.viewerOrder} />
      ) : (
        <Button
          grow
          label={isFreeListing(listing) ? 'Claim for free' : 'Buy'}
          disabled={!canOrder}
          isLoading={checkout.isPending}
          onPress={() => checkout.mutate({ listingId: listing.id })}
        />
      )}
    </Row>
  );
}

function OwnerActions({ listing: { id, type, status, viewerOrder } }: { listing: ListingDetail }) {
  const navigation = useAppNavigation();
  if (viewerOrder) return <ViewerOrderButton order={viewerOrder} />;
  return status === 'active' ? (
    <Button
      icon="create-outline"
      label="Edit listing"
      onPress={() => navigation.navigate('ListingForm', { listingId: id })}
    />
  ) : (
    <Button
      icon="add"
      label="Post something else"
      onPress={() => navigation.navigate('ListingForm', { type })}
    />
  );
}
