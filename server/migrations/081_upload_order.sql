-- The account export reads a user's uploads in batches, in this order.
DROP INDEX media_uploader_index;
CREATE INDEX media_uploader_index ON media (uploader_id, created_at, id);
