import { MINUTE_MS } from '@quadside/core/common';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { searchApi } from '../../services/api/searchApi';
import { usePagedQuery } from '../usePagedQuery';

const LIST_KEY = ['listings', 'favourites'] as const;

// Every tile observes this one query, so a feed page needs no request for its hearts.
const favouriteIdsQueryOptions = queryOptions({
  queryKey: ['searches', 'favouriteIds'],
  queryFn: () => searchApi.listFavouriteIds(),
  staleTime: 5 * MINUTE_MS,
});

interface FavouriteChange {
  listingId: string;
  isFavourite: boolean;
}

export function useFavourites() {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => searchApi.listFavourites({ query: { cursor } }),
  });
}

export function useIsFavourite(listingId: string): boolean {
  const query = useQuery({ ...favouriteIdsQueryOptions, select: (ids) => ids.includes(listingId) });
  return query.data ?? false;
}

/** Updates the cached ids optimistically, and reverts the change if the request fails. */
export function useSetFavourite() {
  const queryClient = useQueryClient();
  const { queryKey } = favouriteIdsQueryOptions;

  function applyChange({ listingId, isFavourite }: FavouriteChange) {
    queryClient.setQueryData(queryKey, (ids = []) => {
      const otherIds = ids.filter((id) => id !== listingId);
      return isFavourite ? [...otherIds, listingId] : otherIds;
    });
  }

  return useMutation({
    mutationKey: queryKey,
    scope: { id: 'favourites' },
    mutationFn: ({ listingId, isFavourite }: FavouriteChange) =>
      isFavourite
        ? searchApi.addFavourite({ params: { id: listingId } })
        : searchApi.removeFavourite({ params: { id: listingId } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      applyChange(change);
    },
    onError: (_error, change) => applyChange({ ...change, isFavourite: !change.isFavourite }),
    onSettled() {
      // A refetch would overwrite the optimistic state of the changes that are still queued.
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
}
