-- A closed store keeps its row and its source_id, so that an import does not list it again.
ALTER TABLE stores
  ADD COLUMN closed_at timestamptz(3),
  -- The store that replaces this one. A merged store is closed too, and stays closed if its replacement is deleted.
  ADD COLUMN merged_into_id uuid REFERENCES stores ON DELETE SET NULL,
  ADD CONSTRAINT stores_closed_unpublished CHECK (closed_at IS NULL OR status <> 'published'),
  ADD CONSTRAINT stores_merged_closed CHECK (merged_into_id IS NULL OR closed_at IS NOT NULL);

CREATE INDEX stores_merged_index ON stores (merged_into_id) WHERE merged_into_id IS NOT NULL;
