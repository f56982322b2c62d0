import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  pageQuerySchema,
} from '../common';
import { listingCardSchema } from '../listings';
import { itemRequestSchema, REQUEST_TITLE_MAX_LENGTH, requestInputSchema } from './request';

/** `open` is every visible open request. `mine` is the caller's own, in any status. */
export const REQUEST_SCOPES = ['open', 'mine'] as const;
export type RequestScope = (typeof REQUEST_SCOPES)[number];

const requestQuerySchema = pageQuerySchema.extend({
  scope: z.enum(REQUEST_SCOPES).default('open'),
  text: createTextSchema({ maxLength: REQUEST_TITLE_MAX_LENGTH }).default(''),
});

export type RequestQuery = z.infer<typeof requestQuerySchema>;

export const requestEndpoints = {
  listRequests: defineEndpoint({
    method: 'GET',
    path: '/requests',
    summary: 'List or search requests, newest first',
    query: requestQuerySchema,
    response: createPageSchema(itemRequestSchema),
  }),
  getRequest: defineEndpoint({
    method: 'GET',
    path: '/requests/:id',
    summary: 'Read a request',
    params: idParamsSchema,
    response: itemRequestSchema,
  }),
  saveRequest: defineEndpoint({
    method: 'PUT',
    path: '/requests/:id',
    summary: 'Create a request under a client-generated id, or edit an open one',
    params: idParamsSchema,
    body: requestInputSchema,
    response: itemRequestSchema,
  }),
  closeRequest: defineEndpoint({
    method: 'POST',
    path: '/requests/:id/close',
    summary: "Close one of the caller's requests",
    params: idParamsSchema,
    response: itemRequestSchema,
  }),
  listRequestMatches: defineEndpoint({
    method: 'GET',
    path: '/requests/:id/matches',
    summary: "List the newest listings that match one of the caller's requests",
    params: idParamsSchema,
    response: z.array(listingCardSchema),
  }),
};
