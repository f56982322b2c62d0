import type { ListingDetail } from '@quadside/core/listings';
import { useState } from 'react';
import { useOwnerActions } from '../../../hooks/listings/useOwnerActions';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SafetyMenu } from '../../safety/SafetyMenu';
import { FavouriteButton } from '../../search/FavouriteButton';
import { ActionSheet, IconButton } from '../../ui';

/** The buttons over the photo: the owner's actions, or favourite, Report and Block. */
export function ListingMenu({ listing }: { listing: ListingDetail }) {
  const navigation = useAppNavigation();
  const isOwner = useAccount().id === listing.owner.id;
  const listOwnerActions = useOwnerActions(navigation.goBack);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      {!isOwner && <FavouriteButton listingId={listing.id} />}
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsOpen(true)} />
      {isOwner ? (
        <ActionSheet
          isOpen={isOpen}
          title="Your listing"
          actions={listOwnerActions(listing)}
          onClose={closeMenu}
        />
      ) : (
        <SafetyMenu
          isOpen={isOpen}
          target={{ type: 'listing', id: listing.id }}
          member={listing.owner}
          onBlocked={navigation.goBack}
          onClose={closeMenu}
        />
      )}
    </>
  );
}
