import type { SavedSearch, SearchCriteria } from '@quadside/core/search';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { searchApi } from '../../services/api/searchApi';

const savedSearchesQueryOptions = queryOptions({
  queryKey: ['searches', 'saved'],
  queryFn: () => searchApi.listSavedSearches(),
});

/** The counts change whenever someone posts, so each screen that shows them refetches. */
export function useSavedSearches() {
  return useQuery({ ...savedSearchesQueryOptions, staleTime: 0 });
}

/** The mutation stays pending until the list has been refetched. */
function useSavedSearchMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(savedSearchesQueryOptions),
  });
}

export function useSaveSearch() {
  return useSavedSearchMutation((criteria: SearchCriteria) =>
    searchApi.saveSearch({ body: { criteria, hasAlert: true } }),
  );
}

export function useSetSavedSearchAlert() {
  return useSavedSearchMutation(({ id, hasAlert }: Pick<SavedSearch, 'id' | 'hasAlert'>) =>
    searchApi.setSavedSearchAlert({ params: { id }, body: { hasAlert } }),
  );
}

export function useMarkSavedSearchViewed() {
  return useSavedSearchMutation((id: string) =>
    searchApi.markSavedSearchViewed({ params: { id } }),
  );
}

export function useDeleteSavedSearch() {
  return useSavedSearchMutation((id: string) => searchApi.deleteSavedSearch({ params: { id } }));
}
