ALTER TYPE coin_transaction_type ADD VALUE 'adjustment';
ALTER TYPE admin_action_type ADD VALUE 'adjust_coins';

-- Both are set for an adjustment only.
ALTER TABLE coin_transactions ADD COLUMN reason text;
ALTER TABLE admin_actions ADD COLUMN coins integer;

-- These serve the console's daily statistics.
CREATE INDEX coin_transactions_created_at_index ON coin_transactions (created_at);
CREATE INDEX claims_created_at_index ON claims (created_at);
