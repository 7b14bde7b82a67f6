-- At least one row in every table of the released schema. This file describes released data, so it does not change.
INSERT INTO users (id, email, display_name, role, email_verified, city, lat, lng, language, coin_balance, offer_notifications) VALUES
  ('00000000-0000-4000-8000-000000000001', 'owner@example.com', 'أم سليم', 'member', true, 'Berlin', 52.52, 13.405, 'ar', 50, false),
  ('00000000-0000-4000-8000-000000000002', 'member@example.com', 'Reem', 'member', true, 'Cologne', 50.94, 6.96, 'en', 0, true),
  ('00000000-0000-4000-8000-000000000003', 'admin@example.com', 'Admin', 'admin', true, '', NULL, NULL, 'en', 0, false);
INSERT INTO auth_tokens (user_id, token_hash, push_token_hash, last_used_at) VALUES
  ('00000000-0000-4000-8000-000000000001', encode(sha256('owner-token'), 'hex'), encode(sha256('push-token'), 'hex'), now()),
  ('00000000-0000-4000-8000-000000000002', encode(sha256('member-token'), 'hex'), NULL, now());
INSERT INTO identities (provider, subject, user_id, apple_refresh_token, apple_client_id)
  VALUES ('apple', '001234.abcd', '00000000-0000-4000-8000-000000000002', 'refresh-token', 'com.example.qareeb');
INSERT INTO email_codes (user_id, purpose, email, code_hash, attempt_count, expires_at)
  VALUES ('00000000-0000-4000-8000-000000000001', 'reset', 'owner@example.com', 'code-hash', 1, now() + interval '15 minutes');
INSERT INTO rate_limits (key, points, expire) VALUES ('writes:key', 3, 4102444800000);

INSERT INTO media (id, uploader_id, pruning_candidate_since) VALUES
  ('00000000-0000-4000-8000-000000000061', '00000000-0000-4000-8000-000000000001', '2020-01-01'),
  ('00000000-0000-4000-8000-000000000062', '00000000-0000-4000-8000-000000000001', '2020-01-01'),
  ('00000000-0000-4000-8000-000000000063', '00000000-0000-4000-8000-000000000003', '2020-01-01'),
  ('00000000-0000-4000-8000-000000000064', '00000000-0000-4000-8000-000000000003', '2020-01-01'),
  ('00000000-0000-4000-8000-000000000065', NULL, NULL);

INSERT INTO stores (
  id, owner_id, name, category, description, photo_ids, address, lat, lng, geohash, time_zone, country_code, phone, hours,
  open_minutes, text_terms, rating_avg, rating_count, star_counts, status, promoted_until
) VALUES (
  '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000001', 'بيت الياسمين', 'restaurant', 'مطبخ شامي',
  ARRAY['00000000-0000-4000-8000-000000000061'::uuid], 'Sonnenallee 84, 12045 Berlin', 52.52, 13.405, 'u33dc0cpp', 'Europe/Berlin', 'DE',
  '+493023125084', '{"mon": "09:00-18:00,14:00-18:00"}', '{[540,1080)}', 'بيت الياسمين', 4, 1, '{0,0,0,1,0}', 'published', '2100-01-01'
);
INSERT INTO stores (id, owner_id, name, status, status_before_hiding, hidden_reason)
  VALUES ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000001', 'Second branch', 'hidden', 'draft', 'Duplicate');
INSERT INTO items (id, store_id, title, description, price, currency, photo_ids, text_terms) VALUES (
  '00000000-0000-4000-8000-000000000020', '00000000-0000-4000-8000-000000000010', 'صحن فلافل', 'مع طحينة', 7.5, 'EUR',
  ARRAY['00000000-0000-4000-8000-000000000062'::uuid], 'صحن فلافل'
);
INSERT INTO search_terms (term, consonant_key) VALUES ('الياسمين', 'lsmn');

INSERT INTO offers (id, store_id, item_id, title, discount_type, value, starts_at, ends_at, max_claims, claim_count) VALUES (
  '00000000-0000-4000-8000-000000000030', '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000020',
  'Breakfast for two', 'percent', 20, '2020-01-01', '2100-01-01', 10, 2
);
INSERT INTO claims (offer_id, store_id, user_id, code, redeemed_at, redemption_key) VALUES
  ('00000000-0000-4000-8000-000000000030', '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000002', '482913', NULL, NULL),
  ('00000000-0000-4000-8000-000000000030', '00000000-0000-4000-8000-000000000010', NULL, '105577', now(), 'redemption-1');
INSERT INTO ratings (id, store_id, user_id, stars, text, reply_text, replied_at) VALUES (
  '00000000-0000-4000-8000-000000000050', '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000002',
  4, 'لذيذ', 'شكرًا لك', now()
);
INSERT INTO favorites (user_id, store_id) VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000010');
INSERT INTO blocks (blocker_id, blocked_id) VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003');
UPDATE daily_counts SET views = 12, map_taps = 3, calls = 2, directions = 1;
INSERT INTO visit_keys (key_hash, user_id, expires_at) VALUES ('visit-hash', '00000000-0000-4000-8000-000000000002', '2100-01-01');

INSERT INTO coin_transactions (id, user_id, type, status, coins, pack_id, payment_ref, price_amount, currency) VALUES
  (gen_random_uuid(), '00000000-0000-4000-8000-000000000001', 'purchase', 'completed', 100, 'coins_100', 'ios:1000', 1.99, 'EUR'),
  ('00000000-0000-4000-8000-000000000080', '00000000-0000-4000-8000-000000000001', 'spend', 'completed', -50, NULL, NULL, NULL, NULL);
INSERT INTO refund_decisions (payment_ref, refunded_fraction, decided_at) VALUES ('ios:2000', 1, now());
INSERT INTO promotions (
  user_id, transaction_id, idempotency_key, store_id, target_type, target_id, target_name, plan, coins_spent, starts_at, ends_at
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000080', 'promotion-1', '00000000-0000-4000-8000-000000000010',
  'store', '00000000-0000-4000-8000-000000000010', 'بيت الياسمين', 'day7', 50, '2099-12-25', '2100-01-01'
);

INSERT INTO landmarks (name, guide, photo_ids, lat, lng, country)
  VALUES ('Brandenburg Gate', 'Completed in 1791.', ARRAY['00000000-0000-4000-8000-000000000063'::uuid], 52.5163, 13.3777, 'DE');
INSERT INTO news_posts (kind, title, body, image_id, published_at)
  VALUES ('article', 'The book fair returns', 'Forty publishers attend.', '00000000-0000-4000-8000-000000000064', '2020-01-01');
INSERT INTO banners (image_id, target_url, title, placement, starts_at, ends_at)
  VALUES ('00000000-0000-4000-8000-000000000065', 'https://example.com/cargo', 'Cargo', 'home', '2020-01-01', '2100-01-01');

INSERT INTO notifications (user_id, kind, event_id, actor_id, store_id, rating_id) VALUES (
  '00000000-0000-4000-8000-000000000001', 'review', '00000000-0000-4000-8000-000000000050', '00000000-0000-4000-8000-000000000002',
  '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000050'
);
INSERT INTO reports (target_type, store_id, reporter_id, reason, note)
  VALUES ('store', '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000002', 'incorrect', 'The hours are wrong');
INSERT INTO feedback (user_id, topic, message) VALUES ('00000000-0000-4000-8000-000000000002', 'suggestion', 'Please add a wish list');
INSERT INTO admin_actions (admin_id, admin_email, action, target_type, target_id, reason)
  VALUES ('00000000-0000-4000-8000-000000000003', 'admin@example.com', 'hide', 'store', '00000000-0000-4000-8000-000000000011', 'Duplicate');
INSERT INTO job_runners (id) VALUES ('pool-1');
