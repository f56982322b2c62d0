/** What may not be offered or requested. `terms` are lowercase, singular and unaccented. */
export const PROHIBITED_ITEMS = [
  {
    label: 'Weapons and ammunition',
    terms: [
      'gun',
      'handgun',
      'shotgun',
      'rifle',
      'pistol',
      'firearm',
      'ammo',
      'ammunition',
      'taser',
      'switchblade',
      'pepper spray',
      'brass knuckle',
    ],
  },
  {
    label: 'Alcohol, tobacco and vapes',
    terms: [
      'beer',
      'wine',
      'vodka',
      'whisky',
      'whiskey',
      'tequila',
      'cigarette',
      'nicotine',
      'vape',
    ],
  },
  {
    label: 'Cannabis, drugs and prescription medicine',
    terms: [
      'cannabis',
      'marijuana',
      'weed',
      'shroom',
      'cocaine',
      'mdma',
      'adderall',
      'ritalin',
      'vyvanse',
      'xanax',
    ],
  },
  {
    label: 'Exam answers and work written for someone else',
    terms: [
      'exam answer',
      'test bank',
      'completed assignment',
      'essay writing service',
      'write my essay',
      'write your essay',
    ],
  },
  {
    label: 'Fake IDs, counterfeits and stolen goods',
    terms: ['fake id', 'counterfeit'],
  },
] as const;

/** Phrases that contain a prohibited term but name something harmless. */
const ALLOWED_PHRASE_PATTERNS = [
  /\b(glue|heat|massage|nail|staple|caulk|caulking|spray|soldering|tufting|nerf|water|top) guns?\b/g,
  /\bguns (germs|n roses|and roses|of august)\b/g,
  /\bgun metal\b/g,
  /\bshotgun (mic|microphone)s?\b/g,
  /\b(sex|water) pistols?\b/g,
  /\b(beer|wine|whisky|whiskey) (glass|glasses|mug|rack|fridge|opener|decanter|pong|red|colour)s?\b/g,
  /\b(root|ginger) beer\b/g,
  /\bwine stains?\b/g,
  /\bcigarette (lighter|smell|smoke)\b/g,
  /\bweed (whacker|wacker|trimmer|eater|puller)s?\b/g,
];

interface ProhibitedMatch {
  label: string;
  term: string;
}

/** Returns the words of `text` in lowercase, without accents or punctuation. */
function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ');
}

/** Returns each prohibited term that `text` has as whole words, except negations like "no vapes". */
export function findProhibitedTerms(text: string): ProhibitedMatch[] {
  const words = ALLOWED_PHRASE_PATTERNS.reduce(
    (remainingWords, pattern) => remainingWords.replace(pattern, ''),
    normalizeWords(text),
  );
  return PROHIBITED_ITEMS.flatMap(({ label, terms }) =>
    terms
      .filter((term) => new RegExp(`(?<!\\bno )\\b${term}s?\\b`).test(words))
      .map((term) => ({ label, term })),
  );
}
