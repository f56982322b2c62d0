import { formatCount } from '@quadside/core/common';
import type { ReportCase } from '@quadside/core/moderation';
import { Fragment } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Banner, Card, Column, Divider, Row, SectionTitle, Text } from '../ui';
import { ReasonPill } from './ReasonPill';

const SOURCE_LABELS = { member: 'A member', self: 'You', automatic: 'Automatic check' };

export function CaseReportsCard({ reports }: Pick<ReportCase, 'reports'>) {
  const { formatTimestamp } = useCampusFormat();
  return (
    <Card>
      <SectionTitle icon="flag-outline" title={formatCount(reports.length, 'report')} />
      {reports.map(({ id, reason, note, receivedMessages, source, createdAt }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <Column gap="sm">
            <Row wrap gap="sm" justify="space-between">
              <ReasonPill reason={reason} />
              <Text variant="caption" color="muted">
                {SOURCE_LABELS[source]} · {formatTimestamp(createdAt)}
              </Text>
            </Row>
            {note ? <Text>{note}</Text> : null}
            {receivedMessages.length > 0 && (
              <Banner
                icon="chatbubbles-outline"
                title="Their last messages to the reporter"
                message={receivedMessages.map((message) => `“${message}”`).join('\n')}
              />
            )}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
