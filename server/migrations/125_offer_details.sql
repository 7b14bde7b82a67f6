ALTER TABLE offers ADD COLUMN conditions text NOT NULL DEFAULT '', ADD COLUMN image_id uuid REFERENCES media;

CREATE INDEX offers_image_index ON offers (image_id) WHERE image_id IS NOT NULL;

CREATE TRIGGER offers_mark_removed_image AFTER UPDATE OF image_id OR DELETE ON offers
  FOR EACH ROW WHEN (OLD.image_id IS NOT NULL) EXECUTE FUNCTION mark_removed_image();

-- The offer's conditions when the claim was made.
ALTER TABLE claims ADD COLUMN conditions text NOT NULL DEFAULT '';
