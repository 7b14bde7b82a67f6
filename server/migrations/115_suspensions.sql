ALTER TYPE admin_action_type ADD VALUE 'suspend';
ALTER TYPE admin_target_type ADD VALUE IF NOT EXISTS 'member';

ALTER TABLE users
  ADD COLUMN suspended_at timestamptz(3),
  ADD COLUMN suspension_reason text,
  ADD COLUMN search_prefixes text[] COLLATE "C"
    GENERATED ALWAYS AS (list_prefixes(split_words(display_name || ' ' || email))) STORED,
  ADD CONSTRAINT users_suspension_complete CHECK ((suspended_at IS NULL) = (suspension_reason IS NULL));

CREATE INDEX users_search_prefixes_index ON users USING gin (search_prefixes);
CREATE INDEX users_suspended_index ON users (created_at, id) WHERE suspended_at IS NOT NULL;

-- Restoring a member brings back these rows, and none that an administrator hid individually.
ALTER TABLE stores ADD COLUMN is_hidden_by_suspension boolean NOT NULL DEFAULT false;
ALTER TABLE ratings ADD COLUMN is_hidden_by_suspension boolean NOT NULL DEFAULT false;

-- It has no foreign key, because a row outlives its account.
CREATE TABLE suspended_emails (
  email_hash text PRIMARY KEY
);
