import { searchApi } from '../../services/api/searchApi';
import { usePagedQuery } from '../usePagedQuery';

/** Queries a member's active sales and rentals, newest first. */
export function useMemberListings(memberId: string) {
  return usePagedQuery({
    queryKey: ['listings', 'member', memberId],
    fetchPage: (cursor) =>
      searchApi.listMemberListings({ params: { id: memberId }, query: { cursor } }),
  });
}
