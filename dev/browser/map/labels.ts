import type { Point } from 'leaflet';
import type { AreaKind, Geometry } from './geometry';

type LabelKind = AreaKind | 'mainStreet' | 'street';

export interface MapLabel {
  kind: LabelKind;
  text: string;
  center: Point;
  /** In radians. */
  angle: number;
}

export const LABEL_STYLES = {
  water: { fontSize: 14, minZoom: 11, color: 'waterLabel' },
  campus: { fontSize: 12, minZoom: 13, color: 'campusLabel' },
  park: { fontSize: 10, minZoom: 15, color: 'parkLabel' },
  mainStreet: { fontSize: 10, minZoom: 13, color: 'label' },
  street: { fontSize: 9, minZoom: 15, color: 'label' },
} as const satisfies Record<LabelKind, object>;

const CHARACTER_WIDTH_EM = 0.56;
const CANDIDATE_SPACING_PX = 40;
const REPEAT_DISTANCE_PX = 260;
const CLEARANCE_PX = 17;

/** Returns the approximate centre of each character. */
function listCharacterPoints({ kind, text, center, angle }: MapLabel): Point[] {
  const characterWidth = LABEL_STYLES[kind].fontSize * CHARACTER_WIDTH_EM;
  return Array.from(text, (_character, index) => {
    const offset = (index + 0.5 - text.length / 2) * characterWidth;
    return center.add([offset * Math.cos(angle), offset * Math.sin(angle)]);
  });
}

function listStreetCandidates({ name, isMain, path }: Geometry['streets'][number]): MapLabel[] {
  const kind = isMain ? 'mainStreet' : 'street';
  const halfWidth = (name.length * LABEL_STYLES[kind].fontSize * CHARACTER_WIDTH_EM) / 2;
  const ends = [...path.slice(0, 1), ...path.slice(-1)];
  const candidates = path.flatMap((from, index): MapLabel[] => {
    const to = path[index + 1];
    if (!to) return [];
    const vector = to.subtract(from);
    const count = Math.ceil(from.distanceTo(to) / CANDIDATE_SPACING_PX);
    return Array.from({ length: count }, (_value, step) => ({
      kind,
      text: name,
      center: from.add(vector.multiplyBy((step + 0.5) / count)),
      angle: Math.atan(vector.y / vector.x),
    }));
  });
  return candidates.filter(({ center }) => ends.every((end) => end.distanceTo(center) > halfWidth));
}

function isConflicting(label: MapLabel, other: MapLabel): boolean {
  if (label.center.distanceTo(other.center) > REPEAT_DISTANCE_PX) return false;
  if (label.text === other.text) return true;
  const otherPoints = listCharacterPoints(other);
  return listCharacterPoints(label).some((point) =>
    otherPoints.some((otherPoint) => point.distanceTo(otherPoint) < CLEARANCE_PX),
  );
}

/** Selects labels that do not overlap. Areas take precedence, then main streets. */
export function layOutLabels({ areas, streets }: Geometry, zoom: number): MapLabel[] {
  const candidates: MapLabel[] = [
    ...areas.map((area) => ({
      kind: area.kind,
      text: area.name,
      center: area.labelPoint,
      angle: 0,
    })),
    ...streets.filter((street) => street.isMain).flatMap(listStreetCandidates),
    ...streets.filter((street) => !street.isMain).flatMap(listStreetCandidates),
  ];
  const labels: MapLabel[] = [];
  for (const candidate of candidates) {
    if (zoom < LABEL_STYLES[candidate.kind].minZoom) continue;
    // The latest label is the likeliest conflict, so it is kept first.
    if (!labels.some((label) => isConflicting(candidate, label))) labels.unshift(candidate);
  }
  return labels;
}
