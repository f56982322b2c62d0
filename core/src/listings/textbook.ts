// A subject and a number that may hold letters: MATH 121, CSC108H1, CHEM 1AA3.
const COURSE_CODE_PATTERN = /^([A-Z]{2,5})(\d[A-Z\d]{2,5})$/;
// \p{Pd} is any dash, and \p{Cf} the invisible marks in text pasted from a web page.
const SEPARATORS = /[\s.:_*\p{Pd}\p{Cf}]/gu;
const ISBN_LABEL = /^\s*ISBN(?:[ -]?1[03](?=[:\s]))?/i;

/** Returns `text` in the canonical form "MATH 121", or null if it is not a course code. */
export function normalizeCourseCode(text: string): string | null {
  const match = COURSE_CODE_PATTERN.exec(text.replace(SEPARATORS, '').toUpperCase());
  return match && `${match[1]} ${match[2]}`;
}

function sumWeightedDigits(digits: string, getWeight: (index: number) => number): number {
  return Array.from(digits).reduce(
    (sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
    0,
  );
}

function appendIsbn13CheckDigit(digits: string): string {
  const sum = sumWeightedDigits(digits, (index) => (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** Returns an ISBN-10 or ISBN-13 as 13 digits, or null if its length or check digit is wrong. */
export function normalizeIsbn(text: string): string | null {
  const digits = text.replace(ISBN_LABEL, '').replace(SEPARATORS, '').toUpperCase();
  if (/^\d{9}[\dX]$/.test(digits)) {
    const isValid = sumWeightedDigits(digits, (index) => 10 - index) % 11 === 0;
    return isValid ? appendIsbn13CheckDigit(`978${digits.slice(0, 9)}`) : null;
  }
  const isValid =
    /^97[89]\d{10}$/.test(digits) && appendIsbn13CheckDigit(digits.slice(0, 12)) === digits;
  return isValid ? digits : null;
}
