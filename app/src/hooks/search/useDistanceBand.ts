import { type Coordinates, MINUTE_MS } from '@quadside/core/common';
import { type DistanceBand, getDistanceBand } from '@quadside/core/search';
import { queryOptions, useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';

const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

export const locationPermissionQueryOptions = queryOptions({
  queryKey: ['device', 'locationPermission'],
  queryFn: async () => (await Location.getForegroundPermissionsAsync()).status,
  networkMode: 'always',
  // The permission changes in the system settings, while the app is in the background.
  staleTime: Infinity,
  refetchOnWindowFocus: 'always',
});

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/**
 * Returns a function that gives the distance band of a point, or undefined without a position.
 * It never asks for permission. The position is neither sent to the server nor persisted.
 */
export function useDistanceBand(): (point: Coordinates) => DistanceBand | undefined {
  const permission = useQuery(locationPermissionQueryOptions);
  const isGranted = permission.data === Location.PermissionStatus.GRANTED;
  const { data: position } = useQuery({
    queryKey: ['device', 'position'],
    queryFn: readPosition,
    enabled: isGranted,
    networkMode: 'always',
    staleTime: POSITION_MAX_AGE_MS,
  });
  return (point) => (isGranted && position ? getDistanceBand(position, point) : undefined);
}
