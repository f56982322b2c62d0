import type { MapViewProps } from '@quadside/app/src/services/mapView';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

/**
 * Renders the markers in a list, and reports a viewport 512 points wide around the camera.
 * A test taps the map with `fireEvent.press(screen.getByLabelText(label), { lat, lng })`.
 */
export function TestMapView({
  label,
  initialCamera,
  markers,
  onPress,
  onMarkerPress,
  onViewportChange,
  ref,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({
    moveCamera: (center, zoom = camera.zoom) => setCamera({ center, zoom }),
  }));

  const reportViewport = useEffectEvent(({ center: { lat, lng }, zoom }) => {
    const span = 360 / 2 ** zoom;
    const bounds = { south: lat - span, west: lng - span, north: lat + span, east: lng + span };
    onViewportChange?.({ bounds, zoom });
  });
  useEffect(() => reportViewport(camera), [camera]);

  return (
    <View>
      <Pressable aria-label={label} onPress={(point) => onPress?.(point as never)} />
      {markers.map((marker, index) => (
        <Pressable
          key={marker.key}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={() => onMarkerPress?.(index)}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
