import { useQuery } from '@tanstack/react-query';
import { safetyApi } from '../../services/safetyApi';

export function useSuspension() {
  return useQuery({
    queryKey: ['moderation', 'suspension'],
    queryFn: () => safetyApi.getSuspension(),
  });
}
