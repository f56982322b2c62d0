import { describe, expect, it } from 'vitest';
import { normalizeCourseCode, normalizeIsbn } from './textbook';

describe('normalizeCourseCode', () => {
  it.each([
    ['math121', 'MATH 121'],
    [' MATH-121 ', 'MATH 121'],
    ['Math – 121', 'MATH 121'],
    ['psyc 100 a', 'PSYC 100A'],
    ['csc108h1', 'CSC 108H1'],
    ['CHEM*1040', 'CHEM 1040'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeCourseCode(text)).toBe(expected);
  });

  it.each(['', 'calculus', '121', 'MATH 121, MATH 124'])('returns null for %j', (text) => {
    expect(normalizeCourseCode(text)).toBeNull();
  });
});

describe('normalizeIsbn', () => {
  it.each([
    ['978-0-306-40615-7', '9780306406157'],
    ['0306406152', '9780306406157'],
    ['ISBN-13: 978 0 306 40615 7', '9780306406157'],
    ['isbn 0-8044-2957-x', '9780804429573'],
    // Bookshop pages put invisible direction marks around the number.
    ['ISBN-13 \u200f : \u200e 978-0306406157', '9780306406157'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeIsbn(text)).toBe(expected);
  });

  it.each(['', '9780306406158', '0306406153', '978030640615'])('returns null for %j', (text) => {
    expect(normalizeIsbn(text)).toBeNull();
  });
});
