import { expect, it } from 'vitest';
import { findProhibitedTerms } from './prohibitedItems';

it.each([
  ['BB gun with pellets', 'gun'],
  ['VAPES, barely used', 'vape'],
  ['Vódka (sealed)', 'vodka'],
  ['PSYC 100 test-bank', 'test bank'],
  ['Fake  IDs', 'fake id'],
  ['Glue gun and a pellet gun', 'gun'],
  ['Casino vodka', 'vodka'],
])('flags "%s" for %s', (text, term) => {
  expect(findProhibitedTerms(text)).toMatchObject([{ term }]);
});

it.each([
  'Hot glue gun',
  'Guns, Germs, and Steel',
  "Guns N' Roses vinyl",
  'Massage-gun, like new',
  'Burgundy sweater',
  'Tweed jacket',
  'Shotgun mic for film students',
  'Set of 4 wine glasses',
  'Beer pong table',
  'Quiet house: no cannabis, no vapes',
])('does not flag "%s"', (text) => {
  expect(findProhibitedTerms(text)).toEqual([]);
});
