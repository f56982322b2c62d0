import type { ListingInput, OwnListingStatus } from '@quadside/core/listings';
import { useMutation, useQuery } from '@tanstack/react-query';
import { listingsApi } from '../../services/api/listingsApi';
import { useInvalidate } from '../useInvalidate';
import { usePagedQuery } from '../usePagedQuery';

export function useOwnListings(status: OwnListingStatus) {
  return usePagedQuery({
    queryKey: ['listings', 'own', status],
    fetchPage: (cursor) => listingsApi.listOwnListings({ query: { status, cursor } }),
  });
}

export function useOwnListingCounts() {
  return useQuery({
    queryKey: ['listings', 'ownCounts'],
    queryFn: () => listingsApi.countOwnListings(),
  });
}

/** It is never cached, because a form that started from stale values would save them back. */
export function useEditableListing(listingId: string) {
  return useQuery({
    queryKey: ['device', 'editableListing', listingId],
    queryFn: () => listingsApi.getOwnListing({ params: { id: listingId } }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveListing(listingId: string) {
  return useMutation({
    mutationFn: (body: ListingInput) =>
      listingsApi.saveListing({ params: { id: listingId }, body }),
    onSuccess: useInvalidate('listings', 'chat'),
  });
}

export function useUnpublishListing() {
  return useMutation({
    mutationFn: (id: string) => listingsApi.unpublishListing({ params: { id } }),
    onSuccess: useInvalidate('listings', 'chat'),
  });
}

export function useDeleteListing() {
  return useMutation({
    mutationFn: (id: string) => listingsApi.deleteListing({ params: { id } }),
    onSuccess: useInvalidate('listings', 'chat'),
  });
}
