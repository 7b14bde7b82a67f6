-- An item or an offer is hidden while hidden_reason is set.
ALTER TABLE items ADD COLUMN hidden_reason text;
ALTER TABLE offers ADD COLUMN hidden_reason text;

CREATE INDEX items_hidden_index ON items (id) WHERE hidden_reason IS NOT NULL;

-- Only the store's owner sees a reply that is pending or hidden.
CREATE TYPE reply_status AS ENUM ('visible', 'pending', 'hidden');

ALTER TABLE ratings
  ADD COLUMN reply_status reply_status NOT NULL DEFAULT 'visible',
  ADD COLUMN reply_hidden_reason text;

ALTER TYPE admin_target_type ADD VALUE 'item';
ALTER TYPE admin_target_type ADD VALUE 'offer';
ALTER TYPE admin_target_type ADD VALUE 'reply';
ALTER TYPE admin_target_type ADD VALUE 'appeal';

CREATE TYPE appeal_subject_type AS ENUM ('store', 'item', 'offer', 'rating', 'reply', 'account');
CREATE TYPE appeal_status AS ENUM ('open', 'approved', 'rejected');

CREATE TABLE appeals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject_type appeal_subject_type NOT NULL,
  -- Not a foreign key: an appeal outlives its subject, of which the next three columns are copies.
  subject_id uuid NOT NULL,
  subject_title text NOT NULL,
  subject_text text,
  decision_reason text,
  message text NOT NULL,
  status appeal_status NOT NULL DEFAULT 'open',
  answer text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT appeals_answer_complete CHECK ((status = 'open') = (answer IS NULL))
);

CREATE UNIQUE INDEX appeals_open_per_subject_index ON appeals (user_id, subject_type, subject_id) WHERE answer IS NULL;
CREATE INDEX appeals_open_index ON appeals (created_at, id) WHERE status = 'open';
CREATE INDEX appeals_created_at_index ON appeals (created_at, id);
CREATE INDEX appeals_user_index ON appeals (user_id, created_at, id);
