CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A point on the unit sphere. The chord between two points orders exactly as their haversine distance does, and has no
-- discontinuity at the antimeridian or the poles.
CREATE FUNCTION compute_position(lat double precision, lng double precision) RETURNS cube
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

ALTER TABLE stores
  ADD COLUMN position cube GENERATED ALWAYS AS (compute_position(lat, lng)) STORED,
  ADD COLUMN geohash_cells text[] COLLATE "C" GENERATED ALWAYS AS (
    ARRAY[left(geohash, 3), left(geohash, 4), left(geohash, 5), left(geohash, 6)]
  ) STORED;

CREATE INDEX stores_position_index ON stores USING gist (position, category) WHERE status = 'published';
CREATE INDEX stores_promoted_position_index ON stores USING gist (position, category, promoted_until) INCLUDE (id, lat, lng)
  WHERE status = 'published' AND promoted_until IS NOT NULL;

-- The map reads boxes of latitudes and longitudes. The included columns make that an index-only scan.
CREATE INDEX stores_map_index ON stores USING gist (point(lng, lat), category)
  INCLUDE (id, lat, lng, position, time_zone, open_minutes) WHERE status = 'published';

-- With fastupdate, every search would scan the list of pending entries.
CREATE INDEX stores_terms_index ON stores USING gin (geohash_cells, text_terms) WITH (fastupdate = off)
  WHERE status = 'published';
CREATE INDEX stores_promoted_terms_index ON stores USING gin (geohash_cells, text_terms) WITH (fastupdate = off)
  WHERE status = 'published' AND promoted_until IS NOT NULL;
