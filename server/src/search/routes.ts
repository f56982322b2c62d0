import { searchEndpoints } from '@quadside/core/search';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { listings } from '../listings/tables';
import type { Registry } from '../registry';
import { addFavourite, listFavouriteIds, listFavourites, removeFavourite } from './favourites';
import { listNewestListings } from './memberListings';

export function registerSearch(registry: Registry, context: Context): void {
  registry.addRoute(searchEndpoints.searchListings, async ({ user, query }) => ({
    ...(await listNewestListings(context, user, eq(listings.type, query.type), query.cursor)),
    correctedText: null,
  }));
  registry.addRoute(searchEndpoints.listMemberListings, ({ user, params, query }) =>
    listNewestListings(context, user, eq(listings.ownerId, params.id), query.cursor),
  );

  registry.addRoute(searchEndpoints.listFavourites, ({ user, query }) =>
    listFavourites(context, user, query.cursor),
  );
  registry.addRoute(searchEndpoints.listFavouriteIds, ({ user }) =>
    listFavouriteIds(context, user),
  );
  registry.addRoute(searchEndpoints.addFavourite, ({ user, params }) =>
    addFavourite(context, user, params.id),
  );
  registry.addRoute(searchEndpoints.removeFavourite, ({ user, params }) =>
    removeFavourite(context, user, params.id),
  );
}
