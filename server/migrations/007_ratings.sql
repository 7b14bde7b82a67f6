CREATE TYPE rating_status AS ENUM ('visible', 'hidden');

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid REFERENCES stores ON DELETE CASCADE,
  item_id uuid REFERENCES items ON DELETE CASCADE,
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(store_id, item_id)) STORED,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '',
  status rating_status NOT NULL DEFAULT 'visible',
  hidden_reason text,
  reply_text text,
  replied_at timestamptz(3),
  edited_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, target_id),
  CONSTRAINT ratings_single_target CHECK (num_nonnulls(store_id, item_id) = 1),
  CONSTRAINT ratings_reply_complete CHECK ((reply_text IS NULL) = (replied_at IS NULL))
);

-- Serves a page of reviews, and the recount as an index-only scan.
CREATE INDEX ratings_visible_index ON ratings (target_id, created_at, id) INCLUDE (stars) WHERE status = 'visible';
CREATE INDEX ratings_store_index ON ratings (store_id) WHERE store_id IS NOT NULL;
CREATE INDEX ratings_item_index ON ratings (item_id) WHERE item_id IS NOT NULL;

-- The number of visible ratings with 1 to 5 stars, stored so that no read counts ratings.
ALTER TABLE stores ADD COLUMN star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}';
ALTER TABLE items ADD COLUMN star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}';
