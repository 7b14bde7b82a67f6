-- Serves the approval queue and its count without reading the hidden ratings, which have their own index.
-- The predicate cannot name the status 'pending', because a new database adds that value in the same transaction.
DROP INDEX ratings_not_visible_index;
CREATE INDEX ratings_pending_index ON ratings (created_at, id)
  WHERE status NOT IN ('visible', 'hidden') OR reply_status = 'pending';
