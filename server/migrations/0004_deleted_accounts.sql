-- Refuses a new row from a deleted account, whose request was authenticated before the deletion.
-- The argument names the column of the author's id. The lock waits for a deletion in progress.
CREATE FUNCTION reject_deleted_author() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  author_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT deleted_at IS NOT NULL FROM users WHERE id = author_id FOR KEY SHARE) THEN
    RAISE EXCEPTION 'User % is deleted', author_id USING ERRCODE = 'QS001';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER reject_deleted_author BEFORE INSERT ON listings
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('owner_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON housing_listings
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('owner_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON requests
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('owner_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON photos
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('owner_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON messages
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('sender_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON favourites
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('user_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON saved_searches
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('user_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON notification_settings
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('user_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON blocks
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('blocker_id');
CREATE TRIGGER reject_deleted_author BEFORE INSERT ON reviews
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_author('author_id');
