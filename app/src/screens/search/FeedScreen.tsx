import type { ListingType } from '@quadside/core/listings';
import { ActivityButton } from '../../components/notifications/ActivityButton';
import { ListingGrid } from '../../components/search/ListingGrid';
import { Button, Row, StateMessage, TabScreen } from '../../components/ui';
import { useFeed } from '../../hooks/search/useFeed';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function MarketplaceScreen() {
  return <FeedScreen type="sale" title="Marketplace" />;
}

export function RentalsScreen() {
  return <FeedScreen type="rental" title="Rentals" />;
}

function FeedScreen({ type, title }: { type: ListingType; title: string }) {
  const navigation = useAppNavigation();
  const feed = useFeed({ type });
  const openForm = () => navigation.navigate('ListingForm', { type });
  return (
    <TabScreen
      title={title}
      overline={useAccount().campus.name}
      headerAction={
        <Row gap="sm">
          <ActivityButton />
          <Button variant="accent" icon="add" label="Post" isCompact onPress={openForm} />
        </Row>
      }
    >
      <ListingGrid
        query={feed}
        emptyState={
          <StateMessage
            icon="storefront-outline"
            title="Nothing here yet — be the first to list"
            message="It takes about a minute, and only students at your school see it."
            action={{ label: 'Post', icon: 'add', onPress: openForm }}
          />
        }
      />
    </TabScreen>
  );
}
