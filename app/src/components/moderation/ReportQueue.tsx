import { formatCount } from '@quadside/core/common';
import type { ReportCaseSummary } from '@quadside/core/moderation';
import { useReportCases } from '../../hooks/moderation/useReportCases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PagedList, Pill, StateMessage } from '../ui';
import { QueueCard } from './QueueCard';
import { ReasonPill } from './ReasonPill';
import { TARGET_APPEARANCE } from './targetAppearance';

export function ReportQueue() {
  return (
    <PagedList
      query={useReportCases()}
      renderItem={(reportCase) => <ReportCaseCard reportCase={reportCase} />}
      emptyState={
        <StateMessage
          icon="shield-checkmark-outline"
          tone="good"
          title="No open reports"
          message="New reports show up here, with safety concerns first."
        />
      }
    />
  );
}

function ReportCaseCard({ reportCase }: { reportCase: ReportCaseSummary }) {
  const navigation = useAppNavigation();
  const { id, targetType, snapshot, subjectName, reasons, reportCount } = reportCase;
  const { label, icon } = TARGET_APPEARANCE[targetType];
  return (
    <QueueCard
      photo={snapshot.photos[0]}
      fallbackIcon={icon}
      title={targetType === 'message' ? `“${snapshot.text}”` : snapshot.title}
      subtitle={targetType === 'user' ? label : `${label} · ${subjectName}`}
      pills={
        <>
          {reasons.map((reason) => (
            <ReasonPill key={reason} reason={reason} />
          ))}
          {reportCount > 1 && <Pill tone="muted" label={formatCount(reportCount, 'report')} />}
        </>
      }
      timestamp={reportCase.firstReportedAt}
      onPress={() => navigation.navigate('ReportCase', { caseId: id })}
    />
  );
}
