import { useQuery } from '@tanstack/react-query';
import { safetyApi } from '../../services/api/safetyApi';

export function useSuspension() {
  return useQuery({
    queryKey: ['moderation', 'suspension'],
    queryFn: () => safetyApi.getSuspension(),
  });
}
