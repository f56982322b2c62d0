import { expect, it } from 'vitest';
import { computeTrustTier } from './trustTier';

const BASE_RECORD = {
  isProfileComplete: true,
  completedTrades: 0,
  ratingAvg: 0,
  upheldReportCount: 0,
};

it.each([
  [{}, 'new'],
  [{ completedTrades: 1, isProfileComplete: false }, 'new'],
  [{ completedTrades: 1 }, 'verified'],
  [{ completedTrades: 4, ratingAvg: 5 }, 'verified'],
  [{ completedTrades: 5, ratingAvg: 3.99 }, 'verified'],
  [{ completedTrades: 5, ratingAvg: 4 }, 'trusted'],
  [{ completedTrades: 19, ratingAvg: 5 }, 'trusted'],
  [{ completedTrades: 20, ratingAvg: 4.49 }, 'trusted'],
  [{ completedTrades: 20, ratingAvg: 4.5 }, 'top'],
  [{ completedTrades: 20, ratingAvg: 4.5, upheldReportCount: 2 }, 'top'],
  [{ completedTrades: 20, ratingAvg: 4.5, upheldReportCount: 3 }, 'trusted'],
  [{ completedTrades: 20, ratingAvg: 4.5, upheldReportCount: 6 }, 'verified'],
  [{ completedTrades: 1, upheldReportCount: 9 }, 'new'],
])('computes the tier of %j as %s', (overrides, expectedTier) => {
  expect(computeTrustTier({ ...BASE_RECORD, ...overrides })).toBe(expectedTier);
});
