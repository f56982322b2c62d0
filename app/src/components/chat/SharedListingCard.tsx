import type { ListingCard } from '@quadside/core/listings';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeListing, findUnavailablePill } from '../listings/listingAppearance';
import { PhotoRow } from '../photos';
import { Button } from '../ui';
import { MessageCard } from './MessageCard';
import { SUBJECT_STATUS_PILLS } from './subjectAppearance';

function getStatusPill(listing: ListingCard | null) {
  if (!listing) return SUBJECT_STATUS_PILLS.removed;
  return findUnavailablePill(listing) ?? SUBJECT_STATUS_PILLS.available;
}

/** A listing that answers a request. `listing` is null once it is no longer published. */
export function SharedListingCard({ listing }: { listing: ListingCard | null }) {
  const navigation = useAppNavigation();
  const format = useCampusFormat();
  return (
    <MessageCard
      icon="storefront-outline"
      tone="brand"
      title="Listing"
      status={getStatusPill(listing)}
    >
      {listing && (
        <>
          <PhotoRow
            photo={listing.coverPhoto}
            title={listing.title}
            subtitle={describeListing(listing, format)}
          />
          <Button
            isCompact
            variant="tinted"
            label="View listing"
            onPress={() =>
              navigation.navigate('ListingDetail', { listingId: listing.id, card: listing })
            }
          />
        </>
      )}
    </MessageCard>
  );
}
