import * as Leaflet from 'leaflet';
import areas from '../../../server/campuses/queens/areas.json';
import streets from '../../../server/campuses/queens/streets.json';

export type AreaKind = 'water' | 'campus' | 'park';
export type Geometry = ReturnType<typeof projectGeometry>;

/** Returns the bundled areas and streets in the pixel coordinates of `zoom`. */
export function projectGeometry(zoom: number) {
  const projectPoint = (position: number[]) =>
    Leaflet.CRS.EPSG3857.latLngToPoint(Leaflet.latLng(position as Leaflet.LatLngTuple), zoom);
  return {
    areas: areas.map((area) => ({
      kind: area.kind as AreaKind,
      name: area.name,
      labelPoint: projectPoint(area.labelPoint),
      path: area.outline.map(projectPoint),
    })),
    streets: streets.map((street) => ({
      name: street.name,
      isMain: street.isMain ?? false,
      path: Object.values(street.points).map(projectPoint),
    })),
  };
}
