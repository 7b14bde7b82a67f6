CREATE TYPE report_target_type AS ENUM ('store', 'item', 'rating', 'banner');
CREATE TYPE report_reason AS ENUM ('spam', 'offensive', 'fraud', 'incorrect', 'closed', 'other');
CREATE TYPE report_resolution AS ENUM ('actioned', 'dismissed');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type report_target_type NOT NULL,
  store_id uuid REFERENCES stores ON DELETE CASCADE,
  item_id uuid REFERENCES items ON DELETE CASCADE,
  rating_id uuid REFERENCES ratings ON DELETE CASCADE,
  banner_id uuid REFERENCES banners ON DELETE CASCADE,
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(store_id, item_id, rating_id, banner_id)) STORED,
  -- NULL for a visitor, and after the reporter's account is deleted.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason report_reason NOT NULL,
  note text NOT NULL DEFAULT '',
  -- A report is open while resolved_at is NULL.
  resolution report_resolution,
  resolved_by uuid REFERENCES users ON DELETE SET NULL,
  resolved_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT reports_single_target CHECK (num_nonnulls(store_id, item_id, rating_id, banner_id) = 1),
  CONSTRAINT reports_resolution_complete CHECK ((resolution IS NULL) = (resolved_at IS NULL))
);

CREATE UNIQUE INDEX reports_open_per_reporter_index ON reports (target_id, reporter_id) WHERE resolved_at IS NULL;
CREATE INDEX reports_open_index ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX reports_created_at_index ON reports (created_at, id);
CREATE INDEX reports_store_index ON reports (store_id) WHERE store_id IS NOT NULL;
CREATE INDEX reports_item_index ON reports (item_id) WHERE item_id IS NOT NULL;
CREATE INDEX reports_rating_index ON reports (rating_id) WHERE rating_id IS NOT NULL;
CREATE INDEX reports_banner_index ON reports (banner_id) WHERE banner_id IS NOT NULL;
CREATE INDEX reports_reporter_index ON reports (reporter_id) WHERE reporter_id IS NOT NULL;
CREATE INDEX reports_resolver_index ON reports (resolved_by) WHERE resolved_by IS NOT NULL;

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (blocked_id, blocker_id),
  CONSTRAINT blocks_distinct_users CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocker_index ON blocks (blocker_id, created_at, id);

CREATE TYPE feedback_topic AS ENUM ('suggestion', 'problem', 'other');

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for a visitor.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  topic feedback_topic NOT NULL DEFAULT 'other',
  message text NOT NULL,
  -- The address for a reply, if a visitor gave one. A member's is users.email.
  contact_email text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX feedback_created_at_index ON feedback (created_at, id);
CREATE INDEX feedback_user_index ON feedback (user_id) WHERE user_id IS NOT NULL;
