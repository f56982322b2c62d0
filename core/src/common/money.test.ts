import { describe, expect, it } from 'vitest';
import { createCentsSchema, formatMoney, formatPrice, priceTextSchema } from './money';

const priceSchema = priceTextSchema.pipe(createCentsSchema(1_000_000));

describe('priceTextSchema', () => {
  it.each([
    ['8.20', 820],
    ['19.99', 1999],
    ['$40', 4000],
    ['12,50', 1250],
    ['1,200', 120000],
    ['1 200,50', 120050],
    ['1\u00a0200,50 $', 120050],
    ['1.200,50', 120050],
    ['1,200.5', 120050],
    [' 40 CAD ', 4000],
    ['.5', 50],
    ['0', 0],
    ['10,000', 1_000_000],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(priceSchema.parse(text)).toBe(expectedCents);
  });

  it.each([
    ['1,2,3', /commas and periods/],
    ['-5', /negative/],
    ['10000.01', /most you can enter is \$10,000/],
    ['1e3', /digits only/],
    ['1.200', /two decimal places/],
    ['', /Enter an amount/],
    ['.', /commas and periods/],
  ])('rejects %j and names the cause', (text, expectedMessage) => {
    expect(priceSchema.safeParse(text).error.issues[0].message).toMatch(expectedMessage);
  });
});

describe('money formatting', () => {
  it('keeps two decimals in formatMoney', () => {
    expect(formatMoney(1_000_000, 'CAD')).toBe('$10,000.00');
  });

  it.each([
    [4000, '$40'],
    [1050, '$10.50'],
  ])('formats %i cents as the price %s', (cents, expected) => {
    expect(formatPrice(cents, 'CAD')).toBe(expected);
  });
});
