import type { ListingCard } from '@quadside/core/listings';
import { View } from 'react-native';
import { useMemberListings } from '../../hooks/search/useMemberListings';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeListing } from '../listings/listingAppearance';
import { Thumbnail } from '../photos';
import { Button, ListRow, QueryView, Sheet, StateMessage } from '../ui';

interface AttachListingSheetProps {
  onSelect(listing: ListingCard): void;
  onClose(): void;
}

/** Lists the member's own active listings. The sheet is open while it is mounted. */
export function AttachListingSheet({ onSelect, onClose }: AttachListingSheetProps) {
  const navigation = useAppNavigation();
  const format = useCampusFormat();
  const query = useMemberListings(useAccount().id);

  function selectListing(listing: ListingCard) {
    onClose();
    onSelect(listing);
  }

  function openListingForm() {
    onClose();
    navigation.navigate('ListingForm', { type: 'sale' });
  }

  return (
    <Sheet isOpen title="Attach a listing" onClose={onClose}>
      <QueryView query={query}>
        {(listings) => (
          <View>
            {listings.map((listing) => (
              <ListRow
                key={listing.id}
                leading={<Thumbnail photo={listing.coverPhoto} size={48} />}
                title={listing.title}
                subtitle={describeListing(listing, format)}
                accessibilityLabel={`Attach ${listing.title}`}
                onPress={() => selectListing(listing)}
              />
            ))}
            {listings.length === 0 && (
              <StateMessage
                icon="storefront-outline"
                title="You have no active listings"
                message="Post the item first, then attach it here so that it can be bought."
                action={{ label: 'Post a listing', onPress: openListingForm }}
              />
            )}
          </View>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label="Show more"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
