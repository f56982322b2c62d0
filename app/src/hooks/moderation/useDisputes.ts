import type { DisputeDecisionInput } from '@quadside/core/moderation';
import { useMutation, useQuery } from '@tanstack/react-query';
import { moderationApi } from '../../services/api/moderationApi';
import { usePagedQuery } from '../usePagedQuery';
import { useInvalidateModeratedContent } from './useModerationOverview';

export function useDisputes() {
  return usePagedQuery({
    queryKey: ['moderation', 'queue', 'disputes'],
    fetchPage: (cursor) => moderationApi.listDisputes({ query: { cursor } }),
  });
}

export function useDisputedOrder(disputeId: string) {
  return useQuery({
    queryKey: ['moderation', 'disputedOrder', disputeId],
    queryFn: () => moderationApi.getDisputedOrder({ params: { id: disputeId } }),
    staleTime: 0,
  });
}

export function useDisputeMessages(disputeId: string) {
  return usePagedQuery({
    queryKey: ['moderation', 'disputeMessages', disputeId],
    fetchPage: (cursor) =>
      moderationApi.listDisputeMessages({ params: { id: disputeId }, query: { cursor } }),
  });
}

export function useDecideDispute(disputeId: string) {
  return useMutation({
    mutationFn: (body: DisputeDecisionInput) =>
      moderationApi.decideDispute({ params: { id: disputeId }, body }),
    onSettled: useInvalidateModeratedContent(),
  });
}

export function useFailingTransfers() {
  return useQuery({
    queryKey: ['moderation', 'queue', 'failingTransfers'],
    queryFn: () => moderationApi.listFailingTransfers(),
  });
}
