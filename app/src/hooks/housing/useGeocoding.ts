import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { housingApi } from '../../services/api/housingApi';
import { useDebouncedValue } from '../useDebouncedValue';

/** Geocodes `text` as it is typed. While `isCurrent` is false, `result` is for earlier text. */
export function useGeocoding(text: string) {
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  const query = useQuery({
    queryKey: ['campuses', 'addresses', debouncedText],
    queryFn: ({ signal }) => housingApi.geocodeAddress({ query: { text: debouncedText }, signal }),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    result: trimmedText === '' ? undefined : query.data,
    isCurrent: debouncedText === trimmedText && !query.isPlaceholderData,
    error: query.error,
  };
}
