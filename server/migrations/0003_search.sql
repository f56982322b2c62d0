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

ALTER TABLE requests
  ADD COLUMN search_vector tsvector GENERATED ALWAYS AS (
    to_search_vector(title || ' ' || description)
  ) STORED;

-- The included columns make a search for a common word an index-only scan in feed order.
CREATE INDEX listings_newest_index ON listings (campus_id, type, published_at, id)
  INCLUDE (owner_id, title_vector) WHERE status = 'active';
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

-- Words are inserted in order, so two transactions cannot deadlock on them.
CREATE FUNCTION record_known_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO known_words (campus_id, word)
  SELECT NEW.campus_id, word
  FROM unnest(tsvector_to_array(NEW.title_vector)) AS word
  WHERE word ~ '^[a-z]{3,20}$'
  ORDER BY word
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER listings_record_known_words AFTER INSERT OR UPDATE OF status, title, course_code
  ON listings FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION record_known_words();

CREATE FUNCTION record_listing_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- On INSERT, every field of OLD is null.
  event_kind listing_event_kind := CASE
    WHEN OLD.published_at IS NULL THEN 'published'
    WHEN OLD.status = 'reserved' THEN 'released'
    WHEN NEW.unit_price_cents < OLD.unit_price_cents THEN 'price_dropped'
  END;
BEGIN
  IF event_kind IS NOT NULL THEN
    INSERT INTO listing_events (listing_id, kind, previous_price_cents)
    VALUES (NEW.id, event_kind, OLD.unit_price_cents);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER listings_record_event AFTER INSERT OR UPDATE OF status, unit_price_cents
  ON listings FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION record_listing_event();
