export const MAX_PRICE_CENTS = 1_000_000;
export const MAX_DEPOSIT_CENTS = 200_000;
export const MAX_RENTAL_DAYS = 30;

export const LISTING_TYPES = ['sale', 'rental'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const LISTING_STATUSES = [
  'draft',
  'active',
  'reserved',
  'sold',
  'hidden',
  'deleted',
] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const CATEGORIES = [
  'textbooks',
  'furniture',
  'electronics',
  'kitchen',
  'clothing',
  'bikes',
  'sports',
  'music',
  'games',
  'tools',
  'supplies',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  textbooks: 'Textbooks',
  furniture: 'Furniture',
  electronics: 'Electronics',
  kitchen: 'Kitchen',
  clothing: 'Clothing',
  bikes: 'Bikes',
  sports: 'Sports & outdoors',
  music: 'Music',
  games: 'Games',
  tools: 'Tools',
  supplies: 'School supplies',
  other: 'Other',
};

export const CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
};
