ALTER TABLE blocks
  ALTER COLUMN blocked_id DROP NOT NULL,
  ADD COLUMN blocked_store_id uuid REFERENCES stores ON DELETE CASCADE,
  -- A copy, because the name of a store that is no longer published is not public.
  ADD COLUMN store_name text,
  ADD UNIQUE (blocked_store_id, blocker_id),
  ADD CONSTRAINT blocks_single_target CHECK (num_nonnulls(blocked_id, blocked_store_id) = 1),
  ADD CONSTRAINT blocks_store_complete CHECK ((blocked_store_id IS NULL) = (store_name IS NULL));
