import { z } from 'zod';
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common';
import { listingCardSchema } from '../listings';
import { photoSchema } from '../media';
import { feedQuerySchema, searchCriteriaSchema } from './criteria';

const listingPageSchema = createPageSchema(listingCardSchema);

const feedPageSchema = listingPageSchema.extend({
  /** The text that was searched instead, when `text` matched nothing because of a typo. */
  correctedText: z.string().nullable(),
});

const savedSearchSchema = z.object({
  id: idSchema,
  criteria: searchCriteriaSchema,
  hasAlert: z.boolean(),
  /** Other members' matches that were published since the last view. Counting stops at 100. */
  newMatchCount: z.int(),
  newestMatchPhoto: photoSchema.nullable(),
});

export type FeedPage = z.infer<typeof feedPageSchema>;
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const searchEndpoints = {
  searchListings: defineEndpoint({
    method: 'GET',
    path: '/feed',
    summary: 'Browse or search the active listings of the campus',
    query: feedQuerySchema,
    response: feedPageSchema,
  }),
  listMemberListings: defineEndpoint({
    method: 'GET',
    path: '/members/:id/listings',
    summary: "List a member's active listings, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: listingPageSchema,
  }),
  listFavourites: defineEndpoint({
    method: 'GET',
    path: '/favourites',
    summary: 'List favourite listings, most recently added first',
    query: pageQuerySchema,
    response: listingPageSchema,
  }),
  listFavouriteIds: defineEndpoint({
    method: 'GET',
    path: '/favourite-ids',
    summary: 'List the ids of all favourite listings',
    response: z.array(idSchema),
  }),
  addFavourite: defineEndpoint({
    method: 'PUT',
    path: '/favourites/:id',
    summary: 'Add a listing to the favourites',
    params: idParamsSchema,
  }),
  removeFavourite: defineEndpoint({
    method: 'DELETE',
    path: '/favourites/:id',
    summary: 'Remove a listing from the favourites',
    params: idParamsSchema,
  }),
  listSavedSearches: defineEndpoint({
    method: 'GET',
    path: '/saved-searches',
    summary: 'List saved searches, newest first, with their counts of new matches',
    response: z.array(savedSearchSchema),
  }),
  saveSearch: defineEndpoint({
    method: 'POST',
    path: '/saved-searches',
    summary: 'Save a search. Saving the same criteria again updates the existing one',
    body: savedSearchSchema.pick({ criteria: true, hasAlert: true }),
    response: z.object({ id: idSchema }),
  }),
  setSavedSearchAlert: defineEndpoint({
    method: 'PUT',
    path: '/saved-searches/:id/alert',
    summary: 'Turn the alert of a saved search on or off',
    params: idParamsSchema,
    body: savedSearchSchema.pick({ hasAlert: true }),
  }),
  markSavedSearchViewed: defineEndpoint({
    method: 'POST',
    path: '/saved-searches/:id/view',
    summary: 'Reset the count of new matches',
    params: idParamsSchema,
  }),
  deleteSavedSearch: defineEndpoint({
    method: 'DELETE',
    path: '/saved-searches/:id',
    summary: 'Delete a saved search',
    params: idParamsSchema,
  }),
};
