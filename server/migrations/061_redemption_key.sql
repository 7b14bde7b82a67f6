-- The Idempotency-Key of the request that redeemed the claim.
ALTER TABLE claims ADD COLUMN redemption_key text;
