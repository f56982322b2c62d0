import {
  type Dispute,
  DISPUTE_REASON_LABELS,
  type DisputeOutcome,
  type OrderRecord,
} from '@quadside/core/orders';
import type { ReactNode } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Banner, Card, Pill, SectionTitle, Text, ValueRow } from '../ui';
import { EvidenceEntry } from './EvidenceEntry';

const OUTCOME_LABELS: Record<DisputeOutcome, string> = {
  withdrawn: 'Withdrawn',
  dismissed: 'Dismissed',
  returned: 'Came back',
  accepted: 'Accepted',
  split: 'Settled',
  refunded: 'Refunded',
};

interface DisputeCardProps {
  order: OrderRecord;
  dispute: Dispute;
  /** Shown last, for example buttons. */
  children?: ReactNode;
}

/** One dispute or damage claim: its reason, both statements and its outcome. */
export function DisputeCard({ order, dispute, children }: DisputeCardProps) {
  const { formatMoney, formatPrice } = useCampusFormat();
  const { reason, outcome, claimCents, statements, decisionNote } = dispute;
  return (
    <Card>
      <SectionTitle
        icon="shield-half-outline"
        title={DISPUTE_REASON_LABELS[reason]}
        trailing={
          outcome ? (
            <Pill tone="muted" label={OUTCOME_LABELS[outcome]} />
          ) : (
            <Pill tone="warning" label="Open" />
          )
        }
      />
      {claimCents !== null && (
        <ValueRow
          label={`From the ${formatPrice(order.depositCents)} deposit`}
          value={formatMoney(claimCents)}
        />
      )}
      {statements.length === 0 && (
        <Text variant="small" color="muted">
          Neither side has written anything.
        </Text>
      )}
      {statements.map(({ role, ...statement }) => (
        <EvidenceEntry key={role} author={order[role]} {...statement} />
      ))}
      {decisionNote ? (
        <Banner icon="shield-checkmark-outline" title="From the moderator" message={decisionNote} />
      ) : null}
      {children}
    </Card>
  );
}
