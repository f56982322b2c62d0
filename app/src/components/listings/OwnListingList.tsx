import type { OwnListing, OwnListingStatus } from '@quadside/core/listings';
import { StyleSheet, View } from 'react-native';
import { useOwnerActions } from '../../hooks/listings/useOwnerActions';
import { useOwnListings } from '../../hooks/listings/useOwnListings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import {
  ActionSheet,
  Card,
  IconButton,
  PagedList,
  StateMessage,
  type StateMessageProps,
} from '../ui';
import { ListingSummary } from './ListingSummary';

const EMPTY_STATES: Record<OwnListingStatus, StateMessageProps> = {
  active: {
    icon: 'pricetags-outline',
    title: 'Nothing listed right now',
    message: "Sell what you're done with, or rent out what you rarely use.",
  },
  reserved: {
    icon: 'lock-closed-outline',
    title: 'Nothing waiting for pickup',
    message: 'An item moves here once someone has paid for it.',
  },
  draft: {
    icon: 'document-outline',
    title: 'No drafts',
    message: 'Listings that you save for later or unpublish wait here.',
  },
  sold: {
    icon: 'checkmark-done-outline',
    title: 'Nothing sold yet',
    message: 'An item moves here once the buyer has picked it up.',
  },
  hidden: {
    icon: 'eye-off-outline',
    title: 'Nothing hidden',
    message: 'A listing moves here if a moderator takes it down.',
  },
};

export function OwnListingList({ status }: { status: OwnListingStatus }) {
  const navigation = useAppNavigation();
  const query = useOwnListings(status);
  const isOnline = useIsOnline();
  const listOwnerActions = useOwnerActions();
  const menu = useSheetSelection<OwnListing | null>(null);
  const postAction = {
    label: 'Post a listing',
    onPress: () => navigation.navigate('ListingForm', { type: 'sale' }),
  };

  return (
    <>
      <PagedList
        query={query}
        emptyState={<StateMessage {...EMPTY_STATES[status]} action={postAction} />}
        renderItem={(listing) => (
          <View>
            <Card
              onPress={() =>
                navigation.navigate(status === 'draft' ? 'ListingForm' : 'ListingDetail', {
                  listingId: listing.id,
                })
              }
              style={styles.card}
            >
              <ListingSummary listing={listing} />
            </Card>
            <View style={styles.menuButton}>
              <IconButton
                variant="plain"
                icon="ellipsis-horizontal"
                label={`Options for ${listing.title || 'this draft'}`}
                disabled={!isOnline}
                onPress={() => menu.open(listing)}
              />
            </View>
          </View>
        )}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        title={menu.selection?.title || 'Draft'}
        actions={menu.selection ? listOwnerActions(menu.selection) : []}
        onClose={menu.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: MIN_TOUCH_SIZE + spacing.xs },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
