// Each entry lists a word, then its other spellings. "St" also abbreviates "Saint".
const STREET_TYPES = [
  ['avenue', 'ave', 'av'],
  ['boulevard', 'blvd', 'boul'],
  ['circle', 'cir'],
  ['close', 'cl'],
  ['court', 'crt', 'ct'],
  ['crescent', 'cres', 'cr'],
  ['drive', 'dr'],
  ['heights', 'hts'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['parkway', 'pky', 'pkwy'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['square', 'sq'],
  ['street', 'st', 'str', 'saint'],
  ['terrace', 'terr', 'ter'],
  ['trail', 'trl'],
  ['way'],
] as const;

const DIRECTIONS = [
  ['east', 'e', 'est'],
  ['north', 'n', 'nord'],
  ['northeast', 'ne'],
  ['northwest', 'nw'],
  ['south', 's', 'sud'],
  ['southeast', 'se'],
  ['southwest', 'sw'],
  ['west', 'w', 'ouest'],
] as const;

const TYPE_WORDS = new Set<string>(STREET_TYPES.map(([word]) => word));
const DIRECTION_WORDS = new Set<string>(DIRECTIONS.map(([word]) => word));
const WORD_BY_SPELLING = new Map<string, string>(
  [...STREET_TYPES, ...DIRECTIONS].flatMap(([word, ...spellings]) =>
    spellings.map((spelling) => [spelling, word] as const),
  ),
);

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitAddressWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns the form in which street names are compared: "King St. W" gives "king street west". */
export function getStreetKey(name: string): string {
  return splitAddressWords(name)
    .map((word) => WORD_BY_SPELLING.get(word) ?? word)
    .join(' ');
}

/** Returns `key` and its forms without the type or the direction: "king west", "king street", "king". */
export function listKeyAliases(key: string): string[] {
  const words = key.split(' ');
  const removeLastWord = (allowedWords: Set<string>) =>
    words.length > 1 && allowedWords.has(words.at(-1) ?? '') ? words.splice(-1) : [];
  const direction = removeLastWord(DIRECTION_WORDS);
  const type = removeLastWord(TYPE_WORDS);
  return [key, [...words, ...direction].join(' '), [...words, ...type].join(' '), words.join(' ')];
}

/** Converts a name in one letter case to title case: "O'KILL ST" gives "O'Kill St". */
export function formatStreetName(name: string): string {
  if (/\p{Lu}\p{Ll}/u.test(name) && !/\p{Lu}{3}/u.test(name)) return name;
  return name
    .toLowerCase()
    .replace(/(?<=^|[\s-]|\b\p{L}['’](?!s\b)|\bmc)\p{L}|(?<= [ns])[ew]$/gu, (letter) =>
      letter.toUpperCase(),
    );
}
