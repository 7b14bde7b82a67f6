CREATE TYPE admin_action_type AS ENUM ('create', 'update', 'delete', 'hide', 'restore', 'resolve', 'dismiss');
CREATE TYPE admin_target_type AS ENUM ('news', 'landmark', 'banner', 'store', 'rating', 'report');

CREATE TABLE admin_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  admin_id uuid REFERENCES users ON DELETE SET NULL,
  -- A copy, so that the record names its administrator after that account is deleted.
  admin_email text NOT NULL,
  action admin_action_type NOT NULL,
  target_type admin_target_type NOT NULL,
  -- Not a foreign key: the record outlives its target.
  target_id uuid NOT NULL,
  -- Set for the operator's own content only. A member's text must not outlive the member's account.
  target_title text,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX admin_actions_created_at_index ON admin_actions (created_at, id);
CREATE INDEX admin_actions_admin_index ON admin_actions (admin_id);

ALTER TABLE stores ADD COLUMN status_before_hiding store_status;

-- The words of a text without case, accents, vowel marks and the Arabic article, each cut to 10 characters.
-- The character classes are explicit, so that the result does not depend on the database's locale.
CREATE FUNCTION split_words(source_text text) RETURNS text[]
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN ARRAY(
    SELECT left(word, 10)
    FROM regexp_split_to_table(
      translate(
        regexp_replace(lower(normalize(' ' || source_text, NFKD)), '[\u0300-\u036f\u0640\u064b-\u065f\u0670]', '', 'g'),
        'ىة',
        'يه'
      ),
      '[\u0001-/:-@\[-`{-\u00bf\u060c\u061b\u061f\u2000-\u206f]+(\u0627\u0644)?'
    ) AS word
    WHERE word <> ''
  );

-- Indexed prefixes have exact statistics, unlike a LIKE or tsquery prefix. The planner needs them to choose between the
-- GIN index for a rare word and the created_at index for a common one.
CREATE FUNCTION list_prefixes(words text[]) RETURNS text[]
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN ARRAY(
    SELECT left(word, prefix_length) FROM unnest(words) AS word, generate_series(1, length(word)) AS prefix_length
  );

-- Stored, because a scan in created_at order tests many rows. The "C" collation makes each comparison a memcmp.
ALTER TABLE stores
  ADD COLUMN name_prefixes text[] COLLATE "C" GENERATED ALWAYS AS (list_prefixes(split_words(name))) STORED;
ALTER TABLE ratings
  ADD COLUMN text_prefixes text[] COLLATE "C" GENERATED ALWAYS AS (list_prefixes(split_words(text))) STORED;
ALTER TABLE news_posts
  ADD COLUMN title_prefixes text[] COLLATE "C" GENERATED ALWAYS AS (list_prefixes(split_words(title))) STORED;
ALTER TABLE landmarks
  ADD COLUMN name_prefixes text[] COLLATE "C" GENERATED ALWAYS AS (list_prefixes(split_words(name))) STORED;

CREATE INDEX stores_created_at_index ON stores (created_at, id);
CREATE INDEX stores_unpublished_index ON stores (status, created_at, id) WHERE status <> 'published';
CREATE INDEX stores_name_prefixes_index ON stores USING gin (name_prefixes);

CREATE INDEX ratings_created_at_index ON ratings (created_at, id);
CREATE INDEX ratings_hidden_index ON ratings (created_at, id) WHERE status = 'hidden';
CREATE INDEX ratings_text_prefixes_index ON ratings USING gin (text_prefixes);

CREATE INDEX news_posts_created_at_index ON news_posts (created_at, id);
CREATE INDEX news_posts_title_prefixes_index ON news_posts USING gin (title_prefixes);

CREATE INDEX landmarks_created_at_index ON landmarks (created_at, id);
CREATE INDEX landmarks_name_prefixes_index ON landmarks USING gin (name_prefixes);

CREATE INDEX banners_created_at_index ON banners (created_at, id);
