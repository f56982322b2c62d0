import type { SavedSearch } from '@quadside/core/search';
import { addFavourite } from '@quadside/server/search/favourites';
import { saveSearch } from '@quadside/server/search/savedSearches';
import { listingEvents } from '@quadside/server/search/tables';
import { getSeedListing } from './listings';
import { backdateContext, getSessionUser, type Seed } from './seed';

const FAVOURITE_TITLES = [
  'Over-ear headphones',
  "Winter parka, women's M",
  'Human Anatomy and Physiology',
  'Thermodynamics, 8th ed.',
  'Teapot and four cups',
];

const SAVED_SEARCHES: Pick<SavedSearch, 'criteria' | 'hasAlert'>[] = [
  { criteria: { type: 'sale', text: 'ANAT 101, PSYC 100, PHGY 215' }, hasAlert: true },
  { criteria: { type: 'sale', text: 'mini fridge', maxPriceCents: 8000 }, hasAlert: true },
  { criteria: { type: 'rental', category: 'sports', maxPriceCents: 2000 }, hasAlert: false },
];

const SEARCH_AGE_HOURS = 5 * 24;

export async function seedSearches(seed: Seed): Promise<void> {
  const { context } = seed;
  const buyer = getSessionUser(seed, 'buyer');
  for (const [index, title] of FAVOURITE_TITLES.entries()) {
    const listing = await getSeedListing(seed, title);
    await addFavourite(backdateContext(context, index), buyer, listing.id);
  }
  for (const [index, search] of SAVED_SEARCHES.entries())
    await saveSearch(backdateContext(context, SEARCH_AGE_HOURS + index), buyer, search);

  // The seeded listings are backdated, so they send no alerts.
  await context.db.delete(listingEvents);
}
