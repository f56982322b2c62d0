import { REPORT_TARGET_NOUNS } from '@quadside/core/moderation';
import { CaseActions } from '../../components/moderation/CaseActions';
import { CaseReportsCard } from '../../components/moderation/CaseReportsCard';
import { MemberHistoryCard } from '../../components/moderation/MemberHistoryCard';
import { SnapshotCard } from '../../components/moderation/SnapshotCard';
import { QueryView, Screen, ScrollBody } from '../../components/ui';
import { CardStackSkeleton } from '../../components/ui/CardStackSkeleton';
import { useReportCase } from '../../hooks/moderation/useReportCases';
import type { ScreenProps } from '../../navigation/types';

export function ReportCaseScreen({ route }: ScreenProps<'ReportCase'>) {
  const caseQuery = useReportCase(route.params.caseId);
  const targetType = caseQuery.data?.targetType;

  return (
    <Screen
      title={targetType ? `Reported ${REPORT_TARGET_NOUNS[targetType]}` : 'Report'}
      offlineDetail="Reconnect to decide"
    >
      <QueryView query={caseQuery} skeleton={<CardStackSkeleton heights={[220, 140, 240]} />}>
        {(reportCase) => (
          <ScrollBody
            onRefresh={caseQuery.refetch}
            footer={<CaseActions reportCase={reportCase} />}
          >
            <SnapshotCard reportCase={reportCase} />
            <CaseReportsCard reports={reportCase.reports} />
            <MemberHistoryCard history={reportCase.history} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
