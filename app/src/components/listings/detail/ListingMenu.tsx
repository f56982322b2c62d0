import type { ListingDetail } from '@quadside/core/listings';
import { useState } from 'react';
import { useOwnerActions } from '../../../hooks/listings/useOwnerActions';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SafetyButton } from '../../safety/SafetyButton';
import { FavouriteButton } from '../../search/FavouriteButton';
import { ActionSheet, IconButton } from '../../ui';

/** The buttons over the photo: the owner's actions, or favourite, Report and Block. */
export function ListingMenu({ listing }: { listing: ListingDetail }) {
  const navigation = useAppNavigation();
  const isOwner = useAccount().id === listing.owner.id;
  if (isOwner) return <OwnerMenu listing={listing} />;

  return (
    <>
      <FavouriteButton listingId={listing.id} />
      <SafetyButton
        icon="ellipsis-horizontal"
        label="More options"
        target={{ type: 'listing', id: listing.id }}
        member={listing.owner}
        onBlocked={navigation.goBack}
      />
    </>
  );
}

function OwnerMenu({ listing }: { listing: ListingDetail }) {
  const navigation = useAppNavigation();
  const listOwnerActions = useOwnerActions(navigation.goBack);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title="Your listing"
        actions={listOwnerActions(listing)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
