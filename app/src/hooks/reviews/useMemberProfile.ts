import { useQuery } from '@tanstack/react-query';
import { reviewsApi } from '../../services/api/reviewsApi';
import { usePagedQuery } from '../usePagedQuery';

export function useMemberProfile(id: string) {
  return useQuery({
    queryKey: ['members', 'profile', id],
    queryFn: () => reviewsApi.getMemberProfile({ params: { id } }),
  });
}

export function useMemberReviews(id: string) {
  return usePagedQuery({
    queryKey: ['members', 'reviews', id],
    fetchPage: (cursor) => reviewsApi.listMemberReviews({ params: { id }, query: { cursor } }),
  });
}
