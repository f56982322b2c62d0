import { z } from 'zod';
import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from '../common';
import { LISTING_STATUSES } from './attributes';
import {
  availabilitySchema,
  editableListingSchema,
  listingDetailSchema,
  ownListingSchema,
  ownListingStatusSchema,
} from './listing';
import { listingInputSchema } from './listingInput';

export const listingEndpoints = {
  saveListing: defineEndpoint({
    method: 'PUT',
    path: '/listings/:id',
    summary: 'Create or edit a draft or a published listing, under an id that the client generates',
    params: idParamsSchema,
    body: listingInputSchema,
    response: ownListingSchema,
  }),
  unpublishListing: defineEndpoint({
    method: 'POST',
    path: '/listings/:id/unpublish',
    summary: 'Turn a published listing back into a draft',
    params: idParamsSchema,
  }),
  deleteListing: defineEndpoint({
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Delete a listing that has no active order',
    params: idParamsSchema,
  }),
  getListing: defineEndpoint({
    method: 'GET',
    path: '/listings/:id',
    summary: 'Read a published listing',
    params: idParamsSchema,
    response: listingDetailSchema,
  }),
  getAvailability: defineEndpoint({
    method: 'GET',
    path: '/listings/:id/availability',
    summary: 'Read the blocked and booked dates of a rental',
    params: idParamsSchema,
    response: availabilitySchema,
  }),
  listOwnListings: defineEndpoint({
    method: 'GET',
    path: '/me/listings',
    summary: "List the member's own listings that have one status, newest first",
    query: pageQuerySchema.extend({ status: ownListingStatusSchema }),
    response: createPageSchema(ownListingSchema),
  }),
  countOwnListings: defineEndpoint({
    method: 'GET',
    path: '/me/listing-counts',
    summary: "Count the member's own listings by status",
    response: z.array(z.object({ status: z.enum(LISTING_STATUSES), count: z.int() })),
  }),
  getOwnListing: defineEndpoint({
    method: 'GET',
    path: '/me/listings/:id',
    summary: "Read one of the member's own listings for editing",
    params: idParamsSchema,
    response: editableListingSchema,
  }),
};
