-- As stores_terms_index does for words. GIN has no operator class for an enum, so halal is wrapped in an array.
CREATE INDEX stores_facts_index ON stores USING gin (geohash_cells, attributes, (ARRAY[halal])) WITH (fastupdate = off)
  WHERE status = 'published';
CREATE INDEX stores_promoted_facts_index ON stores USING gin (geohash_cells, attributes, (ARRAY[halal]))
  WITH (fastupdate = off) WHERE status = 'published' AND promoted_until IS NOT NULL;

-- Encloses the area that a store serves, on the unit sphere of stores.position. 6371 is the Earth's radius in km.
CREATE FUNCTION compute_service_cube(store_position cube, service_radius_km integer) RETURNS cube
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN cube_enlarge(store_position, service_radius_km / 6371::double precision, 3);

CREATE INDEX stores_service_area_index ON stores
  USING gist (compute_service_cube(position, service_radius_km), service_radius_km, category)
  WHERE status = 'published' AND service_radius_km IS NOT NULL;
