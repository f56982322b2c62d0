import { useMutation } from '@tanstack/react-query';
import { accountsApi } from '../../services/api/accountsApi';
import { useAppServices } from '../../services/appServices';

/** Downloads the user's data and opens the share sheet for it. */
export function useExportData() {
  const { shareFile } = useAppServices();
  return useMutation({
    mutationFn: async () =>
      shareFile({
        fileName: 'quadside-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await accountsApi.exportData(), null, 2),
      }),
  });
}
