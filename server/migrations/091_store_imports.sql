CREATE TYPE import_undo_status AS ENUM ('undoing', 'undone');

ALTER TYPE admin_action_type ADD VALUE 'undo';
ALTER TYPE admin_target_type ADD VALUE 'import';

ALTER TABLE imports ADD COLUMN undo_status import_undo_status;

-- The values that the row replaced in its store, by field name.
ALTER TABLE import_rows ADD COLUMN previous_values jsonb;

-- These find a row's duplicates among the earlier rows of its file, and among hidden, merged and closed stores.
CREATE INDEX import_rows_position_index ON import_rows
  USING gist (compute_position((fields ->> 'lat')::float, (fields ->> 'lng')::float))
  WHERE outcome = 'new' AND fields ->> 'lat' IS NOT NULL;
CREATE INDEX stores_unlisted_position_index ON stores USING gist (position) WHERE status <> 'published';

CREATE INDEX stores_openstreetmap_index ON stores (created_at, id) WHERE source = 'openstreetmap';

-- Imported rows that wait for an administrator to give them coordinates.
CREATE TABLE unplaced_stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_id uuid REFERENCES imports ON DELETE SET NULL,
  source store_source NOT NULL,
  source_id text NOT NULL,
  -- Part of the key, because two lists can give one id to different stores.
  name text NOT NULL,
  fields jsonb NOT NULL,
  -- The row's link without coordinates, such as a short one, for the administrator to open.
  map_link text,
  -- The row stays, so that a repeated import does not queue it again.
  is_dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (source_id, source, name)
);

CREATE INDEX unplaced_stores_created_at_index ON unplaced_stores (created_at, id) WHERE NOT is_dismissed;
CREATE INDEX unplaced_stores_import_index ON unplaced_stores (import_id);
