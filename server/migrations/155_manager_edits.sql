-- The first time that a manager saved a store, an item, an offer or a reply. Like a report, a row outlives its target.
CREATE TABLE manager_edits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_id uuid NOT NULL,
  target_type report_target_type NOT NULL,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (target_id, target_type, user_id)
);

CREATE INDEX manager_edits_store_index ON manager_edits (store_id);
CREATE INDEX manager_edits_user_index ON manager_edits (user_id, created_at, id);
