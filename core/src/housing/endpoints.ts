import { z } from 'zod';
import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from '../common';
import { housingFiltersSchema } from './filters';
import { housingCardSchema, housingInputSchema, housingPinSchema, housingSchema } from './housing';

const latitudeSchema = z.coerce.number<number>().min(-90).max(90);
const longitudeSchema = z.coerce.number<number>().min(-180).max(180);

export const housingEndpoints = {
  listPins: defineEndpoint({
    method: 'GET',
    path: '/housing-pins',
    summary: "List the map pins of the campus's available housing",
    query: housingFiltersSchema,
    response: z.array(housingPinSchema),
  }),
  listHousing: defineEndpoint({
    method: 'GET',
    path: '/housing',
    summary: 'List the available housing inside a map area, newest first',
    query: housingFiltersSchema.extend({
      ...pageQuerySchema.shape,
      south: latitudeSchema.default(-90),
      west: longitudeSchema.default(-180),
      north: latitudeSchema.default(90),
      east: longitudeSchema.default(180),
    }),
    response: createPageSchema(housingCardSchema),
  }),
  listOwnHousing: defineEndpoint({
    method: 'GET',
    path: '/me/housing',
    summary: "List the member's own housing posts, newest first",
    query: pageQuerySchema,
    response: createPageSchema(housingCardSchema),
  }),
  getHousing: defineEndpoint({
    method: 'GET',
    path: '/housing/:id',
    summary: 'Read a housing post',
    params: idParamsSchema,
    response: housingSchema,
  }),
  saveHousing: defineEndpoint({
    method: 'PUT',
    path: '/housing/:id',
    summary: 'Publish a housing post under a client-generated id, or edit it',
    requestsPerMinute: 20,
    params: idParamsSchema,
    body: housingInputSchema,
    response: housingSchema,
  }),
  setHousingStatus: defineEndpoint({
    method: 'PUT',
    path: '/housing/:id/status',
    summary: 'Mark a housing post as taken, or as available again',
    requestsPerMinute: 20,
    params: idParamsSchema,
    body: z.object({ status: z.enum(['active', 'taken']) }),
  }),
  deleteHousing: defineEndpoint({
    method: 'DELETE',
    path: '/housing/:id',
    summary: 'Delete a housing post',
    params: idParamsSchema,
  }),
};
