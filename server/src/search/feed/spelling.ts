import { type SQL, sql } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import type { Context } from '../../context';
import { isListingActive } from '../../listings/conditions';
import { listings } from '../../listings/tables';
import { definePreparedQuery } from '../../platform/database';
import { listingSearchVector, listingTitleVector } from '../listingVectors';
import { knownWords } from '../tables';
import { replaceWords, splitWords, toTsquery } from '../textQuery';
import { getViewerValues, isOwnerVisible, viewer } from './viewer';

// The corrected text travels in the cursor, whose length is limited.
const MAX_CORRECTED_TEXT_LENGTH = 60;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const { placeholder } = sql;
const typedWord = sql`${placeholder('word')}::text`;

/** SQL condition: a listing that the viewer can see matches. `materialized` selects the text index. */
function hasVisibleMatch(vector: SQL, tsquerySource: SQL): SQL {
  return sql`exists (
    with matches as materialized (
      select ${listings.ownerId} from ${listings}
      where ${isListingActive} and ${vector} @@ ${toTsquery(tsquerySource)}
    )
    select 1 from matches where ${isOwnerVisible(sql`matches.owner_id`)}
  )`;
}

// One edit leaves the first two or the last two letters of a word intact, or is a transposition.
// The distance to the start of a known word corrects a word that is still being typed.
const candidates = sql`
  select word,
    case when word = any(${placeholder('transpositions')}) then 1
      else levenshtein(word, ${typedWord}) end as distance,
    levenshtein(left(word, length(${typedWord})), ${typedWord}) as prefix_distance
  from ${knownWords}
  where campus_id = ${viewer.campusId}
    and (left(word, 2) = left(${typedWord}, 2)
      or right(word, 2) = right(${typedWord}, 2)
      or word = any(${placeholder('transpositions')}))`;

const getCorrectionQuery = definePreparedQuery((db) =>
  db
    .select({ word: sql<string>`word` })
    .from(
      sql`(
        select word from (
          select * from (${candidates}) as candidates
          where distance <= ${placeholder('maxDistance')}
            or (prefix_distance = 1 and length(${typedWord}) > 4)
          order by distance, prefix_distance, word
          offset 0
        ) as ranked
        where not ${hasVisibleMatch(listingSearchVector, sql`${typedWord} || ':*'`)}
          and ${hasVisibleMatch(listingTitleVector, sql`ranked.word`)}
        order by distance, prefix_distance, word
        limit 1
      ) as correction`,
    )
    .prepare('find_correction'),
);

/** Returns `word` with each pair of adjacent letters swapped. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_value, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

async function findCorrection(
  { db }: Context,
  user: SessionUser,
  accentedWord: string,
): Promise<string | undefined> {
  const word = accentedWord.normalize('NFD').replace(/\p{M}/gu, '');
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return undefined;
  const [correction] = await getCorrectionQuery(db).execute({
    word,
    transpositions: listTranspositions(word),
    maxDistance: word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1,
    ...getViewerValues(user),
  });
  return correction?.word;
}

/**
 * Replaces each word of `text` that no listing has with the nearest word, by edit distance, in a
 * title that `user` can see. Returns undefined if no word changed.
 */
export async function correctSpelling(
  context: Context,
  user: SessionUser,
  text: string,
): Promise<string | undefined> {
  if (text.length > MAX_CORRECTED_TEXT_LENGTH) return undefined;
  const correctionByWord = new Map<string, string>();
  for (const word of new Set(splitWords(text))) {
    const correction = await findCorrection(context, user, word);
    if (correction) correctionByWord.set(word, correction);
  }
  return correctionByWord.size > 0 ? replaceWords(text, correctionByWord) : undefined;
}
