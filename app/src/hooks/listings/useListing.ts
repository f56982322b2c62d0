import { useQuery } from '@tanstack/react-query';
import { listingsApi } from '../../services/api/listingsApi';

// Other members change holds and bookings, so both queries refetch whenever they mount.
const STALE_TIME_MS = 0;

export function useListing(listingId: string) {
  return useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => listingsApi.getListing({ params: { id: listingId } }),
    staleTime: STALE_TIME_MS,
  });
}

export function useAvailability(listingId: string, enabled: boolean) {
  return useQuery({
    queryKey: ['listings', 'availability', listingId],
    queryFn: () => listingsApi.getAvailability({ params: { id: listingId } }),
    staleTime: STALE_TIME_MS,
    enabled,
  });
}
