CREATE TYPE store_status AS ENUM ('draft', 'published', 'hidden');

CREATE TYPE store_category AS ENUM (
  'restaurant', 'cafe', 'bakery_sweets', 'grocery', 'butcher', 'clothing', 'beauty', 'health', 'legal_translation',
  'education', 'travel_shipping', 'automotive', 'electronics', 'home_services', 'other'
);

CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  category store_category,
  description text NOT NULL DEFAULT '',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  address text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  geohash text COLLATE "C",
  time_zone text NOT NULL DEFAULT 'UTC',
  country_code text,
  phone text,
  hours jsonb NOT NULL DEFAULT '{}',
  -- hours as minutes since Monday 00:00 in time_zone, for the openNow filter.
  open_minutes int4multirange NOT NULL DEFAULT '{}',
  text_terms tsvector NOT NULL DEFAULT '',
  rating_avg double precision NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  status store_status NOT NULL DEFAULT 'draft',
  hidden_reason text,
  promoted_until timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT stores_coordinates_paired CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT stores_published_complete CHECK (
    status <> 'published' OR (category IS NOT NULL AND lat IS NOT NULL AND cardinality(photo_ids) > 0)
  )
);

CREATE INDEX stores_owner_index ON stores (owner_id, created_at, id);
