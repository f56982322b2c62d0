import type { Bounds } from '@quadside/core/campuses';
import { hasActiveFilters, type HousingFilters } from '@quadside/core/housing';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { housingApi } from '../../services/api/housingApi';
import { CACHE_MAX_AGE_MS } from '../../services/queryClient';
import { usePagedQuery } from '../usePagedQuery';

export function buildHousingQueryOptions(housingId: string) {
  return queryOptions({
    queryKey: ['housing', 'detail', housingId],
    queryFn: () => housingApi.getHousing({ params: { id: housingId } }),
  });
}

export function useHousing(housingId: string) {
  return useQuery(buildHousingQueryOptions(housingId));
}

export function useHousingPins(filters: HousingFilters) {
  return useQuery({
    queryKey: ['housing', 'pins', filters],
    queryFn: ({ signal }) => housingApi.listPins({ query: filters, signal }),
    placeholderData: keepPreviousData,
    // The response can hold thousands of pins. Only the unfiltered one stays cached, and it is
    // refetched only while the map is on screen.
    gcTime: hasActiveFilters(filters) ? 0 : CACHE_MAX_AGE_MS,
    subscribed: useIsFocused(),
  });
}

export function useHousingInBounds(filters: HousingFilters, bounds: Bounds | undefined) {
  return usePagedQuery({
    queryKey: ['housing', 'area', filters, bounds],
    fetchPage: (cursor, signal) =>
      housingApi.listHousing({ query: { ...filters, ...bounds, cursor }, signal }),
    enabled: bounds !== undefined,
    keepPreviousItems: true,
    // Each pan creates a new key, so earlier areas are not kept.
    gcTime: 0,
  });
}

export function useOwnHousing() {
  return usePagedQuery({
    queryKey: ['housing', 'own'],
    fetchPage: (cursor) => housingApi.listOwnHousing({ query: { cursor } }),
  });
}
