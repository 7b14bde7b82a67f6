ALTER TABLE items
  -- Identifies the text and the analyzer that produced the terms. It is NULL until the item has been analyzed.
  ADD COLUMN text_hash text,
  -- The concepts that the item gives its store, but does not match itself.
  ADD COLUMN trade_terms text[] NOT NULL DEFAULT '{}';

-- The terms of a store's own text, without its items'. They are not in stores, whose rows every search reads.
CREATE TABLE store_texts (
  store_id uuid PRIMARY KEY REFERENCES stores ON DELETE CASCADE,
  text_hash text NOT NULL,
  terms text[] NOT NULL
);

-- Terms that a store has lost. A job deletes those that no other store has from search_terms.
CREATE TABLE removed_terms (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  terms text[] NOT NULL
);

-- NEW is NULL for a DELETE.
CREATE FUNCTION record_removed_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO removed_terms (terms)
  SELECT terms FROM tsvector_to_array(ts_delete(OLD.text_terms, tsvector_to_array(coalesce(NEW.text_terms, '')))) AS terms
  WHERE terms <> '{}';
  RETURN NULL;
END
$$;

CREATE TRIGGER stores_record_removed_terms AFTER UPDATE OF text_terms OR DELETE ON stores
  FOR EACH ROW EXECUTE FUNCTION record_removed_terms();

-- With stores_terms_index, it tells whether any store has a term.
CREATE INDEX stores_unpublished_terms_index ON stores USING gin (text_terms) WITH (fastupdate = off)
  WHERE status <> 'published';

-- Earlier releases never deleted a term, so each one is checked once.
INSERT INTO removed_terms (terms)
SELECT array_agg(term) FROM (SELECT term, row_number() OVER () / 1000 AS batch_index FROM search_terms) AS numbered_terms
GROUP BY batch_index;
