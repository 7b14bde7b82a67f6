ALTER TYPE store_category ADD VALUE 'community' BEFORE 'other';

CREATE TYPE halal_status AS ENUM ('all', 'partial', 'no');

ALTER TABLE stores
  ADD COLUMN specialty text NOT NULL DEFAULT '',
  ADD COLUMN whatsapp text,
  ADD COLUMN website text,
  ADD COLUMN instagram text,
  ADD COLUMN facebook text,
  -- NULL means unknown.
  ADD COLUMN halal halal_status,
  ADD COLUMN halal_source store_source,
  ADD COLUMN attributes text[] NOT NULL DEFAULT '{}',
  ADD COLUMN attributes_source store_source,
  -- Set for a store that shows no address. Its lat and lng are then rounded.
  ADD COLUMN service_radius_km integer CHECK (service_radius_km BETWEEN 1 AND 50);
