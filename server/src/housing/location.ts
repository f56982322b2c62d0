import {
  type GeocodedAddress,
  isPinOffsetAllowed,
  PIN_OFFSET_MESSAGE,
  selectAddress,
} from '@quadside/core/geocoding';
import type { HousingInput } from '@quadside/core/housing';
import type { Context } from '../context';
import { geocodeAddress } from '../geocoding/geocoder';
import { createFieldError } from '../platform/errors';

/** Decides the stored address and pin. The client's `pin` only adjusts an approximate point. */
export async function resolveLocation(
  context: Context,
  campusId: string,
  { address, placeId, pin }: Pick<HousingInput, 'address' | 'placeId' | 'pin'>,
): Promise<GeocodedAddress> {
  const result = selectAddress(await geocodeAddress(context, campusId, address), placeId);
  if (!result.isMatch) throw createFieldError({ address: result.reason });

  const { match } = result;
  if (pin === null || !match.isApproximate) return match;
  if (!isPinOffsetAllowed(match, pin)) throw createFieldError({ pin: PIN_OFFSET_MESSAGE });
  return { ...match, ...pin };
}
