import { splitAddressWords } from './streetNames';

export interface HouseNumber {
  number: number;
  /** "A", "1/2" or "". */
  suffix: string;
}

export interface ParsedAddress extends HouseNumber {
  unit: string | undefined;
  /** The lower-case words of the street, as typed. */
  streetText: string;
}

const POSTAL_CODE = /\b[a-z]\d[a-z][ -]?\d[a-z]\d\b/i;
const LABELLED_UNIT =
  /(?:\b(?:unit|apartment|apt|suite|room|rm)(?:[.\s#]+|(?=\d))|#\s*)([a-z]{0,2}\d{1,5}[a-z]?|[a-z])\b/i;
const LEADING_UNIT = /^([a-z]{0,2}\d{1,5}[a-z]?|[a-z])\s*[-–—]\s*(?=\d)(?!1\/2)/i;
// A separate letter counts as a suffix only up to D, because E, N, S and W are directions.
const HOUSE_NUMBER = /^(\d{1,6})(?:[ -](1\/2)|-?([a-z])\b(?!['’])| ([a-d])(?=[ ,]|$))?(?!\d)/i;
const REGION_WORDS = 'canada ab bc mb nb nl ns nt nu on ont pe qc sk yt'.split(' ');

/** Splits `text` into its leading house number and the remainder. */
export function parseHouseNumber(text: string): (HouseNumber & { remainder: string }) | undefined {
  const plainText = text.replace(/\s*½/, ' 1/2').normalize('NFKC');
  const match = HOUSE_NUMBER.exec(plainText);
  if (!match) return undefined;
  const [matchedText, digits, ...suffixes] = match;
  return {
    number: Number(digits),
    suffix: suffixes.join('').toUpperCase(),
    remainder: plainText.slice(matchedText.length),
  };
}

function extractUnit(text: string): { unit: string | undefined; remainder: string } {
  const match = LABELLED_UNIT.exec(text) ?? LEADING_UNIT.exec(text);
  const remainder = match ? text.replace(match[0], ' ') : text;
  // In "#350 Johnson St", the only number is the house number.
  if (!/\d/.test(remainder)) return { unit: undefined, remainder: text };
  return { unit: match?.[1]?.toUpperCase(), remainder };
}

/** Parses an address as people type it. `city`, the province and the postal code are dropped. */
export function parseAddress(text: string, city: string): ParsedAddress | undefined {
  const { unit, remainder } = extractUnit(text.replace(POSTAL_CODE, ' ').trim());
  const houseNumber = parseHouseNumber(remainder.replace(/^[\s,#–—-]+/, ''));
  if (!houseNumber) return undefined;

  const regionWords = new Set([...splitAddressWords(city), ...REGION_WORDS]);
  const words = splitAddressWords(houseNumber.remainder);
  // The first word is always kept, because a street can be named after the city or the province.
  const lastIndex = words.findLastIndex((word, index) => index === 0 || !regionWords.has(word));
  const streetText = words.slice(0, lastIndex + 1).join(' ');
  if (streetText === '') return undefined;
  return { number: houseNumber.number, suffix: houseNumber.suffix, unit, streetText };
}

export function formatAddress({ number, suffix, unit }: ParsedAddress, streetName: string): string {
  const separator = suffix === '1/2' ? ' ' : '';
  return `${number}${separator}${suffix} ${streetName}${unit ? `, Unit ${unit}` : ''}`;
}
