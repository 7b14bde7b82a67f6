CREATE TYPE suggestion_kind AS ENUM ('new_store', 'hours', 'phone', 'position', 'closed');
CREATE TYPE suggestion_status AS ENUM ('open', 'accepted', 'rejected');

CREATE TABLE suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for a new store until it is accepted.
  store_id uuid REFERENCES stores ON DELETE CASCADE,
  kind suggestion_kind NOT NULL,
  -- The proposed store fields, normalized, so that equal suggestions have equal values.
  fields jsonb NOT NULL,
  status suggestion_status NOT NULL DEFAULT 'open',
  decided_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT suggestions_edit_has_store CHECK (kind = 'new_store' OR store_id IS NOT NULL),
  CONSTRAINT suggestions_decision_complete CHECK ((status = 'open') = (decided_at IS NULL))
);

CREATE INDEX suggestions_user_index ON suggestions (user_id, status);
CREATE INDEX suggestions_store_index ON suggestions (store_id, status) WHERE store_id IS NOT NULL;
CREATE INDEX suggestions_open_index ON suggestions (created_at, id) WHERE status = 'open';
CREATE INDEX suggestions_decided_index ON suggestions (created_at, id) WHERE status <> 'open';

ALTER TYPE admin_action_type ADD VALUE IF NOT EXISTS 'approve';
ALTER TYPE admin_action_type ADD VALUE IF NOT EXISTS 'reject';
ALTER TYPE admin_target_type ADD VALUE 'suggestion';
