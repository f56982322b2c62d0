import type { SearchCriteria } from '@quadside/core/search';
import { searchApi } from '../../services/searchApi';
import { usePagedQuery } from '../usePagedQuery';

export function useFeed(criteria: SearchCriteria) {
  return usePagedQuery({
    queryKey: ['listings', 'feed', criteria],
    fetchPage: (cursor, signal) =>
      searchApi.searchListings({ query: { ...criteria, cursor }, signal }),
  });
}
