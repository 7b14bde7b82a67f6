CREATE FUNCTION compute_facts(halal halal_status, attributes text[]) RETURNS tsvector
  IMMUTABLE PARALLEL SAFE
  RETURN array_to_tsvector(CASE WHEN halal IN ('all', 'partial') THEN array_append(attributes, 'halal') ELSE attributes END);

DROP INDEX stores_position_index, stores_promoted_position_index;

-- The first key of a GiST index decides which entries share a page. Points give compact pages, whereas cubes on a
-- sphere give long ones that overlap.
CREATE INDEX stores_position_index ON stores USING gist (point(lng, lat), position, category) INCLUDE (id, lat, lng)
  WHERE status = 'published';
CREATE INDEX stores_promoted_position_index ON stores
  USING gist (point(lng, lat), position, category, promoted_until)
  INCLUDE (id, lat, lng, rating_avg, time_zone, open_minutes, special_days, special_open_boxes)
  WHERE status = 'published' AND promoted_until IS NOT NULL;

-- These two hold hashes of a store's terms and facts beside its position, so a scan by position reads only the rows
-- that match. strip() keeps the planner from reading a whole index for a condition on text_terms alone.
CREATE INDEX stores_promoted_terms_index ON stores USING gist (
  point(lng, lat), position, category, promoted_until,
  strip(text_terms) tsvector_ops (siglen = 400), compute_facts(halal, attributes) tsvector_ops (siglen = 16)
) WHERE status = 'published' AND promoted_until IS NOT NULL;
CREATE INDEX stores_map_terms_index ON stores USING gist (
  point(lng, lat), category,
  strip(text_terms) tsvector_ops (siglen = 400), compute_facts(halal, attributes) tsvector_ops (siglen = 16)
) WHERE status = 'published';
