import { DetailSkeleton } from '../../components/listings/detail/DetailSkeleton';
import { ListingFooter } from '../../components/listings/detail/ListingFooter';
import { ListingHeadline } from '../../components/listings/detail/ListingHeadline';
import { ListingMenu } from '../../components/listings/detail/ListingMenu';
import { ListingSections } from '../../components/listings/detail/ListingSections';
import { PhotoDetailScreen } from '../../components/photos';
import { QueryFallback, Screen, ScrollBody, SkeletonRows, StateMessage } from '../../components/ui';
import { useBooking } from '../../hooks/listings/useBooking';
import { useListing } from '../../hooks/listings/useListing';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/requestError';

export function ListingDetailScreen({ navigation, route }: ScreenProps<'ListingDetail'>) {
  const { listingId, card } = route.params;
  const query = useListing(listingId);
  const listing = query.data;
  const booking = useBooking(listingId, listing);
  const summary = listing ?? (card && { ...card, photos: [card.coverPhoto] });
  const isDraft = hasErrorCode(query.error, 'listing_is_draft');

  if (!summary || isDraft || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="Listing">
        <ScrollBody>
          {isDraft ? (
            <StateMessage
              icon="document-outline"
              title="This listing is a draft"
              message="Nobody else can see it until you publish it."
              action={{
                label: 'Edit draft',
                onPress: () => navigation.replace('ListingForm', { listingId }),
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<DetailSkeleton />} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <PhotoDetailScreen
      title={summary.title}
      photos={summary.photos}
      headerActions={listing && <ListingMenu listing={listing} />}
      footer={listing && <ListingFooter listing={listing} booking={booking} />}
      offlineDetail="Reconnect to order or message"
      onRefresh={() =>
        Promise.all([query.refetch(), summary.type === 'rental' && booking.availability.refetch()])
      }
    >
      <ListingHeadline listing={summary} />
      {listing ? (
        <ListingSections listing={listing} booking={booking} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows rowCount={3} />} />
      )}
    </PhotoDetailScreen>
  );
}
