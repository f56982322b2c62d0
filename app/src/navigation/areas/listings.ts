import type { ListingCard, ListingType } from '@quadside/core/listings';
import type { FormStep } from '../../hooks/listings/useFormSteps';
import { ListingDetailScreen } from '../../screens/listings/ListingDetailScreen';
import { ListingFormScreen } from '../../screens/listings/ListingFormScreen';
import { MyListingsScreen } from '../../screens/listings/MyListingsScreen';
import type { Area } from '../types';

export type ListingParams = {
  /** `card` lets the screen render before the listing has loaded. */
  ListingDetail: { listingId: string; card?: ListingCard };
  ListingForm: { type: ListingType } | { listingId: string; step?: FormStep };
  MyListings: undefined;
};

export const listingArea: Area = {
  screens: {
    ListingDetail: ListingDetailScreen,
    ListingForm: ListingFormScreen,
    MyListings: MyListingsScreen,
  },
};
