import { type MapViewProps, MAX_ZOOM, MIN_ZOOM } from '@quadside/app/src/services/mapView';
import { useMapColors } from '@quadside/app/src/theme/mapColors';
import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { BaseLayer } from './BaseLayer';
import { LeafletMarker } from './LeafletMarker';

export function LeafletMapView({
  label,
  initialCamera,
  markers,
  isStatic,
  onPress,
  onMarkerPress,
  onViewportChange,
  ref,
}: MapViewProps) {
  const colors = useMapColors();
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [options] = useState<Leaflet.MapOptions>({
    ...initialCamera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomControl: false,
    attributionControl: false,
    // A zoom animation that ends after the map is removed throws.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
    keyboard: !isStatic,
  });

  const mountMap = useCallback(
    (container: HTMLDivElement) => {
      const mountedMap = Leaflet.map(container, options);
      const resizeObserver = new ResizeObserver(() => mountedMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(mountedMap);
      return () => {
        resizeObserver.disconnect();
        mountedMap.remove();
      };
    },
    [options],
  );

  useImperativeHandle(ref, () => ({ moveCamera: (center, zoom) => map?.setView(center, zoom) }));

  const reportPress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => onPress?.({ lat, lng }));
  const reportViewport = useEffectEvent((bounds: Leaflet.LatLngBounds, zoom: number) =>
    onViewportChange?.({
      zoom,
      bounds: {
        south: bounds.getSouth(),
        west: bounds.getWest(),
        north: bounds.getNorth(),
        east: bounds.getEast(),
      },
    }),
  );

  useEffect(() => {
    if (!map) return;
    const listeners = {
      click({ latlng, originalEvent: { target } }: Leaflet.LeafletMouseEvent) {
        const isOnMarker = target instanceof Element && target.closest('button') !== null;
        if (!isOnMarker) reportPress(latlng);
      },
      moveend: () => reportViewport(map.getBounds(), map.getZoom()),
    };
    map.on(listeners);
    listeners.moveend();
    return () => void map.off(listeners);
  }, [map]);

  useEffect(() => {
    if (!map) return;
    const layer = new BaseLayer(colors).addTo(map);
    return () => void layer.remove();
  }, [map, colors]);

  return (
    <>
      <div
        ref={mountMap}
        role="group"
        aria-label={label}
        // `zIndex` keeps Leaflet's panes below the views that overlay the map.
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: colors.land,
          pointerEvents: isStatic ? 'none' : 'auto',
        }}
      />
      {map &&
        markers.map((marker, index) => (
          <LeafletMarker
            key={marker.key}
            map={map}
            marker={marker}
            onPress={onMarkerPress && (() => onMarkerPress(index))}
          />
        ))}
    </>
  );
}
