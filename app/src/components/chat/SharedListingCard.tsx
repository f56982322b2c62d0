import { CONDITION_LABELS, type ListingCard } from '@quadside/core/listings';
import { type CampusFormat, useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Thumbnail } from '../photos';
import { Button, Column, Row, Text } from '../ui';
import { DealCard } from './DealCard';
import { formatSubjectPrice, SUBJECT_STATUS_PILLS } from './subjectAppearance';

export function describeListing(listing: ListingCard, format: CampusFormat): string {
  const price = formatSubjectPrice({ ...listing, priceCents: listing.unitPriceCents }, format);
  return `${price} · ${CONDITION_LABELS[listing.condition]}`;
}

function getStatusPill(listing: ListingCard | null) {
  if (listing?.status === 'reserved' || listing?.status === 'sold')
    return SUBJECT_STATUS_PILLS[listing.status];
  return SUBJECT_STATUS_PILLS[listing ? 'available' : 'removed'];
}

/** A listing that answers a request. `listing` is null once it is no longer published. */
export function SharedListingCard({ listing }: { listing: ListingCard | null }) {
  const navigation = useAppNavigation();
  const format = useCampusFormat();
  return (
    <DealCard
      icon="storefront-outline"
      tone="brand"
      title="Listing"
      status={getStatusPill(listing)}
    >
      {listing && (
        <>
          <Row gap="md">
            <Thumbnail photo={listing.coverPhoto} size={64} />
            <Column grow>
              <Text variant="label" numberOfLines={2}>
                {listing.title}
              </Text>
              <Text variant="small" color="muted">
                {describeListing(listing, format)}
              </Text>
            </Column>
          </Row>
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
    </DealCard>
  );
}
