import { type Coordinates, getDistanceKm } from '../common';

export interface DistanceBand {
  /** For a sentence or a screen reader: "under 1 km". */
  label: string;
  /** For a tile: "<1 km". */
  shortLabel: string;
}

const BOUNDED_BANDS = [
  { limitKm: 1, label: 'under 1 km', shortLabel: '<1 km' },
  { limitKm: 2, label: '1 to 2 km', shortLabel: '1–2 km' },
  { limitKm: 5, label: '2 to 5 km', shortLabel: '2–5 km' },
];
const FARTHEST_BAND = { label: 'over 5 km', shortLabel: '5+ km' };

export function getDistanceBand(from: Coordinates, to: Coordinates): DistanceBand {
  const distanceKm = getDistanceKm(from, to);
  return BOUNDED_BANDS.find((band) => distanceKm < band.limitKm) ?? FARTHEST_BAND;
}
