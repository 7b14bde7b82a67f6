ALTER TABLE items
  -- Terms that only the item search uses. Unlike text_terms, they are not added to the store's.
  ADD COLUMN product_terms tsvector NOT NULL DEFAULT '',
  -- Copies of the store's columns, which are written together with the terms.
  ADD COLUMN store_position cube,
  ADD COLUMN store_geohash text COLLATE "C";

UPDATE items SET store_position = stores.position, store_geohash = stores.geohash
FROM stores WHERE stores.id = items.store_id;

-- A region is a geohash cell of 3 characters, at most 156 km wide. With the region in each index key, a search reads
-- no index entry of another region. COST keeps the planner from evaluating this for each row of a sequential scan.
CREATE FUNCTION compute_regional_terms(geohash text, terms tsvector) RETURNS tsvector
  IMMUTABLE STRICT COST 1000
  RETURN array_to_tsvector(ARRAY(SELECT left(geohash, 3) || term FROM unnest(tsvector_to_array(terms)) AS term));

CREATE FUNCTION compute_geohash_cells(geohash text) RETURNS text[]
  IMMUTABLE
  RETURN ARRAY[left(geohash, 3), left(geohash, 4), left(geohash, 5), left(geohash, 6)];

-- Band 0 has every price up to 0.11, and each later band ends 10% above the previous one.
CREATE FUNCTION compute_price_band(price double precision) RETURNS integer
  IMMUTABLE
  RETURN CASE WHEN price < 0.1 THEN 0 ELSE floor(ln(price * 10) / ln(1.1::double precision)) END;

-- p<band> stands for the price, u<band> for the unit price, and u for any unit price.
CREATE FUNCTION compute_price_keys(geohash text, kind price_kind, price numeric, unit_price numeric) RETURNS text[]
  IMMUTABLE
  RETURN array_remove(ARRAY[
    CASE WHEN kind <> 'on_request' THEN left(geohash, 3) || 'p' || compute_price_band(price)::text END,
    left(geohash, 3) || 'u' || compute_price_band(unit_price)::text,
    CASE WHEN unit_price IS NOT NULL THEN left(geohash, 3) || 'u' END
  ], NULL);

CREATE INDEX items_search_index ON items USING gin (
  compute_regional_terms(store_geohash, text_terms || product_terms),
  compute_geohash_cells(store_geohash),
  compute_price_keys(store_geohash, price_kind, price, unit_price)
) WITH (fastupdate = off) WHERE is_available;

CREATE INDEX items_promoted_search_index ON items
  USING gin (compute_regional_terms(store_geohash, text_terms || product_terms))
  WITH (fastupdate = off) WHERE is_available AND promoted_until IS NOT NULL;
