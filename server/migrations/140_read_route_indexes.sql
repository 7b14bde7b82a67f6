-- Each of these lets a count or a list of ids be read from the index alone.
CREATE INDEX stores_published_index ON stores (id) WHERE status = 'published';
CREATE INDEX claims_open_index ON claims (offer_id, ends_at) WHERE redeemed_at IS NULL AND cancelled_at IS NULL;
CREATE INDEX coin_transactions_unpaid_index ON coin_transactions (user_id) WHERE is_unpaid;

DROP INDEX coin_transactions_created_at_index;
CREATE INDEX coin_transactions_type_index ON coin_transactions (type, created_at)
  INCLUDE (coins, status, is_unpaid, user_id);

DROP INDEX import_rows_outcome_index;
CREATE INDEX import_rows_outcome_index ON import_rows (import_id, outcome, row_number) INCLUDE (is_selected);

CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE NOT is_read;

CREATE INDEX stores_promoted_service_area_index ON stores
  USING gist (compute_service_cube(position, service_radius_km), service_radius_km, category, promoted_until)
  WHERE status = 'published' AND service_radius_km IS NOT NULL AND promoted_until IS NOT NULL;
