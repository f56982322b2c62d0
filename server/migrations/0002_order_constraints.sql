-- Order and ledger constraints that the table definitions cannot express.

-- A sale has no dates, so its range is unbounded and overlaps every other order of its listing.
ALTER TABLE orders ADD CONSTRAINT orders_no_overlap EXCLUDE USING gist (
  listing_id WITH =,
  daterange(start_date, end_date, '[]') WITH &&
) WHERE (status IN ('pending_payment', 'paid', 'picked_up', 'disputed') AND returned_at IS NULL);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table % is append-only', TG_TABLE_NAME;
END;
$$;

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TRIGGER order_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON order_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
