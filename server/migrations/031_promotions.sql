CREATE TYPE promotion_plan AS ENUM ('day1', 'day7', 'day30');
CREATE TYPE promotion_target_type AS ENUM ('store', 'item');

CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  transaction_id uuid NOT NULL UNIQUE REFERENCES coin_transactions,
  idempotency_key text,
  -- The row outlives its listing so that the wallet's history stays readable.
  store_id uuid REFERENCES stores ON DELETE SET NULL,
  target_type promotion_target_type NOT NULL,
  target_id uuid NOT NULL,
  target_name text NOT NULL,
  plan promotion_plan NOT NULL,
  coins_spent integer NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, idempotency_key)
);

CREATE INDEX promotions_store_index ON promotions (store_id, ends_at);

-- The latest promoted_until of the store's items, so that the nearest promoted items come from one index scan however
-- few stores have one.
ALTER TABLE stores ADD COLUMN items_promoted_until timestamptz(3);

CREATE FUNCTION copy_item_promotion_to_store() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stores SET items_promoted_until = greatest(items_promoted_until, NEW.promoted_until) WHERE id = NEW.store_id;
  RETURN NULL;
END $$;

CREATE TRIGGER items_copy_promotion AFTER INSERT OR UPDATE OF promoted_until ON items FOR EACH ROW
  WHEN (NEW.promoted_until IS NOT NULL) EXECUTE FUNCTION copy_item_promotion_to_store();

CREATE INDEX stores_promoted_items_index ON stores USING gist (position, category, items_promoted_until)
  WHERE status = 'published' AND items_promoted_until IS NOT NULL;
CREATE INDEX items_promoted_index ON items (store_id, promoted_until) WHERE promoted_until IS NOT NULL;
