-- A key is a term or a fact of a store, followed by a space and the store's region, as in compute_regional_terms.
-- The region is last, so that a prefix query finds a term in every region. COST keeps the planner from evaluating this
-- for each row of a scan. With PARALLEL SAFE, that cost would also make it start workers for a search of 1 ms.
CREATE FUNCTION compute_search_keys(
  geohash text, terms tsvector, category store_category, halal halal_status, attributes text[]
) RETURNS tsvector
  IMMUTABLE COST 1000
  RETURN array_to_tsvector(ARRAY(
    SELECT key || ' ' || left(geohash, 3) FROM (
      SELECT unnest(tsvector_to_array(terms))
      UNION ALL
      SELECT '=' || unnest(attributes || category::text || CASE WHEN halal IN ('all', 'partial') THEN 'halal' END)
    ) AS keys (key)
    WHERE key IS NOT NULL AND geohash IS NOT NULL
  ));

DROP INDEX stores_terms_index, stores_promoted_terms_index, stores_facts_index, stores_promoted_facts_index;

-- With their regions, so many terms could exceed the 1 MiB of a tsvector. The reindexing that follows writes fewer.
UPDATE stores SET text_terms = '' WHERE length(text_terms) > 1000 AND octet_length(text_terms::text) > 900000;

-- With fastupdate, every search would scan the list of pending entries.
CREATE INDEX stores_search_index ON stores
  USING gin (geohash_cells, compute_search_keys(geohash, text_terms, category, halal, attributes))
  WITH (fastupdate = off) WHERE status = 'published';
CREATE INDEX stores_promoted_search_index ON stores
  USING gin (geohash_cells, compute_search_keys(geohash, text_terms, category, halal, attributes))
  WITH (fastupdate = off) WHERE status = 'published' AND promoted_until IS NOT NULL;
