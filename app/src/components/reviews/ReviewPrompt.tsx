import { useOrderReviews } from '../../hooks/reviews/useOrderReviews';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Banner, Button, Card, Column, Divider, SectionTitle, Text } from '../ui';
import { ReviewContent } from './ReviewContent';
import { ReviewForm } from './ReviewForm';

/** The review card of a completed order: first the form, then the reviews. */
export function ReviewPrompt({ orderId }: { orderId: string }) {
  return useAccount().suspended ? null : <OrderReviewsCard orderId={orderId} />;
}

function OrderReviewsCard({ orderId }: { orderId: string }) {
  const { formatDeadline } = useCampusFormat();
  const { data: reviews, isError, refetch } = useOrderReviews(orderId);

  if (!reviews && isError)
    return <Button variant="tinted" label="Reviews didn't load. Try again" onPress={refetch} />;
  if (!reviews?.closesAt) return null;

  const { partnerName, canReview, ownReview, partnerReview, hasPartnerReviewed } = reviews;
  const deadline = formatDeadline(reviews.closesAt);

  if (canReview) {
    return (
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            How was your trade with {partnerName}?
          </Text>
          <Text variant="small" color="muted" align="center">
            {hasPartnerReviewed
              ? "They've reviewed you. Write yours to read it now."
              : "Your review stays sealed until they've written theirs, or reviews close."}
          </Text>
        </Column>
        <ReviewForm orderId={orderId} />
        <Text variant="caption" color="muted" align="center">
          Reviews close {deadline}
        </Text>
      </Card>
    );
  }

  if (!ownReview && !partnerReview) return null;
  return (
    <Card>
      <SectionTitle icon="star-outline" title="Reviews" />
      {partnerReview && <ReviewContent review={partnerReview} />}
      {partnerReview && ownReview && <Divider />}
      {ownReview && <ReviewContent review={ownReview} />}
      {ownReview?.isSealed && (
        <Banner
          icon="lock-closed-outline"
          title={`Sealed until ${partnerName} reviews you`}
          message={`Otherwise it goes public when reviews close on ${deadline}.`}
        />
      )}
    </Card>
  );
}
