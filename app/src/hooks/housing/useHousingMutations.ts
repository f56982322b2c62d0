import type { HousingInput } from '@quadside/core/housing';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { housingApi } from '../../services/api/housingApi';
import { useInvalidate } from '../useInvalidate';
import { buildHousingQueryOptions } from './useHousing';

export function useSaveHousing(housingId: string) {
  const queryClient = useQueryClient();
  const invalidateHousing = useInvalidate('housing', 'chat');
  return useMutation({
    mutationFn: (body: HousingInput) => housingApi.saveHousing({ params: { id: housingId }, body }),
    onSuccess(housing) {
      invalidateHousing();
      queryClient.setQueryData(buildHousingQueryOptions(housingId).queryKey, housing);
    },
  });
}

export function useSetHousingStatus(housingId: string) {
  return useMutation({
    mutationFn: (status: 'active' | 'taken') =>
      housingApi.setHousingStatus({ params: { id: housingId }, body: { status } }),
    onSuccess: useInvalidate('housing', 'chat'),
    onError: useToast().showError,
  });
}

export function useDeleteHousing(housingId: string) {
  return useMutation({
    mutationFn: () => housingApi.deleteHousing({ params: { id: housingId } }),
    onSuccess: useInvalidate('housing', 'chat'),
    onError: useToast().showError,
  });
}
