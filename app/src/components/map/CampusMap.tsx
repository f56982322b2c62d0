import { useAccount } from '../../hooks/useAccount';
import { useAppServices } from '../../services/appServices';
import type { MapCamera, MapViewProps } from '../../services/mapView';

export const CAMPUS_ZOOM = 15;
export const STREET_ZOOM = 16;

interface CampusMapProps extends Omit<MapViewProps, 'initialCamera'> {
  /** Defaults to the centre of the member's campus. */
  initialCamera?: MapCamera;
}

/** A map that fills its parent. */
export function CampusMap({ initialCamera, ...props }: CampusMapProps) {
  const { MapView } = useAppServices();
  const { center } = useAccount().campus;
  return <MapView initialCamera={initialCamera ?? { center, zoom: CAMPUS_ZOOM }} {...props} />;
}
