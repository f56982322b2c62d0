// Conversational words that can precede the item: "Does anyone have a…", "Looking to borrow…".
const LEADING_STOP_WORDS_PATTERN =
  /^(?:(?:a|am|an|any|anybody|anyone|borrow|buy|can|cheap|does|for|got|have|i|i['’]m|in search of|iso|looking|need|needed|please|rent|seeking|selling|some|someone|spare|the|to|urgent|used|want|wanted|wtb)[\s:,!-]+)+/i;

// Qualifiers after the item rarely appear in a listing's title: "…, size M", "… for my room".
const TRAILING_QUALIFIER_PATTERN =
  /(?:[,;(?!]|\s(?:[-–—]|(?:asap|before|by|for|in|needed|or|please|to|under|wanted|with)\b)).*$/i;

// A book is identified by its course: "Textbook for CHEM 112".
const BOOK_WORD = /\b(?:text|textbook|book|courseware|manual)s?\b/i;
const COURSE_CODE = /\b(?!for|under)[a-z]{3,5}[ -]?\d{3,4}\b/i;

/** Reduces a request's title to the words that name the item. */
export function extractItemPhrase(title: string): string {
  const phrase = title.replace(LEADING_STOP_WORDS_PATTERN, '');
  const courseCode = BOOK_WORD.test(phrase) ? COURSE_CODE.exec(phrase)?.[0] : undefined;
  return courseCode ?? phrase.replace(TRAILING_QUALIFIER_PATTERN, '').trim();
}
