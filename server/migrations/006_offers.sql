CREATE TYPE discount_type AS ENUM ('percent', 'fixed', 'free');

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  item_id uuid REFERENCES items ON DELETE CASCADE,
  title text NOT NULL,
  discount_type discount_type NOT NULL,
  value numeric(15, 3) NOT NULL,
  currency text,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  max_claims integer,
  claim_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT offers_period_ordered CHECK (starts_at < ends_at),
  CONSTRAINT offers_claims_within_limit CHECK (claim_count <= max_claims)
);

CREATE INDEX offers_store_index ON offers (store_id, ends_at);
CREATE INDEX offers_item_index ON offers (item_id) WHERE item_id IS NOT NULL;

CREATE TABLE claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  offer_id uuid NOT NULL REFERENCES offers ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  -- A redeemed claim outlives its user, because it still counts towards offers.max_claims.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  code text NOT NULL,
  redeemed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (offer_id, user_id),
  UNIQUE (store_id, code)
);

CREATE INDEX claims_user_index ON claims (user_id, created_at, id);
