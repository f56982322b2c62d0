import { listingEndpoints } from '@quadside/core/listings';
import type { Context } from '../context';
import type { Registry } from '../registry';
import { deleteListing, unpublishListing } from './lifecycle';
import { getListingDetail } from './listingDetail';
import { countOwnListings, getOwnListing, listOwnListings } from './ownListings';
import { getRentalAvailability } from './rentalAvailability';
import { saveListing } from './saveListing';

export function registerListings(registry: Registry, context: Context): void {
  registry.addRoute(listingEndpoints.saveListing, ({ user, params, body }) =>
    saveListing(context, user, params.id, body),
  );
  registry.addRoute(listingEndpoints.unpublishListing, ({ user, params }) =>
    unpublishListing(context, user, params.id),
  );
  registry.addRoute(listingEndpoints.deleteListing, ({ user, params }) =>
    deleteListing(context, user, params.id),
  );
  registry.addRoute(listingEndpoints.getListing, ({ user, params }) =>
    getListingDetail(context, user, params.id),
  );
  registry.addRoute(listingEndpoints.getAvailability, ({ user, params }) =>
    getRentalAvailability(context, user, params.id),
  );
  registry.addRoute(listingEndpoints.listOwnListings, ({ user, query }) =>
    listOwnListings(context, user, query),
  );
  registry.addRoute(listingEndpoints.countOwnListings, ({ user }) =>
    countOwnListings(context, user),
  );
  registry.addRoute(listingEndpoints.getOwnListing, ({ user, params }) =>
    getOwnListing(context, user, params.id),
  );
}
