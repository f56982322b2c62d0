import { z } from 'zod';
import { memoize } from './memoize';

const getMoneyFormat = memoize(
  (currency: string) => new Intl.NumberFormat('en-CA', { style: 'currency', currency }),
);

/** Formats `cents` with two decimals: "$81.50". */
export function formatMoney(cents: number, currency: string): string {
  return getMoneyFormat(currency).format(cents / 100);
}

/** Formats `cents` without decimals when the amount is whole: "$40", "$10.50". */
export function formatPrice(cents: number, currency: string): string {
  return formatMoney(cents, currency).replace(/\.00$/, '');
}

/** Formats `cents` as the initial text of a price input: "40", "10.50", or "" for no amount. */
export function formatPriceInput(cents: number | null | undefined): string {
  if (cents === null || cents === undefined) return '';
  return (cents / 100).toFixed(2).replace(/\.00$/, '');
}

/** Schema for an integer amount from 0 to `maxCents`. */
export function createCentsSchema(maxCents: number) {
  return z
    .int('Enter an amount.')
    .min(0, "The amount can't be negative.")
    .max(maxCents, `The most you can enter is $${(maxCents / 100).toLocaleString('en-CA')}.`);
}

// Each pattern captures the integer digits, then the optional decimal digits.
const PRICE_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 8.20 and 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200.50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 200,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,50
];
const CURRENCY_AFFIX = /^(?:CAD|CA?)?\s*\$?\s*|\s*\$?\s*(?:CAD)?$/gi;

function describePriceError(amount: string): string {
  if (amount === '') return 'Enter an amount.';
  if (/^[-−–]/.test(amount)) return "The amount can't be negative.";
  if (/[^\d.,\s]/.test(amount)) return 'Use digits only, like 40 or 19.99.';
  if (/^\d*[.,]\d{3,}$/.test(amount)) return 'Use at most two decimal places, like 19.99.';
  return 'Check the commas and periods. Write it like 1,200.50.';
}

/** Parses a price typed in English or French notation to integer cents. */
export const priceTextSchema = z.string().transform((text, context) => {
  const amount = text.trim().replace(CURRENCY_AFFIX, '');
  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) {
    context.addIssue({ code: 'custom', message: describePriceError(amount) });
    return z.NEVER;
  }
  const [, integerDigits = '', decimalDigits = ''] = match;
  return Number(integerDigits.replace(/\D/g, '') + decimalDigits.padEnd(2, '0'));
});

/** As `priceTextSchema`, and blank text parses to null. */
export const optionalPriceTextSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(priceTextSchema.nullable());
