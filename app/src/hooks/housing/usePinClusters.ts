import type { Coordinates } from '@quadside/core/common';
import type { HousingPin } from '@quadside/core/housing';
import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { type MapViewport, MAX_ZOOM, MIN_ZOOM } from '../../services/mapView';

// With a tile extent of 256, the radius is in screen points. It is about the width of a rent pin.
const CLUSTER_OPTIONS = { extent: 256, radius: 54, minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM };

export interface PinCluster extends Coordinates {
  pinCount: number;
  /** The zoom at which the cluster splits. It exceeds MAX_ZOOM for places in one building. */
  expansionZoom: number;
}

function buildIndex(pins: HousingPin[]) {
  return new Supercluster<HousingPin, object>(CLUSTER_OPTIONS).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** Returns the pins inside `viewport`, with those that would overlap merged into clusters. */
export function usePinClusters(
  pins: HousingPin[] | undefined,
  viewport: MapViewport | undefined,
): (HousingPin | PinCluster)[] {
  const index = useMemo(() => buildIndex(pins ?? []), [pins]);
  if (!viewport) return [];

  const { west, south, east, north } = viewport.bounds;
  return index
    .getClusters([west, south, east, north], viewport.zoom)
    .map(({ properties, geometry }) => {
      if (!('cluster' in properties)) return properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return { lat, lng, pinCount: properties.point_count, expansionZoom };
    });
}
