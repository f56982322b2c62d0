import { useMutation } from '@tanstack/react-query';
import { safetyApi } from '../../services/safetyApi';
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
  });
}

export function useUnblockMember() {
  return useMutation({
    mutationFn: (id: string) => safetyApi.unblockMember({ params: { id } }),
    onSuccess: useInvalidateBlockedContent(),
  });
}
