-- When the upload was created or last removed from a row, and NULL once the pruning job has found it in use. The job
-- therefore reads the recent changes only, however many uploads there are.
ALTER TABLE media ADD COLUMN pruning_candidate_since timestamptz(3) DEFAULT now();

CREATE INDEX media_pruning_index ON media (pruning_candidate_since) WHERE pruning_candidate_since IS NOT NULL;

-- In both functions, NEW is NULL for a DELETE.
CREATE FUNCTION mark_removed_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE media SET pruning_candidate_since = now()
  WHERE id = ANY (OLD.photo_ids) AND id <> ALL (coalesce(NEW.photo_ids, '{}'));
  RETURN NULL;
END
$$;

CREATE FUNCTION mark_removed_image() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE media SET pruning_candidate_since = now() WHERE id = OLD.image_id AND id IS DISTINCT FROM NEW.image_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER stores_mark_removed_photos AFTER UPDATE OF photo_ids OR DELETE ON stores
  FOR EACH ROW EXECUTE FUNCTION mark_removed_photos();
CREATE TRIGGER items_mark_removed_photos AFTER UPDATE OF photo_ids OR DELETE ON items
  FOR EACH ROW EXECUTE FUNCTION mark_removed_photos();
CREATE TRIGGER landmarks_mark_removed_photos AFTER UPDATE OF photo_ids OR DELETE ON landmarks
  FOR EACH ROW EXECUTE FUNCTION mark_removed_photos();
CREATE TRIGGER news_posts_mark_removed_image AFTER UPDATE OF image_id OR DELETE ON news_posts
  FOR EACH ROW EXECUTE FUNCTION mark_removed_image();
CREATE TRIGGER banners_mark_removed_image AFTER UPDATE OF image_id OR DELETE ON banners
  FOR EACH ROW EXECUTE FUNCTION mark_removed_image();

CREATE INDEX landmarks_photos_index ON landmarks USING gin (photo_ids);
CREATE INDEX news_posts_image_index ON news_posts (image_id);
CREATE INDEX banners_image_index ON banners (image_id);

CREATE INDEX auth_tokens_last_used_index ON auth_tokens (last_used_at);

CREATE TABLE job_runners (
  -- The locked_by of the runner's jobs in graphile_worker.
  id text PRIMARY KEY,
  heartbeat_at timestamptz(3) NOT NULL DEFAULT now()
);
