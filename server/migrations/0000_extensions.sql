CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Folds case and accents. It has no stemmer, because a half-typed word is no prefix of its stem.
CREATE TEXT SEARCH CONFIGURATION quadside_search (COPY = simple);
ALTER TEXT SEARCH CONFIGURATION quadside_search ALTER MAPPING FOR word WITH unaccent, simple;

-- Splits `content` like splitWords() in server/src/search/textQuery.ts: drops apostrophes, and
-- breaks at punctuation, at symbols and between letters and digits, so "TI-84" equals "ti84".
CREATE FUNCTION to_search_vector(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN strip(to_tsvector(
  'quadside_search',
  regexp_replace(
    translate(normalize(content), '''’', ''),
    '([0-9]+)|[[:punct:]\u00A0-\u00BF\u00D7\u2000-\u2BFF\uFE0F\U0001F000-\U0001FAFF]',
    ' \1 ',
    'g'
  )
));
