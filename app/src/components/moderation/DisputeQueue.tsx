import { DISPUTE_REASON_LABELS } from '@quadside/core/orders';
import { useDisputes } from '../../hooks/moderation/useDisputes';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PagedList, Pill, StateMessage } from '../ui';
import { QueueCard } from './QueueCard';

export function DisputeQueue() {
  const navigation = useAppNavigation();
  const { formatMoney } = useCampusFormat();
  return (
    <PagedList
      query={useDisputes()}
      renderItem={(dispute) => (
        <QueueCard
          photo={dispute.photos[0]}
          fallbackIcon="receipt-outline"
          title={dispute.title}
          subtitle={`${dispute.buyerName} and ${dispute.sellerName}`}
          pills={
            <>
              <Pill tone="warning" label={DISPUTE_REASON_LABELS[dispute.reason]} />
              <Pill tone="muted" label={formatMoney(dispute.totalCents)} />
            </>
          }
          timestamp={dispute.openedAt}
          onPress={() => navigation.navigate('DisputeCase', { disputeId: dispute.id })}
        />
      )}
      emptyState={
        <StateMessage
          icon="checkmark-done-outline"
          tone="good"
          title="No open disputes"
          message="Disputes, damage claims and overdue rentals show up here, oldest first."
        />
      }
    />
  );
}
