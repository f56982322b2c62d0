import { useQuery } from '@tanstack/react-query';
import { campusesApi } from '../../services/api/campusesApi';

export function useCampuses() {
  return useQuery({ queryKey: ['campuses', 'list'], queryFn: () => campusesApi.listCampuses() });
}
