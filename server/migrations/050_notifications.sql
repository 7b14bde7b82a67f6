ALTER TABLE users
  ADD COLUMN offer_notifications boolean NOT NULL DEFAULT false,
  ADD COLUMN news_notifications boolean NOT NULL DEFAULT false,
  ADD COLUMN activity_notifications boolean NOT NULL DEFAULT true;

CREATE INDEX users_news_recipient_index ON users (id) WHERE news_notifications;

CREATE TYPE notification_kind AS ENUM (
  'review', 'reply', 'offer', 'article', 'video', 'promotion_ending',
  'store_hidden', 'store_restored', 'rating_hidden', 'rating_restored'
);

-- A row holds references, and its text is composed when it is read, so no name or review outlives its author here.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind notification_kind NOT NULL,
  -- The idempotency key: the id of the rating, offer, post, promotion or moderation decision.
  event_id uuid NOT NULL,
  -- The author of the review or reply.
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  store_id uuid REFERENCES stores ON DELETE CASCADE,
  item_id uuid REFERENCES items ON DELETE CASCADE,
  rating_id uuid REFERENCES ratings ON DELETE CASCADE,
  offer_id uuid REFERENCES offers ON DELETE CASCADE,
  post_id uuid REFERENCES news_posts ON DELETE CASCADE,
  -- The administrator's reason for a moderation decision.
  reason text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (event_id, kind, user_id)
);

CREATE INDEX notifications_inbox_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_created_at_index ON notifications (created_at);
CREATE INDEX notifications_actor_index ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_store_index ON notifications (store_id) WHERE store_id IS NOT NULL;
CREATE INDEX notifications_item_index ON notifications (item_id) WHERE item_id IS NOT NULL;
CREATE INDEX notifications_rating_index ON notifications (rating_id) WHERE rating_id IS NOT NULL;
CREATE INDEX notifications_offer_index ON notifications (offer_id) WHERE offer_id IS NOT NULL;
CREATE INDEX notifications_post_index ON notifications (post_id) WHERE post_id IS NOT NULL;

-- A device has one bearer token, so its push token is stored in the same row and is deleted with it.
ALTER TABLE auth_tokens ADD COLUMN push_token_hash text UNIQUE;

-- The payload matches broadcastSchema in src/features/notifications/push/broadcasts.ts.
CREATE FUNCTION broadcast_token_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('push', json_build_object('type', 'tokenRevoked', 'authTokenId', OLD.id)::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER auth_tokens_broadcast_revocation AFTER DELETE ON auth_tokens
  FOR EACH ROW EXECUTE FUNCTION broadcast_token_revocation();
