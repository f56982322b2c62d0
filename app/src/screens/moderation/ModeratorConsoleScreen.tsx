import type { ModerationOverview } from '@quadside/core/moderation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionLog } from '../../components/moderation/ActionLog';
import { DisputeQueue } from '../../components/moderation/DisputeQueue';
import { FailingTransferList } from '../../components/moderation/FailingTransferList';
import { ReportQueue } from '../../components/moderation/ReportQueue';
import { IconButton, SegmentedControl, StatRow, TabScreen } from '../../components/ui';
import { useModerationOverview } from '../../hooks/moderation/useModerationOverview';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const SECTIONS = ['reports', 'disputes', 'payments', 'log'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_LABELS = {
  reports: 'Reports',
  disputes: 'Disputes',
  payments: 'Payments',
  log: 'Log',
};

function buildStats(overview: ModerationOverview | undefined) {
  const formatStat = (key: keyof ModerationOverview) => String(overview?.[key] ?? '–');
  return [
    { label: 'Urgent', value: formatStat('safetyCaseCount') },
    { label: 'Reported', value: formatStat('caseCount') },
    { label: 'Disputed', value: formatStat('disputeCount') },
    { label: 'Stuck', value: formatStat('failingTransferCount') },
  ];
}

export function ModeratorConsoleScreen({ navigation }: ScreenProps<'ModeratorConsole'>) {
  const { campus } = useAccount();
  const overview = useModerationOverview();
  const [section, setSection] = useState<Section>('reports');

  return (
    <TabScreen
      overline={campus.name}
      title="Moderation"
      leading={
        <IconButton variant="onFill" icon="arrow-back" label="Back" onPress={navigation.goBack} />
      }
      headerContent={<StatRow stats={buildStats(overview)} />}
    >
      <View style={styles.sections}>
        <SegmentedControl<Section>
          options={SECTIONS}
          labels={SECTION_LABELS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'reports' && <ReportQueue />}
      {section === 'disputes' && <DisputeQueue />}
      {section === 'payments' && <FailingTransferList />}
      {section === 'log' && <ActionLog />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
