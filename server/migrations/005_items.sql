CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  price numeric(15, 3) NOT NULL CHECK (price >= 0),
  currency text NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  rating_avg double precision NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  promoted_until timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX items_store_index ON items (store_id, created_at, id);
