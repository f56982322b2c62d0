import type { Campus } from '@quadside/core/campuses';
import type { Coordinates } from '@quadside/core/common';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { HouseNumber } from './addressText';
import { interpolateNumber } from './interpolation';
import type { Street } from './streetMatching';
import { addressPoints, streets } from './tables';

/** An interpolated point is taken to be as accurate as an imported point this many numbers away. */
const INTERPOLATION_NUMBER_ERROR = 10;

/** The best known position of a house number on one street. */
export interface StreetPosition extends Coordinates {
  street: Street;
  isExact: boolean;
  /** The estimated error, in house numbers. */
  numberError: number;
}

/** Lists each street once. Those in the street table are nearest the campus, so they come first. */
export async function listStreets({ db }: Context, campusId: string): Promise<Street[]> {
  const rows = await db
    .selectDistinctOn([streets.key], {
      key: streets.key,
      name: streets.name,
      source: streets.source,
    })
    .from(streets)
    .where(eq(streets.campusId, campusId))
    .orderBy(streets.key, streets.source);
  return [
    ...rows.filter((row) => row.source === 'street_table'),
    ...rows.filter((row) => row.source === 'address_file'),
  ];
}

/** Selects the imported point with the nearest number on each street, preferring the same side. */
function selectNearestPoints(
  { db }: Context,
  { id, center }: Campus,
  streetKeys: string[],
  { number, suffix }: HouseNumber,
) {
  const difference = sql`abs(${addressPoints.number} - ${number})`;
  return db
    .selectDistinctOn([addressPoints.streetKey])
    .from(addressPoints)
    .where(and(eq(addressPoints.campusId, id), inArray(addressPoints.streetKey, streetKeys)))
    .orderBy(
      addressPoints.streetKey,
      sql`${difference} + ${difference} % 2 * 2`,
      ne(addressPoints.suffix, suffix),
      // A regional file can hold the same address in two towns.
      sql`point(${addressPoints.lng}, ${addressPoints.lat}) <-> point(${center.lng}, ${center.lat})`,
    );
}

/** Returns the position of `houseNumber` on each of `candidates`, in the same order. */
export async function locateOnStreets(
  context: Context,
  campus: Campus,
  candidates: Street[],
  houseNumber: HouseNumber,
): Promise<StreetPosition[]> {
  const keys = candidates.map((street) => street.key);
  const importedPoints = await selectNearestPoints(context, campus, keys, houseNumber);
  const tableRows = await context.db
    .select({ key: streets.key, points: streets.points })
    .from(streets)
    .where(
      and(
        eq(streets.campusId, campus.id),
        eq(streets.source, 'street_table'),
        inArray(streets.key, keys),
      ),
    );
  const getNumberError = (point: { number: number } | undefined) =>
    point ? Math.abs(point.number - houseNumber.number) : Infinity;

  return candidates.flatMap((street) => {
    const imported = importedPoints.find((point) => point.streetKey === street.key);
    const tablePoints = tableRows.find((row) => row.key === street.key)?.points ?? [];
    const interpolated = interpolateNumber(tablePoints, houseNumber.number);
    const importedError = getNumberError(imported);
    const interpolatedError = getNumberError(interpolated) + INTERPOLATION_NUMBER_ERROR;
    const point = importedError <= interpolatedError ? imported : interpolated;
    if (!point) return [];
    return {
      street,
      lat: point.lat,
      lng: point.lng,
      isExact: importedError === 0 && imported?.suffix === houseNumber.suffix,
      numberError: Math.min(importedError, interpolatedError),
    };
  });
}
