-- A claim holds its own terms and outlives its offer and its store, whose ids it retains.
ALTER TABLE claims
  DROP CONSTRAINT claims_offer_id_fkey,
  DROP CONSTRAINT claims_store_id_fkey,
  ADD COLUMN title text,
  ADD COLUMN discount_type discount_type,
  ADD COLUMN value numeric(15, 3),
  ADD COLUMN currency text,
  ADD COLUMN starts_at timestamptz(3),
  ADD COLUMN ends_at timestamptz(3),
  ADD COLUMN item_title text,
  -- Empty once the issuer's account is deleted.
  ADD COLUMN store_name text,
  ADD COLUMN time_zone text,
  -- The store's owner when the claim was made. A foreign key would make every claim lock that user's row.
  ADD COLUMN issuer_id uuid,
  ADD COLUMN cancelled_at timestamptz(3),
  ADD CONSTRAINT claims_single_outcome CHECK (redeemed_at IS NULL OR cancelled_at IS NULL);

UPDATE claims
SET title = offers.title, discount_type = offers.discount_type, value = offers.value, currency = offers.currency,
  starts_at = offers.starts_at, ends_at = offers.ends_at, item_title = items.title,
  store_name = stores.name, time_zone = stores.time_zone, issuer_id = stores.owner_id
FROM offers JOIN stores ON stores.id = offers.store_id LEFT JOIN items ON items.id = offers.item_id
WHERE offers.id = claims.offer_id;

ALTER TABLE claims
  ALTER COLUMN title SET NOT NULL,
  ALTER COLUMN discount_type SET NOT NULL,
  ALTER COLUMN value SET NOT NULL,
  ALTER COLUMN starts_at SET NOT NULL,
  ALTER COLUMN ends_at SET NOT NULL,
  ALTER COLUMN store_name SET NOT NULL,
  ALTER COLUMN time_zone SET NOT NULL;

CREATE INDEX claims_issuer_index ON claims (issuer_id) WHERE issuer_id IS NOT NULL;
