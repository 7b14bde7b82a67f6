CREATE FUNCTION compute_facts(halal halal_status, attributes text[]) RETURNS tsvector
  IMMUTABLE PARALLEL SAFE
  RETURN array_to_tsvector(CASE WHEN halal IN ('all', 'partial') THEN array_append(attributes, 'halal') ELSE attributes END);

DROP INDEX stores_promoted_search_index, stores_promoted_position_index;

-- The included columns let the promoted tier test opening hours without reading a row.
CREATE INDEX stores_promoted_position_index ON stores USING gist (position, category, promoted_until)
  INCLUDE (id, lat, lng, rating_avg, time_zone, open_minutes, special_days, special_open_boxes)
  WHERE status = 'published' AND promoted_until IS NOT NULL;

-- These two hold hashes of a store's terms and facts beside its position, so a scan by position reads only the rows
-- that match. strip() keeps the planner from reading a whole index for a condition on text_terms alone.
CREATE INDEX stores_promoted_terms_index ON stores USING gist (
  position, category, promoted_until, strip(text_terms), compute_facts(halal, attributes) tsvector_ops (siglen = 16)
) WHERE status = 'published' AND promoted_until IS NOT NULL;
CREATE INDEX stores_map_terms_index ON stores USING gist (
  point(lng, lat), category, strip(text_terms), compute_facts(halal, attributes) tsvector_ops (siglen = 16)
) WHERE status = 'published';
