import { AlertSubscriber } from '../../components/search/AlertSubscriber';
import { FavouritesScreen } from '../../screens/search/FavouritesScreen';
import { MarketplaceScreen, RentalsScreen } from '../../screens/search/FeedScreen';
import { SavedSearchesScreen } from '../../screens/search/SavedSearchesScreen';
import { SavedSearchScreen } from '../../screens/search/SavedSearchScreen';
import type { Area } from '../types';

export type SearchParams = {
  Favourites: undefined;
  SavedSearches: undefined;
  SavedSearch: { savedSearchId: string };
};

export const searchArea: Area = {
  tabs: { Marketplace: MarketplaceScreen, Rentals: RentalsScreen },
  screens: {
    Favourites: FavouritesScreen,
    SavedSearches: SavedSearchesScreen,
    SavedSearch: SavedSearchScreen,
  },
  Subscriber: AlertSubscriber,
};
