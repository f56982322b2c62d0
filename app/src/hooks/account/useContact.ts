import { useQuery } from '@tanstack/react-query';
import { legalApi } from '../../services/api/legalApi';

export function useContact() {
  return useQuery({ queryKey: ['campuses', 'contact'], queryFn: () => legalApi.getContact() });
}
