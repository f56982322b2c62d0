import type { Category } from '@quadside/core/listings';
import type { MemberKey } from './members';

/** A listing that exists only for one seeded order. A deposit makes it a three-day rental. */
export type SeedTrade = [
  daysAgo: number,
  seller: MemberKey,
  buyer: MemberKey,
  title: string,
  category: Category,
  icon: string,
  unitPriceCents: number,
  depositCents?: number,
];

export const COMPLETED_TRADES: SeedTrade[] = [
  [104, 'seller', 'jun', 'Engineering Mechanics: Statics', 'textbooks', 'blue-book', 5500],
  [97, 'seller', 'buyer', 'Clip-on desk lamp', 'furniture', 'light-bulb', 1200],
  [91, 'seller', 'noor', 'Drafting set', 'supplies', 'triangular-ruler', 900],
  [86, 'sofia', 'buyer', 'Introduction to Statistics', 'textbooks', 'green-book', 3500],
  [79, 'seller', 'liam', 'Cordless sander', 'tools', 'carpentry-saw', 500, 3000],
  [72, 'seller', 'sofia', 'Twin-bell alarm clock', 'other', 'alarm-clock', 800],
  [66, 'theo', 'amelie', 'Portable radio', 'electronics', 'radio', 2000],
  [60, 'seller', 'wei', 'Power bank, 20,000 mAh', 'electronics', 'battery', 1800],
  [54, 'buyer', 'noor', 'Molecular model kit', 'supplies', 'atom-symbol', 1500],
  [48, 'seller', 'theo', 'Bike helmet, size M', 'bikes', 'rescue-workers-helmet', 2200],
  [42, 'jun', 'wei', 'Arcade stick', 'games', 'joystick', 4500],
  [37, 'seller', 'amelie', 'LED photo light', 'electronics', 'flashlight', 600, 4000],
  [31, 'liam', 'theo', 'Soccer ball, size 5', 'sports', 'soccer-ball', 1000],
  [27, 'seller', 'jun', 'Differential Equations', 'textbooks', 'closed-book', 4800],
  [23, 'amelie', 'buyer', 'Instant camera', 'electronics', 'camera-with-flash', 700, 4000],
  [20, 'seller', 'sofia', 'French press', 'kitchen', 'hot-beverage', 1400],
  [17, 'wei', 'seller', 'Wool scarf', 'clothing', 'scarf', 1000],
  [16, 'noor', 'liam', 'Cactus in a painted pot', 'other', 'cactus', 600],
  [9, 'seller', 'wei', 'Thermodynamics, 8th ed.', 'textbooks', 'orange-book', 6000],
  [5, 'seller', 'buyer', 'Compact umbrella', 'other', 'umbrella', 700],
];

export const PAID_TRADES: SeedTrade[] = [
  [1, 'seller', 'buyer', 'Organic Chemistry, 8th ed.', 'textbooks', 'alembic', 5200],
  [0.2, 'buyer', 'jun', 'Dissection kit', 'supplies', 'scissors', 1600],
];

export const PICKED_UP_TRADES: SeedTrade[] = [
  [0.9, 'theo', 'buyer', 'Five-string banjo', 'music', 'banjo', 800, 6000],
];

export const RETURNED_TRADES: SeedTrade[] = [
  [2.3, 'liam', 'buyer', 'Wooden toboggan', 'sports', 'sled', 400, 2500],
];

export const DISPUTED_TRADES: SeedTrade[] = [
  [4, 'sofia', 'liam', 'Fishing rod and tackle box', 'sports', 'fishing-pole', 600, 8000],
];
