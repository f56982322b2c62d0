import { normalizeIsbn } from '@quadside/core/listings';
import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// Letters and digits only, so no word can hold a tsquery operator.
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*|\d+/gu;
const ISBN_PATTERN = /\b(?:97[89][ -]?)?(?:\d[ -]?){9}[\dx]\b/g;
const PARTIAL_ISBN_PATTERN = /^97[89][\d -]*$/;
// Captures the subject and the numbers of "math121", "csc-108h1", "chem 1aa3" and "math 121/122".
const COURSE_CODE_PATTERN =
  /\b([a-z]{2,5})[ ._*-]*(\d{3,4}(?: ?[,/] ?\d{3,4})*|\d[a-z][a-z\d]\d)(?:[a-z]\d?)?\b/g;
const STOP_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'or', 'the', 'to', 'with']);

interface Term {
  word: string;
  isPrefix: boolean;
}

/** Two `to_tsquery` inputs for one search text. Text without words gives '', which matches nothing. */
interface TextQuery {
  /** Matches every word in full, in its singular or plural form. */
  wholeWords: string;
  /** Also matches longer words, so "calc" finds "calculus". */
  prefixes: string;
}

function normalizeText(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\p{Pd}/gu, '-');
}

/** Splits `text` like the SQL function `to_search_vector`. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

export function replaceWords(text: string, replacementByWord: Map<string, string>): string {
  return normalizeText(text).replace(WORD_PATTERN, (word) => replacementByWord.get(word) ?? word);
}

function splitSignificantWords(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

function parseKeywords(text: string): Term[] {
  const words = splitSignificantWords(text);
  return words.map((word, index) => {
    const isBeingTyped = index === words.length - 1 && text.endsWith(word);
    // A finished number or single letter is not an abbreviation: "c++" must not find "couch".
    return { word, isPrefix: isBeingTyped || /^\D{2}/.test(word) };
  });
}

/** Returns the alternatives of `text`. A listing matches if it has every term of any one. */
function parseAlternatives(text: string): Term[][] {
  const isbns = (text.match(ISBN_PATTERN) ?? []).flatMap((match) => normalizeIsbn(match) ?? []);
  const courseCodes = [...text.replace(ISBN_PATTERN, '').matchAll(COURSE_CODE_PATTERN)].flatMap(
    ([, subject, numbers = '']) => numbers.split(/[,/]/).map((number) => `${subject} ${number}`),
  );

  // Other words are ignored here, so a line pasted from a timetable or a syllabus works.
  if (isbns.length > 0 || courseCodes.length > 1) {
    return [...isbns, ...courseCodes].map((identifier) =>
      splitSignificantWords(identifier).map((word) => ({ word, isPrefix: false })),
    );
  }
  if (PARTIAL_ISBN_PATTERN.test(text)) return [[{ word: text.replace(/\D/g, ''), isPrefix: true }]];
  return [parseKeywords(text.replace(COURSE_CODE_PATTERN, '$1 $2'))];
}

/** Returns the possible singular or plural spellings of an English `word`. */
function listInflections(word: string): string[] {
  if (!/^\D{2}/.test(word)) return [];
  if (/..ies$/.test(word)) return [`${word.slice(0, -3)}y`, word.slice(0, -1)];
  if (/(s|x|ch|sh)es$/.test(word)) return [word.slice(0, -2), word.slice(0, -1)];
  if (/(ss|x|ch|sh)$/.test(word)) return [`${word}es`];
  if (/..s$/.test(word)) return [word.slice(0, -1)];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  return [`${word}s`];
}

function formatAlternatives(alternatives: Term[][], allowsPrefixes: boolean): string {
  const formatTerm = ({ word, isPrefix }: Term) =>
    `(${[allowsPrefixes && isPrefix ? `${word}:*` : word, ...listInflections(word)].join(' | ')})`;
  return alternatives.map((terms) => terms.map(formatTerm).join(' & ')).join(' | ');
}

export function buildTextQuery(text: string): TextQuery {
  const alternatives = parseAlternatives(normalizeText(text));
  return {
    wholeWords: formatAlternatives(alternatives, false),
    prefixes: formatAlternatives(alternatives, true),
  };
}

/** Parses one field of a `TextQuery`. As a subquery it runs once, and not once for each row. */
export function toTsquery(source: string | Placeholder | SQLWrapper): SQL {
  return sql`(select to_tsquery('quadside_search', ${source}))`;
}

/** SQL condition: `vector`, a result of `to_search_vector`, matches the search text `text`. */
export function matchesText(vector: SQLWrapper, text: string): SQL {
  return sql`${vector} @@ ${toTsquery(buildTextQuery(text).prefixes)}`;
}
