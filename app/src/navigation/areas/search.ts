import { MarketplaceScreen, RentalsScreen } from '../../screens/search/FeedScreen';
import type { Area } from '../types';

export type SearchParams = {
  Favourites: undefined;
  SavedSearches: undefined;
  SavedSearch: { savedSearchId: string };
};

export const searchArea: Area = {
  tabs: { Marketplace: MarketplaceScreen, Rentals: RentalsScreen },
  screens: {},
};
