import { formatCount } from '@quadside/core/common';
import type { FailingTransfer } from '@quadside/core/payments';
import { useFailingTransfers } from '../../hooks/moderation/useDisputes';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Banner, Pill, QueryView, ScrollBody, StateMessage } from '../ui';
import { QueueCard } from './QueueCard';

export function FailingTransferList() {
  const transfersQuery = useFailingTransfers();
  return (
    <ScrollBody onRefresh={transfersQuery.refetch}>
      <QueryView query={transfersQuery}>
        {(transfers) =>
          transfers.length === 0 ? (
            <StateMessage
              icon="swap-horizontal-outline"
              tone="good"
              title="No stuck payments"
              message="Refunds and payouts that keep failing show up here."
            />
          ) : (
            <>
              <Banner
                icon="sync-outline"
                title="These are retried automatically"
                message="If one stays here, ask the payment processor about its order number."
              />
              {transfers.map((transfer) => (
                <TransferCard key={transfer.id} transfer={transfer} />
              ))}
            </>
          )
        }
      </QueryView>
    </ScrollBody>
  );
}

function TransferCard({ transfer }: { transfer: FailingTransfer }) {
  const { formatMoney, formatTime } = useCampusFormat();
  const { kind, cents, recipientName, orderNumber, orderTitle, failureCount } = transfer;
  return (
    <QueueCard
      fallbackIcon={kind === 'refund' ? 'arrow-undo-outline' : 'wallet-outline'}
      title={`${formatMoney(cents)} ${kind} to ${recipientName}`}
      subtitle={`${orderNumber} · ${orderTitle}`}
      pills={
        <>
          <Pill tone="danger" label={`Failed ${formatCount(failureCount, 'time')}`} />
          <Pill tone="muted" label={`Next try ${formatTime(transfer.nextAttemptAt)}`} />
        </>
      }
      timestamp={transfer.createdAt}
    />
  );
}
