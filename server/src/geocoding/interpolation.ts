import type { Coordinates } from '@quadside/core/common';

/** The position of a house number. */
export interface NumberedPoint extends Coordinates {
  number: number;
}

/** Interpolates along `points`, which ascend by number. Outside their range, returns the nearest end. */
export function interpolateNumber(
  points: NumberedPoint[],
  number: number,
): NumberedPoint | undefined {
  const lower = points.findLast((point) => point.number <= number);
  const upper = points.find((point) => point.number > number);
  if (!lower || !upper) return lower ?? upper;
  const fraction = (number - lower.number) / (upper.number - lower.number);
  const interpolateDegrees = (from: number, to: number) =>
    Number((from + (to - from) * fraction).toFixed(6));
  return {
    number,
    lat: interpolateDegrees(lower.lat, upper.lat),
    lng: interpolateDegrees(lower.lng, upper.lng),
  };
}
