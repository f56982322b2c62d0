import type { OwnListing } from '@quadside/core/listings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, Card, Row, Screen, ScrollBody, StateMessage, Text } from '../../ui';
import { ListingSummary } from '../ListingSummary';

const NEXT_STEP_MESSAGES = {
  sale: "We'll tell you when someone messages you or buys it.",
  rental: "We'll tell you when someone messages you or books it.",
};

export function PublishedView({
  listing,
  onPostAnother,
}: {
  listing: OwnListing;
  onPostAnother(): void;
}) {
  const navigation = useAppNavigation();
  const viewListing = () => navigation.replace('ListingDetail', { listingId: listing.id });
  return (
    <Screen title="Published">
      <ScrollBody
        footer={
          <>
            <Text variant="small" color="muted" align="center">
              Your meet-up spot is kept for the next one.
            </Text>
            <Row gap="sm">
              <Button variant="secondary" label="Done" onPress={navigation.goBack} />
              <Button grow icon="add" label="Post another" onPress={onPostAnother} />
            </Row>
          </>
        }
      >
        <StateMessage
          icon="checkmark"
          tone="good"
          title="Your listing is live"
          message={NEXT_STEP_MESSAGES[listing.type]}
        />
        <Card>
          <ListingSummary listing={listing} />
          <Button isCompact variant="tinted" label="View listing" onPress={viewListing} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
