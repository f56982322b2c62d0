import type { ListingCard } from '@quadside/core/listings';
import type { FeedPage, SavedSearch } from '@quadside/core/search';
import { randomUUID } from 'node:crypto';
import { buildPhoto } from './builders';

export function buildListingCard(overrides = {}): ListingCard {
  return {
    id: randomUUID(),
    type: 'sale',
    status: 'active',
    title: 'Oak desk',
    courseCode: null,
    condition: 'good',
    unitPriceCents: 4000,
    coverPhoto: buildPhoto(),
    meetLat: 44.2284,
    meetLng: -76.4962,
    ownerTrustTier: 'trusted',
    ...overrides,
  };
}

export function buildFeedPage(items: ListingCard[], overrides = {}): FeedPage {
  return { items, nextCursor: null, correctedText: null, ...overrides };
}

export function buildSavedSearch(overrides = {}): SavedSearch {
  return {
    id: randomUUID(),
    criteria: { type: 'sale', text: 'desk' },
    hasAlert: true,
    newMatchCount: 2,
    newestMatchPhoto: null,
    ...overrides,
  };
}
