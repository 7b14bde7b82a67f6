-- Only its author sees a pending rating, until an administrator approves it.
ALTER TYPE rating_status ADD VALUE 'pending';

-- Serves the approval queue. The transaction that adds an enum value cannot use it in a predicate.
CREATE INDEX ratings_not_visible_index ON ratings (created_at, id) WHERE status <> 'visible' OR reply_status = 'pending';

CREATE INDEX claims_redeemed_index ON claims (user_id, store_id) WHERE redeemed_at IS NOT NULL;
