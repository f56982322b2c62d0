import type { Coordinates } from '@quadside/core/common';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useMapColors } from '../../theme/mapColors';
import { type MapMarker, type MapViewProps, MAX_ZOOM, MIN_ZOOM } from '../mapView';
import { buildGoogleMapStyle } from './googleMapStyle';

const CAMERA_ANIMATION_MS = 300;
const MARKER_RENDER_TIMEOUT_MS = 500;
const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function GoogleMarker({ marker, onPress }: { marker: MapMarker; onPress(): void }) {
  // While tracking is on, the marker is rasterized on every frame, which makes panning stutter.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RENDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.point)}
      anchor={MARKER_ANCHORS[marker.anchor]}
      zIndex={marker.isOnTop ? 1 : 0}
      tracksViewChanges={isTracking}
      onPress={onPress}
    >
      {/* The marker takes the size of its first native child, so this view must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function GoogleMapView({
  label,
  initialCamera,
  markers,
  isStatic,
  bottomInset = 0,
  onPress,
  onMarkerPress,
  onViewportChange,
  ref,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const colors = useMapColors();
  const mapStyle = useMemo(() => buildGoogleMapStyle(colors), [colors]);

  useImperativeHandle(ref, () => ({
    moveCamera: (center, zoom) =>
      mapRef.current?.animateCamera(
        { center: toLatLng(center), ...(zoom !== undefined && { zoom }) },
        { duration: CAMERA_ANIMATION_MS },
      ),
  }));

  async function reportViewport() {
    const map = mapRef.current;
    if (!map || !onViewportChange) return;
    const [{ southWest, northEast }, camera] = await Promise.all([
      map.getMapBoundaries(),
      map.getCamera(),
    ]);
    onViewportChange({
      zoom: camera.zoom ?? initialCamera.zoom,
      bounds: {
        south: southWest.latitude,
        west: southWest.longitude,
        north: northEast.latitude,
        east: northEast.longitude,
      },
    });
  }

  function handleMapReady() {
    setIsReady(true);
    // `onMapLoaded` waits for tiles, so it does not fire while the device is offline.
    void reportViewport();
  }

  function reportPress({ latitude, longitude }: LatLng) {
    onPress?.({ lat: latitude, lng: longitude });
  }

  function handleMapPress({ nativeEvent }: MapPressEvent) {
    // Android also sends a marker's press to the map.
    if (nativeEvent.action !== 'marker-press') reportPress(nativeEvent.coordinate);
  }

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      customMapStyle={mapStyle}
      initialCamera={{
        center: toLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Android can apply padding only to a map that is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onMapLoaded={reportViewport}
      onRegionChangeComplete={reportViewport}
      onPress={handleMapPress}
      onPoiClick={(event) => reportPress(event.nativeEvent.coordinate)}
      style={StyleSheet.absoluteFill}
    >
      {/* A change of theme remounts the markers, which rasterizes them again. */}
      {markers.map((marker, index) => (
        <GoogleMarker
          key={`${marker.key}:${colors.land}`}
          marker={marker}
          onPress={() => onMarkerPress?.(index)}
        />
      ))}
    </NativeMapView>
  );
}
