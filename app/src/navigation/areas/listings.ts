import type { ListingCard, ListingType } from '@quadside/core/listings';
import type { Area } from '../types';

export type ListingParams = {
  /** `card` lets the screen render before the listing has loaded. */
  ListingDetail: { listingId: string; card?: ListingCard };
  ListingForm: { type: ListingType } | { listingId: string };
  MyListings: undefined;
};

export const listingArea: Area = { screens: {} };
