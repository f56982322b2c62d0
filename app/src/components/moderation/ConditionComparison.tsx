import { CONDITION_STAGES, type ConditionStage, type OrderRecord } from '@quadside/core/orders';
import { useState } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { PhotoStrip } from '../photos';
import { Card, Column, Pill, Row, SectionTitle, Text } from '../ui';

/** A rental's pickup photos beside its return photos. */
export function ConditionComparison({ order }: { order: OrderRecord }) {
  return (
    <Card>
      <SectionTitle icon="camera-outline" title="Condition photos" />
      <Row gap="md" align="flex-start">
        {CONDITION_STAGES.map((stage) => (
          <StageColumn key={stage} order={order} stage={stage} />
        ))}
      </Row>
    </Card>
  );
}

function StageColumn({ order, stage }: { order: OrderRecord; stage: ConditionStage }) {
  const { formatTimestamp } = useCampusFormat();
  const [width, setWidth] = useState<number>();
  const reports = order.conditionReports.filter((report) => report.stage === stage);
  return (
    <Column grow gap="sm" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Row>
        <Pill label={`At ${stage}`} />
      </Row>
      {reports.length === 0 && (
        <Text variant="small" color="muted">
          No photos taken
        </Text>
      )}
      {reports.map(({ role, photos, createdAt }) => (
        <Column key={role} gap="xs">
          <PhotoStrip photos={photos} size={width} />
          <Text variant="smallLabel">{order[role].displayName}</Text>
          <Text variant="caption" color="muted">
            {formatTimestamp(createdAt)}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
