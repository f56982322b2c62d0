import { useMutation } from '@tanstack/react-query';
import { moderationApi } from '../../services/api/moderationApi';
import { usePagedQuery } from '../usePagedQuery';
import { useInvalidateModeratedContent } from './useModerationOverview';

export function useModerationActions() {
  return usePagedQuery({
    queryKey: ['moderation', 'actions'],
    fetchPage: (cursor) => moderationApi.listActions({ query: { cursor } }),
  });
}

export function useUndoAction() {
  return useMutation({
    mutationFn: ({ actionId, reason }: { actionId: string; reason: string }) =>
      moderationApi.undoAction({ params: { id: actionId }, body: { reason } }),
    onSettled: useInvalidateModeratedContent(),
  });
}
