import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { safetyApi } from '../../services/api/safetyApi';
import { useInvalidate } from '../useInvalidate';
import { usePagedQuery } from '../usePagedQuery';

function useInvalidateBlockedContent() {
  return useInvalidate('chat', 'housing', 'listings', 'members', 'orders', 'requests', 'searches');
}

export function useBlockedMembers() {
  return usePagedQuery({
    queryKey: ['members', 'blocked'],
    fetchPage: (cursor) => safetyApi.listBlockedMembers({ query: { cursor } }),
  });
}

export function useBlockMember() {
  return useMutation({
    mutationFn: (id: string) => safetyApi.blockMember({ params: { id } }),
    onSuccess: useInvalidateBlockedContent(),
    onError: useToast().showError,
  });
}

export function useUnblockMember() {
  return useMutation({
    mutationFn: (id: string) => safetyApi.unblockMember({ params: { id } }),
    onSuccess: useInvalidateBlockedContent(),
    onError: useToast().showError,
  });
}
