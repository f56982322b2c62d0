import type { CaseDecision } from '@quadside/core/moderation';
import { useMutation, useQuery } from '@tanstack/react-query';
import { moderationApi } from '../../services/api/moderationApi';
import { usePagedQuery } from '../usePagedQuery';
import { useInvalidateModeratedContent } from './useModerationOverview';

export function useReportCases() {
  return usePagedQuery({
    queryKey: ['moderation', 'queue', 'cases'],
    fetchPage: (cursor) => moderationApi.listReportCases({ query: { cursor } }),
  });
}

export function useReportCase(id: string) {
  return useQuery({
    queryKey: ['moderation', 'case', id],
    queryFn: () => moderationApi.getReportCase({ params: { id } }),
    staleTime: 0,
  });
}

export function useDecideReportCase(id: string) {
  return useMutation({
    mutationFn: (body: CaseDecision) => moderationApi.decideReportCase({ params: { id }, body }),
    onSettled: useInvalidateModeratedContent(),
  });
}
