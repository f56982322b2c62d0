import { expect, it } from 'vitest';
import { suggestOfferAmounts } from './offer';

it('suggests whole dollars below the asking price for an opening offer', () => {
  expect(suggestOfferAmounts(4000)).toEqual([3100, 3400, 3700]);
});

it('suggests amounts between the two sides for a counter-offer', () => {
  expect(suggestOfferAmounts(10_500, 9500)).toEqual([9800, 10_000, 10_300]);
});

it('suggests nothing when no whole dollar lies between the two sides', () => {
  expect(suggestOfferAmounts(2000, 1900)).toEqual([]);
});
