import { getDistanceKm } from '@quadside/core/common';
import type { GeocodedAddress, GeocodingResult } from '@quadside/core/geocoding';
import { getCampus } from '../campuses/campuses';
import type { Context } from '../context';
import { formatAddress, parseAddress, type ParsedAddress } from './addressText';
import { listStreets, locateOnStreets, type StreetPosition } from './streetLookup';
import { findNamedStreets, findSimilarStreets } from './streetMatching';

const HOUSING_RADIUS_FACTOR = 2;
const MAX_CANDIDATE_COUNT = 20;
const MAX_SUGGESTION_COUNT = 4;
const MAX_NUMBER_ERROR = 50;

function toGeocodedAddress(parsed: ParsedAddress, position: StreetPosition): GeocodedAddress {
  const { street, lat, lng, isExact } = position;
  return {
    placeId: `${street.key.replaceAll(' ', '-')}:${parsed.number}:${parsed.suffix}`,
    address: formatAddress(parsed, street.name),
    lat,
    lng,
    isApproximate: !isExact,
  };
}

function isNearTypedNumber({ numberError }: StreetPosition): boolean {
  return numberError <= MAX_NUMBER_ERROR;
}

/** Keeps the streets that have the exact number, or else numbers near it, or else all of them. */
function selectBestPositions(positions: StreetPosition[]): StreetPosition[] {
  const exactPositions = positions.filter((position) => position.isExact);
  if (exactPositions.length > 0) return exactPositions;
  const nearPositions = positions.filter(isNearTypedNumber);
  return nearPositions.length > 0 ? nearPositions : positions;
}

/** Moves the streets whose numbers are far from the typed one to the end. */
function sortNearNumbersFirst(positions: StreetPosition[]): StreetPosition[] {
  return [
    ...positions.filter(isNearTypedNumber),
    ...positions.filter((position) => !isNearTypedNumber(position)),
  ];
}

/** Resolves `text` from the campus's own data. Partial, misspelt or ambiguous text never matches. */
export async function geocodeAddress(
  context: Context,
  campusId: string,
  text: string,
): Promise<GeocodingResult> {
  const campus = await getCampus(context, campusId);
  const parsed = parseAddress(text, campus.city);
  if (!parsed)
    return { isMatch: false, reason: 'Enter the house number, then the street.', suggestions: [] };

  const maxDistanceKm = campus.radiusKm * HOUSING_RADIUS_FACTOR;
  const getCampusDistanceKm = (position: StreetPosition) => getDistanceKm(campus.center, position);
  const isInsideRadius = (position: StreetPosition) =>
    getCampusDistanceKm(position) <= maxDistanceKm;
  const buildRefusal = (reason: string, positions: StreetPosition[]): GeocodingResult => ({
    isMatch: false,
    reason,
    suggestions: positions
      .slice(0, MAX_SUGGESTION_COUNT)
      .map((position) => toGeocodedAddress(parsed, position)),
  });

  const streets = await listStreets(context, campusId);
  const namedStreets = findNamedStreets(streets, parsed.streetText);
  if (namedStreets.length === 0) {
    const similar = findSimilarStreets(streets, parsed.streetText).slice(0, MAX_CANDIDATE_COUNT);
    const positions = await locateOnStreets(context, campus, similar, parsed);
    const suggestions = sortNearNumbersFirst(positions.filter(isInsideRadius));
    const advice =
      suggestions.length > 0 ? 'Choose one of the suggestions.' : 'Check the spelling.';
    return buildRefusal(`We can't find that street near campus. ${advice}`, suggestions);
  }

  const positions = selectBestPositions(
    await locateOnStreets(context, campus, namedStreets, parsed),
  );
  const [position, ...alternatives] = positions.filter(isInsideRadius);
  if (!position) {
    const distanceKm = Math.min(...positions.map(getCampusDistanceKm)).toFixed(1);
    return buildRefusal(
      `Housing must be within ${maxDistanceKm} km of campus. This address is ${distanceKm} km away.`,
      [],
    );
  }
  if (alternatives.length > 0)
    return buildRefusal('More than one address matches. Choose yours.', [
      position,
      ...alternatives,
    ]);
  return { isMatch: true, match: toGeocodedAddress(parsed, position) };
}
