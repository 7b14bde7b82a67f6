ALTER TYPE report_target_type ADD VALUE 'offer';
ALTER TYPE report_target_type ADD VALUE 'reply';
ALTER TYPE report_target_type ADD VALUE 'member';

ALTER TYPE report_reason ADD VALUE 'illegal';
ALTER TYPE report_reason ADD VALUE 'link';
ALTER TYPE report_reason ADD VALUE 'listed_word';
ALTER TYPE report_reason ADD VALUE 'rating_burst';

-- A report outlives its target. store_id becomes the store that the target is or belongs to.
ALTER TABLE reports ALTER COLUMN target_id DROP EXPRESSION;
ALTER TABLE reports
  DROP CONSTRAINT reports_single_target,
  DROP CONSTRAINT reports_store_id_fkey,
  ADD FOREIGN KEY (store_id) REFERENCES stores ON DELETE SET NULL,
  DROP COLUMN item_id,
  DROP COLUMN rating_id,
  DROP COLUMN banner_id,
  -- The target as it was reported. It is erased once the report is decided and its author's account is deleted.
  ADD COLUMN target_title text,
  ADD COLUMN target_text text,
  ADD COLUMN target_stars smallint,
  ADD COLUMN author_id uuid REFERENCES users ON DELETE SET NULL,
  ADD COLUMN is_author_deleted boolean NOT NULL DEFAULT false,
  -- Whether the server raised the report.
  ADD COLUMN is_automatic boolean NOT NULL DEFAULT false,
  -- Set for a notice of illegal content.
  ADD COLUMN notifier_name text,
  ADD COLUMN notifier_email text;

UPDATE reports SET target_title = name, target_text = description, author_id = owner_id
FROM stores WHERE stores.id = reports.target_id;

UPDATE reports SET target_title = items.title, target_text = items.description, author_id = owner_id, store_id = stores.id
FROM items JOIN stores ON stores.id = items.store_id WHERE items.id = reports.target_id;

UPDATE reports
SET target_title = display_name, target_text = ratings.text, target_stars = stars, author_id = ratings.user_id,
  store_id = coalesce(ratings.store_id, items.store_id)
FROM ratings JOIN users ON users.id = ratings.user_id LEFT JOIN items ON items.id = ratings.item_id
WHERE ratings.id = reports.target_id;

UPDATE reports SET target_title = title, target_text = target_url FROM banners WHERE banners.id = reports.target_id;

-- An edited text can be reported again, so that each version is kept.
DROP INDEX reports_open_per_reporter_index;
CREATE UNIQUE INDEX reports_open_per_reporter_index
  ON reports (target_id, target_type, reporter_id, md5(coalesce(target_title, '') || coalesce(target_text, '')))
  WHERE resolved_at IS NULL;
CREATE UNIQUE INDEX reports_open_automatic_index
  ON reports (target_id, target_type, reason) WHERE resolved_at IS NULL AND is_automatic;
CREATE INDEX reports_author_index ON reports (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX reports_notifier_index ON reports (notifier_email) WHERE notifier_email IS NOT NULL;

-- The member who wrote target_title, with whose account that text is erased.
ALTER TABLE admin_actions ADD COLUMN author_id uuid REFERENCES users ON DELETE SET NULL;

CREATE INDEX admin_actions_author_index ON admin_actions (author_id) WHERE author_id IS NOT NULL;
