import { expect, it } from 'vitest';
import { formatDistance, formatPeriod } from './labels';
import { listUpcomingTerms } from './terms';

it('lists the current term on its last day, then the next two', () => {
  expect(listUpcomingTerms('2027-08-31')).toEqual([
    { name: 'Summer', startDate: '2027-05-01', endDate: '2027-08-31' },
    { name: 'Fall', startDate: '2027-09-01', endDate: '2027-12-31' },
    { name: 'Winter', startDate: '2028-01-01', endDate: '2028-04-30' },
  ]);
});

it.each([
  [0.004, '50 m'],
  [0.66, '650 m'],
  [0.99, '1.0 km'],
  [2.44, '2.4 km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

it.each([
  ['2027-05-01', '2027-08-31', '1 May – 31 Aug 2027'],
  ['2027-09-01', '2028-04-30', '1 Sep 2027 – 30 Apr 2028'],
  ['2027-05-01', null, 'From 1 May 2027'],
  [null, '2027-08-31', 'Until 31 Aug 2027'],
])('formats the period %s to %s', (startDate, endDate, expected) => {
  expect(formatPeriod({ startDate, endDate })).toBe(expected);
});
