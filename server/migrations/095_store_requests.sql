ALTER TABLE stores
  -- The listing that returns when the owner deletes the store, by the camel-case names of its columns.
  ADD COLUMN unclaimed_listing jsonb,
  -- The store's revisions from this time on can hold an owner's values.
  ADD COLUMN owned_since timestamptz(3),
  ADD CONSTRAINT stores_unclaimed_listing_dated CHECK ((unclaimed_listing IS NULL) = (owned_since IS NULL));

CREATE TYPE store_request_kind AS ENUM ('ownership', 'duplicate_review');
CREATE TYPE store_request_status AS ENUM ('open', 'approved', 'rejected');

-- A member's request to own a store, or to publish one that the duplicate rule refuses.
CREATE TABLE store_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind store_request_kind NOT NULL,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The store that a duplicate review compares store_id with.
  duplicate_store_id uuid REFERENCES stores ON DELETE SET NULL,
  -- The decision erases the next four columns.
  phone text,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  note text NOT NULL DEFAULT '',
  -- The refused edit of a published store, which an approval applies.
  changes jsonb NOT NULL DEFAULT '{}',
  status store_request_status NOT NULL DEFAULT 'open',
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT store_requests_phone_erased CHECK (status = 'open' OR phone IS NULL)
);

CREATE UNIQUE INDEX store_requests_open_index ON store_requests (user_id, store_id, kind) WHERE status = 'open';
CREATE INDEX store_requests_queue_index ON store_requests (kind, status, created_at, id);
CREATE INDEX store_requests_user_index ON store_requests (user_id);
CREATE INDEX store_requests_store_index ON store_requests (store_id);
CREATE INDEX store_requests_duplicate_index ON store_requests (duplicate_store_id) WHERE duplicate_store_id IS NOT NULL;
CREATE INDEX store_requests_photos_index ON store_requests USING gin (photo_ids);

CREATE TRIGGER store_requests_mark_removed_photos AFTER UPDATE OF photo_ids OR DELETE ON store_requests
  FOR EACH ROW EXECUTE FUNCTION mark_removed_photos();

-- The duplicate rule matches store_id with other_store_id, but they are different businesses.
CREATE TABLE distinct_stores (
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  other_store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  PRIMARY KEY (store_id, other_store_id)
);

CREATE INDEX distinct_stores_other_index ON distinct_stores (other_store_id);

ALTER TYPE coin_transaction_type ADD VALUE 'promotion_refund';
ALTER TABLE promotions ADD COLUMN refund_transaction_id uuid UNIQUE REFERENCES coin_transactions;

ALTER TYPE admin_action_type ADD VALUE IF NOT EXISTS 'approve';
ALTER TYPE admin_action_type ADD VALUE IF NOT EXISTS 'reject';
ALTER TYPE admin_action_type ADD VALUE 'close';
ALTER TYPE admin_action_type ADD VALUE 'reopen';
ALTER TYPE admin_action_type ADD VALUE 'transfer';
ALTER TYPE admin_action_type ADD VALUE 'release';
ALTER TYPE admin_action_type ADD VALUE 'merge';
ALTER TYPE admin_target_type ADD VALUE 'ownership_request';
ALTER TYPE admin_target_type ADD VALUE 'duplicate_review';
