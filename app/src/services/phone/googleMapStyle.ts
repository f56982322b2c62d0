import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '../../theme/mapColors';

/** Returns the Google Maps style for `colors`. Businesses and icons are hidden, so pins stand out. */
export function buildGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  const colorRules = [
    ['all', 'geometry', colors.land],
    ['all', 'labels.text.fill', colors.label],
    ['all', 'labels.text.stroke', colors.land],
    ['poi.park', 'geometry', colors.park],
    ['poi.park', 'labels.text.fill', colors.parkLabel],
    ['poi.school', 'geometry', colors.campus],
    ['poi.school', 'labels.text.fill', colors.campusLabel],
    ['road', 'geometry.fill', colors.street],
    ['road', 'geometry.stroke', colors.streetEdge],
    ['road.arterial', 'geometry.fill', colors.mainStreet],
    ['road.highway', 'geometry.fill', colors.mainStreet],
    ['water', 'geometry', colors.water],
    ['water', 'labels.text.fill', colors.waterLabel],
  ] as const;
  return [
    ...colorRules.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}
