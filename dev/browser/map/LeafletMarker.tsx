import type { MapMarker } from '@quadside/app/src/services/mapView';
import * as Leaflet from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const ANCHOR_TRANSLATIONS = { center: '-50% -50%', bottom: '-50% -100%' };
const TOP_Z_INDEX_OFFSET = 10_000;

interface LeafletMarkerProps {
  map: Leaflet.Map;
  marker: MapMarker;
  onPress?(): void;
}

/** Renders the marker's React content inside a Leaflet marker. */
export function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const { point, label, content, anchor, isOnTop } = marker;

  useEffect(() => {
    const layer = Leaflet.marker([point.lat, point.lng], {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
      zIndexOffset: isOnTop ? TOP_Z_INDEX_OFFSET : 0,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, element, point.lat, point.lng, isOnTop]);

  const Tag = onPress ? 'button' : 'div';
  return createPortal(
    <Tag
      role={onPress ? undefined : 'img'}
      aria-label={label}
      onClick={onPress}
      style={{
        position: 'absolute',
        translate: ANCHOR_TRANSLATIONS[anchor],
        width: 'max-content',
        padding: 0,
        border: 0,
        background: 'none',
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {content}
    </Tag>,
    element,
  );
}
