import { z } from 'zod';
import { coordinatesSchema, defineEndpoint, idSchema } from '../common';

/** A labelled point where two members meet. */
export const meetSpotSchema = coordinatesSchema.extend({ label: z.string() });

const campusSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  emailDomains: z.array(z.string()),
});

export const campusSchema = campusSummarySchema.extend({
  center: coordinatesSchema,
  radiusKm: z.number(),
  currency: z.string(),
  timeZone: z.string(),
  meetSpots: z.array(meetSpotSchema),
});

export type MeetSpot = z.infer<typeof meetSpotSchema>;
export type CampusSummary = z.infer<typeof campusSummarySchema>;
export type Campus = z.infer<typeof campusSchema>;

export const campusEndpoints = {
  listCampuses: defineEndpoint({
    method: 'GET',
    path: '/campuses',
    summary: 'List the active campuses',
    access: 'public',
    response: z.array(campusSummarySchema),
  }),
};
