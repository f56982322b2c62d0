import type { OrderRecord } from '@quadside/core/orders';
import { Button, type ButtonProps, Card, SectionTitle, Text } from '../ui';
import { EvidenceEntry } from './EvidenceEntry';

interface ConditionPhotosCardProps {
  order: OrderRecord;
  addButtons?: ButtonProps[];
}

/** Both parties' photos of a rental. Renders nothing when there are none and none can be added. */
export function ConditionPhotosCard({ order, addButtons = [] }: ConditionPhotosCardProps) {
  const reports = order.conditionReports;
  if (reports.length === 0 && addButtons.length === 0) return null;
  return (
    <Card>
      <SectionTitle icon="camera-outline" title="Condition photos" />
      {reports.length === 0 && (
        <Text variant="small" color="muted">
          Optional. A few photos at pickup and at return settle most questions about damage.
        </Text>
      )}
      {reports.map(({ stage, role, ...report }) => (
        <EvidenceEntry
          key={`${stage} ${role}`}
          author={order[role]}
          tag={`At ${stage}`}
          {...report}
        />
      ))}
      {addButtons.map((button) => (
        <Button key={button.label} variant="tinted" icon="add" isCompact {...button} />
      ))}
    </Card>
  );
}
