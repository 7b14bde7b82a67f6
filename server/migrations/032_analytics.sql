CREATE TABLE daily_counts (
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  -- In the store's time zone.
  date date NOT NULL,
  views integer NOT NULL DEFAULT 0,
  map_taps integer NOT NULL DEFAULT 0,
  calls integer NOT NULL DEFAULT 0,
  directions integer NOT NULL DEFAULT 0,
  claims integer NOT NULL DEFAULT 0,
  redemptions integer NOT NULL DEFAULT 0,
  PRIMARY KEY (store_id, date)
);

-- A row means that one device or one user has made one kind of visit to one store on one date.
CREATE TABLE visit_keys (
  key_hash text PRIMARY KEY,
  -- Set for a member's visit, so that the keys are deleted with the account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX visit_keys_user_index ON visit_keys (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX visit_keys_expiry_index ON visit_keys (expires_at);

-- Claims are counted when they are written, so that deleting an old offer leaves the store's history intact.
CREATE FUNCTION count_claim() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_counts (store_id, date, claims)
  SELECT id, timezone(time_zone, NEW.created_at)::date, 1 FROM stores WHERE id = NEW.store_id
  ON CONFLICT (store_id, date) DO UPDATE SET claims = daily_counts.claims + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER claims_count_claim AFTER INSERT ON claims FOR EACH ROW EXECUTE FUNCTION count_claim();

CREATE FUNCTION count_redemption() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_counts (store_id, date, redemptions)
  SELECT id, timezone(time_zone, NEW.redeemed_at)::date, 1 FROM stores WHERE id = NEW.store_id
  ON CONFLICT (store_id, date) DO UPDATE SET redemptions = daily_counts.redemptions + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER claims_count_redemption AFTER UPDATE OF redeemed_at ON claims FOR EACH ROW
  WHEN (OLD.redeemed_at IS NULL AND NEW.redeemed_at IS NOT NULL) EXECUTE FUNCTION count_redemption();
