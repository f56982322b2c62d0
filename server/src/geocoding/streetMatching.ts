import { distance as getEditDistance } from 'fastest-levenshtein';
import { getStreetKey, listKeyAliases } from './streetNames';

export interface Street {
  key: string;
  name: string;
}

const CHARACTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 3;

/** Returns the streets that `streetText` names, with or without their type and direction. */
export function findNamedStreets(streets: Street[], streetText: string): Street[] {
  const typedKey = getStreetKey(streetText);
  return streets.filter((street) => listKeyAliases(street.key).includes(typedKey));
}

function getBaseName(key: string): string {
  return listKeyAliases(key).at(-1) ?? key;
}

/** Returns the streets that `streetText` begins, or else those whose spelling is closest. */
export function findSimilarStreets(streets: Street[], streetText: string): Street[] {
  const typedKey = getStreetKey(streetText);
  // The last word may be unfinished, so it is also tried unexpanded: "st" begins "stuart".
  const unfinishedKey = typedKey.replace(/\S+$/, streetText.split(' ').at(-1) ?? '');
  const completions = streets.filter(
    ({ key }) => key.startsWith(unfinishedKey) || key.startsWith(typedKey),
  );
  if (completions.length > 0) return completions;

  const typedName = getBaseName(typedKey);
  const maxTypoCount = Math.min(MAX_TYPO_COUNT, Math.ceil(typedName.length / CHARACTERS_PER_TYPO));
  function countTypos({ key }: Street): number {
    const name = getBaseName(key);
    const hasExtraWords = typedKey.startsWith(`${name} `);
    return hasExtraWords
      ? 0
      : Math.min(getEditDistance(typedName, name), getEditDistance(typedKey, key));
  }
  const typoCounts = streets.map(countTypos);
  const bestTypoCount = Math.min(maxTypoCount, ...typoCounts);
  return streets.filter((_street, index) => typoCounts[index] === bestTypoCount);
}
