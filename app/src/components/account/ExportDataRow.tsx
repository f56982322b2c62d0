import { ActivityIndicator } from 'react-native';
import { useExportData } from '../../hooks/account/useExportData';
import { useTheme } from '../../theme';
import { useToast } from '../ui';
import { MenuRow } from './MenuSection';

export function ExportDataRow() {
  const { colors } = useTheme();
  const { showError } = useToast();
  const exportData = useExportData();

  function startExport() {
    if (!exportData.isPending) exportData.mutate(undefined, { onError: showError });
  }

  return (
    <MenuRow
      icon="download-outline"
      title="Export my data"
      subtitle="Save a copy as a file"
      hasChevron={false}
      trailing={
        exportData.isPending && <ActivityIndicator aria-label="Exporting" color={colors.brand} />
      }
      onPress={startExport}
    />
  );
}
