import { searchEndpoints } from '@quadside/core/search';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { sendDueAlertEmails } from './alerts/alertEmails';
import { processListingEvents } from './alerts/alerts';
import { addFavourite, listFavouriteIds, listFavourites, removeFavourite } from './favourites';
import { searchListings } from './feed/feed';
import { listMemberListings } from './memberListings';
import {
  deleteSavedSearch,
  listSavedSearches,
  saveSearch,
  updateSavedSearch,
} from './savedSearches';

export function registerSearch(registry: Registry, context: Context): void {
  registry.addRawRoute(searchEndpoints.searchListings, async ({ user, query }, reply) =>
    reply.type('application/json').send(await searchListings(context, user, query)),
  );
  registry.addRoute(searchEndpoints.listMemberListings, ({ user, params, query }) =>
    listMemberListings(context, user, params.id, query.cursor),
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

  registry.addRoute(searchEndpoints.listSavedSearches, ({ user }) =>
    listSavedSearches(context, user),
  );
  registry.addRoute(searchEndpoints.saveSearch, ({ user, body }) =>
    saveSearch(context, user, body),
  );
  registry.addRoute(searchEndpoints.setSavedSearchAlert, ({ user, params, body }) =>
    updateSavedSearch(context, user, params.id, body),
  );
  registry.addRoute(searchEndpoints.markSavedSearchViewed, ({ user, params }) =>
    updateSavedSearch(context, user, params.id, { viewedAt: context.clock.now() }),
  );
  registry.addRoute(searchEndpoints.deleteSavedSearch, ({ user, params }) =>
    deleteSavedSearch(context, user, params.id),
  );

  registry.addSweep('process_listing_events', () => processListingEvents(context));
  registry.addSweep('send_alert_emails', () => sendDueAlertEmails(context));
}
