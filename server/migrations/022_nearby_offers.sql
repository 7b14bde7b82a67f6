-- Offers carry a copy of their store's position and category, so that the nearest offers come from one index scan
-- however few stores have an offer. store_position is NULL while the store is not published.
ALTER TABLE offers ADD COLUMN store_position cube, ADD COLUMN store_category store_category;

CREATE FUNCTION copy_store_to_new_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT CASE WHEN status = 'published' THEN position END, category INTO NEW.store_position, NEW.store_category
  FROM stores WHERE id = NEW.store_id;
  RETURN NEW;
END $$;

CREATE TRIGGER offers_copy_store BEFORE INSERT ON offers FOR EACH ROW EXECUTE FUNCTION copy_store_to_new_offer();

CREATE FUNCTION copy_changed_store_to_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE offers
  SET store_position = CASE WHEN NEW.status = 'published' THEN NEW.position END, store_category = NEW.category
  WHERE store_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER stores_copy_to_offers AFTER UPDATE ON stores FOR EACH ROW
  WHEN ((OLD.status, OLD.lat, OLD.lng, OLD.category) IS DISTINCT FROM (NEW.status, NEW.lat, NEW.lng, NEW.category))
  EXECUTE FUNCTION copy_changed_store_to_offers();

CREATE INDEX offers_position_index ON offers USING gist (store_position, ends_at, store_category, discount_type)
  WHERE store_position IS NOT NULL;
