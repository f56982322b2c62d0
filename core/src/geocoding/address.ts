import { z } from 'zod';
import {
  type Coordinates,
  coordinatesSchema,
  createTextSchema,
  defineEndpoint,
  getDistanceKm,
} from '../common';

export const MAX_PIN_OFFSET_METRES = 200;
export const PIN_OFFSET_MESSAGE = `Keep the pin within ${MAX_PIN_OFFSET_METRES} m of the address.`;

export const addressTextSchema = createTextSchema({
  maxLength: 120,
  requiredMessage: 'Enter the street address.',
});

const geocodedAddressSchema = coordinatesSchema.extend({
  placeId: z.string(),
  /** The address in standard form: "655 Princess St, Unit 4". */
  address: z.string(),
  /** False only for a point from an imported address file. */
  isApproximate: z.boolean(),
});

const geocodingResultSchema = z.discriminatedUnion('isMatch', [
  z.object({ isMatch: z.literal(true), match: geocodedAddressSchema }),
  z.object({
    isMatch: z.literal(false),
    /** Why the text was not accepted, written for users. */
    reason: z.string(),
    suggestions: z.array(geocodedAddressSchema),
  }),
]);

export type GeocodedAddress = z.infer<typeof geocodedAddressSchema>;
export type GeocodingResult = z.infer<typeof geocodingResultSchema>;

/** Turns the suggestion with `placeId` into the match. Without such a suggestion, returns `result`. */
export function selectAddress(result: GeocodingResult, placeId: string | null): GeocodingResult {
  if (result.isMatch) return result;
  const match = result.suggestions.find((suggestion) => suggestion.placeId === placeId);
  return match ? { isMatch: true, match } : result;
}

export function isPinOffsetAllowed(addressPoint: Coordinates, pin: Coordinates): boolean {
  return getDistanceKm(addressPoint, pin) * 1000 <= MAX_PIN_OFFSET_METRES;
}

export const geocodingEndpoints = {
  geocodeAddress: defineEndpoint({
    method: 'GET',
    path: '/addresses',
    summary: 'Geocode an address near the campus, or suggest addresses for partial text',
    query: z.object({ text: addressTextSchema }),
    response: geocodingResultSchema,
  }),
};
