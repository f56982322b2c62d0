import { MINUTE_MS } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import type { FeedPage, SearchCriteria, SortOrder } from '@quadside/core/search';
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { searchApi } from '../../services/api/searchApi';
import { CACHE_MAX_AGE_MS } from '../../services/queryClient';
import { useIsOnline } from '../useIsOnline';
import type { PagedQuery } from '../usePagedQuery';

/** A listing whose price or title changes between two page requests can be on both pages. */
function selectUniqueCards({ pages }: InfiniteData<FeedPage>): ListingCard[] {
  const cards = pages.flatMap((page) => page.items);
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

function selectCorrectedText({ pages }: InfiniteData<FeedPage>): string | null | undefined {
  return pages[0]?.correctedText;
}

export function useFeed(criteria: SearchCriteria, sort: SortOrder) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const options = infiniteQueryOptions({
    queryKey: ['listings', 'feed', criteria, sort],
    queryFn: ({ pageParam, signal }) =>
      searchApi.searchListings({ query: { ...criteria, sort, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    // Typing makes many queries, which must not displace the feed from the saved cache.
    gcTime: criteria.text ? MINUTE_MS : CACHE_MAX_AGE_MS,
  });
  const { data: correctedText } = useInfiniteQuery({ ...options, select: selectCorrectedText });
  const cardQuery = useInfiniteQuery({
    ...options,
    select: selectUniqueCards,
    // Offline, the previous cards would stay on screen as if they were this search's results.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  /** A refresh starts from the top, so it is one request however many pages were loaded. */
  function refetchFirstPage() {
    if (isOnline) {
      queryClient.setQueryData(
        options.queryKey,
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
    }
    return cardQuery.refetch();
  }

  const query: PagedQuery<ListingCard> = { ...cardQuery, refetch: refetchFirstPage };
  return { query, correctedText };
}
