-- Feed and search indexes, and the triggers that maintain them.

-- A generated column needs an immutable expression, which the cast of an enum to text is not.
CREATE FUNCTION get_category_name(category listing_category) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce(category::text, '');

ALTER TABLE listings
  ADD COLUMN title_vector tsvector GENERATED ALWAYS AS (
    to_search_vector(title || ' ' || coalesce(course_code, '') || ' ' || coalesce(isbn, ''))
  ) STORED,
  ADD COLUMN search_vector tsvector GENERATED ALWAYS AS (
    to_search_vector(
      title || ' ' || coalesce(course_code, '') || ' ' || coalesce(isbn, '') || ' '
        || get_category_name(category) || ' ' || description
    )
  ) STORED;

-- It includes title_vector, so a search for a common word is an index-only scan in feed order.
CREATE INDEX listings_newest_index ON listings (campus_id, type, published_at, id)
  INCLUDE (title_vector) WHERE status = 'active';
CREATE INDEX listings_category_newest_index ON listings (campus_id, type, category, published_at, id)
  WHERE status = 'active';
CREATE INDEX listings_price_index ON listings (campus_id, type, unit_price_cents, id)
  WHERE status = 'active';
CREATE INDEX listings_category_price_index ON listings (campus_id, type, category, unit_price_cents, id)
  WHERE status = 'active';

-- With fastupdate on, every search would also scan the list of pending entries.
CREATE INDEX listings_title_vector_index ON listings USING gin (title_vector)
  WITH (fastupdate = off) WHERE status = 'active';
CREATE INDEX listings_search_vector_index ON listings USING gin (search_vector)
  WITH (fastupdate = off) WHERE status = 'active';
