-- An import made the item unavailable because its file lacked it. A later file that has it makes it available again,
-- which it does not do for an item that the owner switched off.
ALTER TABLE items ADD COLUMN is_missing_from_import boolean NOT NULL DEFAULT false;

CREATE FUNCTION clear_missing_from_import() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_missing_from_import = false;
  RETURN NEW;
END
$$;

CREATE TRIGGER items_clear_missing_from_import BEFORE UPDATE OF is_available ON items FOR EACH ROW
  WHEN (NEW.is_available AND NEW.is_missing_from_import)
  EXECUTE FUNCTION clear_missing_from_import();
