CREATE TYPE coin_transaction_type AS ENUM ('purchase', 'spend', 'refund');
CREATE TYPE coin_transaction_status AS ENUM ('pending', 'completed', 'failed');
CREATE TYPE purchase_failure_reason AS ENUM ('cancelled', 'declined', 'expired', 'rejected');

CREATE TABLE coin_transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The row outlives its user so that its payment_ref is never credited again.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  type coin_transaction_type NOT NULL,
  status coin_transaction_status NOT NULL,
  -- Negative for a debit. users.coin_balance is the sum over the user's completed rows.
  coins integer NOT NULL,
  pack_id text,
  payment_ref text UNIQUE,
  -- The price that the app showed when it opened the order. It is for display only.
  price_amount numeric(15, 3),
  currency text,
  -- A sandbox, licence tester's or promotional purchase, for which the store collected no money.
  is_unpaid boolean NOT NULL DEFAULT false,
  failure_reason purchase_failure_reason,
  refunded_purchase_id uuid REFERENCES coin_transactions,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT coin_transactions_failure_has_reason CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
);

CREATE INDEX coin_transactions_user_index ON coin_transactions (user_id, created_at, id);
CREATE INDEX coin_transactions_pending_index ON coin_transactions (created_at) WHERE status = 'pending';
CREATE INDEX coin_transactions_refund_index ON coin_transactions (refunded_purchase_id)
  WHERE refunded_purchase_id IS NOT NULL;

-- A store's latest decision on refunding a payment. It has no foreign key because it can arrive before the receipt.
CREATE TABLE refund_decisions (
  payment_ref text PRIMARY KEY,
  refunded_fraction double precision NOT NULL CHECK (refunded_fraction BETWEEN 0 AND 1),
  decided_at timestamptz(3) NOT NULL
);
