import type { Coordinates } from '@quadside/core/common';
import { CampusMap, STREET_ZOOM } from './CampusMap';
import { MapFrame } from './MapFrame';
import { buildPointMarker } from './pointMarker';

/** A static map with one pin. It ignores touches, so it can sit inside a pressable card. */
export function MapPreview({ point, height = 160 }: { point: Coordinates; height?: number }) {
  return (
    <MapFrame height={height} ignoresTouches>
      <CampusMap
        key={`${point.lat},${point.lng}`}
        label="Map"
        isStatic
        initialCamera={{ center: point, zoom: STREET_ZOOM }}
        markers={[buildPointMarker(point)]}
      />
    </MapFrame>
  );
}
