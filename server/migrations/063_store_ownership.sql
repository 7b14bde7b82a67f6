CREATE TYPE store_source AS ENUM ('owner', 'operator', 'member', 'openstreetmap');

ALTER TABLE stores
  -- NULL for an unclaimed store.
  ALTER COLUMN owner_id DROP NOT NULL,
  ADD COLUMN source store_source NOT NULL DEFAULT 'owner',
  -- The store's id in its source, such as node/123 in OpenStreetMap.
  ADD COLUMN source_id text,
  -- The store write path checks the publishing requirements, which depend on the owner.
  DROP CONSTRAINT stores_published_complete;

CREATE UNIQUE INDEX stores_source_index ON stores (source, source_id) WHERE source_id IS NOT NULL;

-- The changes to a store that its owner did not make.
CREATE TABLE store_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  actor_role text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  -- The replaced value of each changed column, by its camel-case name.
  previous_values jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX store_revisions_store_index ON store_revisions (store_id, created_at);
CREATE INDEX store_revisions_actor_index ON store_revisions (actor_id) WHERE actor_id IS NOT NULL;

-- These find the rows that refer to an upload, whoever uploaded it.
CREATE INDEX stores_photos_index ON stores USING gin (photo_ids);
CREATE INDEX items_photos_index ON items USING gin (photo_ids);
