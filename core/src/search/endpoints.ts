import { z } from 'zod';
import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common';
import { listingCardSchema } from '../listings';
import { feedQuerySchema } from './criteria';

const listingPageSchema = createPageSchema(listingCardSchema);

const feedPageSchema = listingPageSchema.extend({
  /** The text that was searched instead, when `text` matched nothing because of a typo. */
  correctedText: z.string().nullable(),
});

export type FeedPage = z.infer<typeof feedPageSchema>;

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
};
