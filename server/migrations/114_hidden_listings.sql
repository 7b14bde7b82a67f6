CREATE FUNCTION hash_store_name(store_name text) RETURNS text
  STABLE STRICT PARALLEL SAFE
  RETURN encode(sha256(convert_to(array_to_string(split_words(store_name), ' '), 'UTF8')), 'hex');

-- An owned store as it was when it was hidden. Only restoring the store deletes the row.
CREATE TABLE hidden_listings (
  -- The store's id. It is not a foreign key, because the row outlives the store.
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  -- Erased with the owner's account, after which only name_hash is compared.
  name text,
  name_hash text NOT NULL,
  position cube,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX hidden_listings_owner_index ON hidden_listings (owner_id);
CREATE INDEX hidden_listings_position_index ON hidden_listings USING gist (position);

INSERT INTO hidden_listings (id, owner_id, name, name_hash, position, created_at)
SELECT id, owner_id, name, hash_store_name(name), position, now()
FROM stores WHERE status = 'hidden' AND owner_id IS NOT NULL;
