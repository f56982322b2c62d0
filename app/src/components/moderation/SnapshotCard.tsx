import type { ReportCase } from '@quadside/core/moderation';
import { Fragment } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { PhotoStrip } from '../photos';
import { Card, Column, Divider, Pill, SectionTitle, Text } from '../ui';
import { TARGET_APPEARANCE } from './targetAppearance';

const CONTENT_STATE_LABELS = { edited: 'Edited since', removed: 'Removed since' };

/** The reported content, as it was when each report was filed. */
export function SnapshotCard({ reportCase }: { reportCase: ReportCase }) {
  const { formatPrice } = useCampusFormat();
  const { targetType, snapshots, contentState } = reportCase;
  return (
    <Card>
      <SectionTitle
        icon={TARGET_APPEARANCE[targetType].icon}
        title="As reported"
        trailing={
          contentState !== 'unchanged' && (
            <Pill tone="muted" label={CONTENT_STATE_LABELS[contentState]} />
          )
        }
      />
      {snapshots.map(({ title, text, priceCents, photos }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <PhotoStrip photos={photos} size={92} />
          <Column gap="xs">
            {priceCents !== null && <Text variant="title">{formatPrice(priceCents)}</Text>}
            <Text variant="label">{title}</Text>
            {text ? <Text selectable>{text}</Text> : null}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
