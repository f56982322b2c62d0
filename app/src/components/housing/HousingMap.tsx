import type { HousingPin } from '@quadside/core/housing';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PinCluster, usePinClusters } from '../../hooks/housing/usePinClusters';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type MapHandle, type MapMarker, type MapViewport, MAX_ZOOM } from '../../services/mapView';
import { radius, spacing } from '../../theme';
import { CAMPUS_ZOOM, CampusMap } from '../map';
import { IconButton } from '../ui';
import { ClusterPin, RentPin } from './MapPins';

interface HousingMapProps {
  pins: HousingPin[] | undefined;
  viewport: MapViewport | undefined;
  selectedId: string | undefined;
  /** The height of the collapsed sheet. */
  sheetHeight: number;
  onViewportChange(viewport: MapViewport): void;
  onSelect(housingId: string | undefined): void;
  /** Called for a cluster that no zoom level splits. */
  onShowList(): void;
}

/** It extends under the rounded corners of the header and the sheet. */
export function HousingMap({
  pins,
  viewport,
  selectedId,
  sheetHeight,
  onViewportChange,
  onSelect,
  onShowList,
}: HousingMapProps) {
  const { center } = useAccount().campus;
  const { formatPrice } = useCampusFormat();
  const mapRef = useRef<MapHandle>(null);
  const items = usePinClusters(pins, viewport);
  // While offline, the offline bar sits between the header and the map.
  const top = useIsOnline() ? -radius.header : spacing.sm;

  function selectPin({ id, lat, lng }: HousingPin) {
    onSelect(id);
    mapRef.current?.moveCamera({ lat, lng });
  }

  function expandCluster({ lat, lng, expansionZoom }: PinCluster) {
    mapRef.current?.moveCamera({ lat, lng }, Math.min(expansionZoom, MAX_ZOOM));
    onSelect(undefined);
    if (expansionZoom > MAX_ZOOM) onShowList();
  }

  function handleMarkerPress(index: number) {
    const item = items[index];
    if (!item) return;
    if ('pinCount' in item) expandCluster(item);
    else selectPin(item);
  }

  const markers = items.map((item) =>
    'pinCount' in item
      ? buildClusterMarker(item)
      : buildRentMarker(item, formatPrice(item.rentCents), item.id === selectedId),
  );

  return (
    <View style={[styles.map, { top, bottom: sheetHeight - radius.header }]}>
      <CampusMap
        ref={mapRef}
        label="Housing map"
        markers={markers}
        bottomInset={radius.header}
        onPress={() => onSelect(undefined)}
        onMarkerPress={handleMarkerPress}
        onViewportChange={onViewportChange}
      />
      <View style={styles.centerButton}>
        <IconButton
          icon="school-outline"
          color="brand"
          label="Centre on campus"
          onPress={() => mapRef.current?.moveCamera(center, CAMPUS_ZOOM)}
        />
      </View>
    </View>
  );
}

function buildRentMarker(pin: HousingPin, rent: string, isSelected: boolean): MapMarker {
  return {
    key: `${pin.id}:${rent}:${isSelected}`,
    point: pin,
    label: `Pin, ${rent} a month`,
    content: <RentPin rent={rent} isSelected={isSelected} />,
    anchor: 'center',
    isOnTop: isSelected,
  };
}

function buildClusterMarker(cluster: PinCluster): MapMarker {
  return {
    key: `${cluster.lat},${cluster.lng}:${cluster.pinCount}`,
    point: cluster,
    label: `Group of ${cluster.pinCount} places`,
    content: <ClusterPin pinCount={cluster.pinCount} />,
    anchor: 'center',
  };
}

const styles = StyleSheet.create({
  map: { position: 'absolute', left: 0, right: 0 },
  centerButton: { position: 'absolute', right: spacing.lg, bottom: radius.header + spacing.md },
});
