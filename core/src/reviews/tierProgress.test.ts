import { expect, it } from 'vitest';
import { getNextTier } from './tierProgress';

function buildRecord(overrides = {}) {
  return {
    isProfileComplete: true,
    completedTrades: 0,
    ratingAvg: 0,
    upheldReportCount: 0,
    ...overrides,
  };
}

it('asks a new member for a photo and one trade', () => {
  expect(getNextTier(buildRecord({ isProfileComplete: false }))).toEqual({
    tier: 'verified',
    goals: [
      { metric: 'photo', current: 0, required: 1 },
      { metric: 'trades', current: 0, required: 1 },
    ],
  });
});

it('asks a demoted member for the requirements of the tier above the next one', () => {
  const record = buildRecord({ completedTrades: 6, ratingAvg: 4.2, upheldReportCount: 3 });
  expect(getNextTier(record)).toEqual({
    tier: 'trusted',
    goals: [
      { metric: 'trades', current: 6, required: 20 },
      { metric: 'rating', current: 4.2, required: 4.5 },
    ],
  });
});

it('returns null at the top tier', () => {
  expect(getNextTier(buildRecord({ completedTrades: 20, ratingAvg: 4.5 }))).toBeNull();
});
