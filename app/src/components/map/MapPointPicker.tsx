import type { Coordinates } from '@quadside/core/common';
import { useEffect, useRef } from 'react';
import type { MapHandle } from '../../services/mapView';
import { CampusMap, STREET_ZOOM } from './CampusMap';
import { MapFrame } from './MapFrame';
import { buildPointMarker } from './pointMarker';

interface MapPointPickerProps {
  point: Coordinates | null | undefined;
  onChange(point: Coordinates): void;
  height?: number;
}

/** A map on which a tap moves the pin. The camera follows `point`. */
export function MapPointPicker({ point, onChange, height = 220 }: MapPointPickerProps) {
  const mapRef = useRef<MapHandle>(null);
  const { lat, lng } = point ?? {};

  useEffect(() => {
    if (lat !== undefined && lng !== undefined) mapRef.current?.moveCamera({ lat, lng });
  }, [lat, lng]);

  return (
    <MapFrame height={height}>
      <CampusMap
        ref={mapRef}
        label="Map. Tap to move the pin"
        initialCamera={point ? { center: point, zoom: STREET_ZOOM } : undefined}
        markers={point ? [buildPointMarker(point)] : []}
        onPress={onChange}
      />
    </MapFrame>
  );
}
