import type { MemberHistory } from '@quadside/core/moderation';
import { Fragment } from 'react';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { MemberRow } from '../members';
import { Card, Divider, Pill, SectionTitle, ValueRow } from '../ui';
import { ActionSummary } from './ActionSummary';

export function MemberHistoryCard({ history }: { history: MemberHistory }) {
  const { formatMonth } = useCampusFormat();
  return (
    <Card>
      <SectionTitle
        icon="time-outline"
        title="Member history"
        trailing={history.isSuspended && <Pill tone="danger" label="Suspended" />}
      />
      <MemberRow member={history.member} />
      <ValueRow label="Joined" value={formatMonth(history.joinedAt)} />
      <ValueRow
        label="Upheld reports"
        value={String(history.upheldReportCount)}
        valueColor={history.upheldReportCount > 0 ? 'danger' : undefined}
      />
      <ValueRow label="Dismissed cases" value={String(history.dismissedCaseCount)} />
      <ValueRow label="Open cases" value={String(history.openCaseCount)} />
      {history.recentActions.map((action) => (
        <Fragment key={action.id}>
          <Divider />
          <ActionSummary action={action} />
        </Fragment>
      ))}
    </Card>
  );
}
