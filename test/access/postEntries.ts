import { geocodingEndpoints } from '@quadside/core/geocoding';
import { housingEndpoints } from '@quadside/core/housing';
import { listingEndpoints } from '@quadside/core/listings';
import { requestEndpoints } from '@quadside/core/requests';
import { searchEndpoints } from '@quadside/core/search';
import { buildInput, type RouteEntry } from './entry';
import type { Records } from './records';

const MAP_BOUNDS = { south: 44, west: -77, north: 45, east: -76 };

/** Returns the input that saves `post` again, unchanged. */
function buildSaveInput(post: { id: string; photos: { id: string }[] }) {
  const photoIds = post.photos.map((photo) => photo.id);
  return buildInput(post, { ...post, photoIds, isDraft: false });
}

export function listPostEntries(records: Records): RouteEntry[] {
  const { owner, sale, rental, housing, request, savedSearch } = records;
  return [
    [listingEndpoints.getListing, 'campusRecord', buildInput(sale)],
    [listingEndpoints.getListing, 'unpublishedPost', buildInput(records.draftListing)],
    [listingEndpoints.getListing, 'unpublishedPost', buildInput(records.hiddenListing)],
    [listingEndpoints.getAvailability, 'campusRecord', buildInput(rental)],
    [listingEndpoints.getOwnListing, 'privateRecord', buildInput(sale)],
    [listingEndpoints.saveListing, 'privateRecord', buildSaveInput(sale)],
    [listingEndpoints.unpublishListing, 'privateRecord', buildInput(sale)],
    [listingEndpoints.deleteListing, 'privateRecord', buildInput(sale)],
    [listingEndpoints.listOwnListings, 'anyMember', { query: { status: 'draft' } }],
    [listingEndpoints.countOwnListings, 'anyMember'],

    [searchEndpoints.searchListings, 'campusList', { query: { type: 'sale' } }],
    [searchEndpoints.searchListings, 'campusList', { query: { type: 'rental' } }],
    [searchEndpoints.searchListings, 'campusList', { query: { type: 'sale', text: 'fridge' } }],
    [searchEndpoints.listFavourites, 'anyMember'],
    [searchEndpoints.listFavouriteIds, 'anyMember'],
    [searchEndpoints.listMemberListings, 'campusRecord', buildInput(owner)],
    [searchEndpoints.addFavourite, 'campusRecord', buildInput(sale)],
    [searchEndpoints.addFavourite, 'unpublishedPost', buildInput(records.draftListing)],
    [searchEndpoints.addFavourite, 'unpublishedPost', buildInput(records.hiddenListing)],
    [searchEndpoints.removeFavourite, 'anyMember', buildInput(sale)],
    [searchEndpoints.listSavedSearches, 'anyMember'],
    [
      searchEndpoints.saveSearch,
      'anyMember',
      { body: { criteria: { type: 'sale', text: 'fridge' }, hasAlert: true } },
    ],
    [
      searchEndpoints.setSavedSearchAlert,
      'privateRecord',
      buildInput(savedSearch, { hasAlert: true }),
    ],
    [searchEndpoints.markSavedSearchViewed, 'privateRecord', buildInput(savedSearch)],
    [searchEndpoints.deleteSavedSearch, 'privateRecord', buildInput(savedSearch)],

    [geocodingEndpoints.geocodeAddress, 'anyMember', { query: { text: '350 Johnson St' } }],
    [housingEndpoints.listPins, 'campusList'],
    [housingEndpoints.listHousing, 'campusList', { query: MAP_BOUNDS }],
    [housingEndpoints.listOwnHousing, 'anyMember'],
    [housingEndpoints.getHousing, 'campusRecord', buildInput(housing)],
    [housingEndpoints.saveHousing, 'privateRecord', buildSaveInput(housing)],
    [housingEndpoints.setHousingStatus, 'privateRecord', buildInput(housing, { status: 'taken' })],
    [housingEndpoints.deleteHousing, 'privateRecord', buildInput(housing)],

    [requestEndpoints.listRequests, 'campusList'],
    [requestEndpoints.listRequests, 'campusList', { query: { text: 'fridge' } }],
    [requestEndpoints.getRequest, 'campusRecord', buildInput(request)],
    [requestEndpoints.saveRequest, 'privateRecord', buildInput(request, request)],
    [requestEndpoints.closeRequest, 'privateRecord', buildInput(request)],
    [requestEndpoints.listRequestMatches, 'privateRecord', buildInput(request)],
  ];
}
