import type { Coordinates } from '../common';

/** A rectangle of latitudes and longitudes, in degrees. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function isInsideBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
