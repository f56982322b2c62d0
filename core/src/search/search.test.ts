import { expect, it } from 'vitest';
import { getDistanceBand } from './distanceBand';
import { formatSearchScope } from './labels';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;

it.each([
  [0.99, '<1 km'],
  [1.01, '1–2 km'],
  [4.99, '2–5 km'],
  [5.01, '5+ km'],
])('puts %f km in the band %s', (distanceKm, expectedLabel) => {
  const point = { lat: 44 + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng: -76 };
  expect(getDistanceBand({ lat: 44, lng: -76 }, point).shortLabel).toBe(expectedLabel);
});

it.each([
  [{ maxPriceCents: 0 }, 'For sale · Free'],
  [{ minPriceCents: 0, maxPriceCents: 1250 }, 'For sale · Up to $12.50'],
  [{ minPriceCents: 500 }, 'For sale · $5 and up'],
  [{ minPriceCents: 500, maxPriceCents: 900 }, 'For sale · $5 to $9'],
  [{ category: 'bikes' }, 'For sale'],
  [{ text: 'lock', category: 'bikes', conditions: ['like_new'] }, 'For sale · Bikes · Like new'],
])('describes %j as %s', (criteria, expectedScope) => {
  expect(formatSearchScope({ type: 'sale', ...criteria }, 'CAD')).toBe(expectedScope);
});
