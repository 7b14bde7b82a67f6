-- Timestamps have millisecond precision in every table, so that a JavaScript Date round-trips through a cursor.

CREATE TYPE auth_provider AS ENUM ('email', 'google', 'apple');
CREATE TYPE user_language AS ENUM ('ar', 'en');
CREATE TYPE user_role AS ENUM ('member', 'admin');
CREATE TYPE email_code_purpose AS ENUM ('verify', 'reset');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  display_name text NOT NULL,
  auth_provider auth_provider NOT NULL DEFAULT 'email',
  role user_role NOT NULL DEFAULT 'member',
  email_verified boolean NOT NULL DEFAULT false,
  city text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  language user_language NOT NULL DEFAULT 'ar',
  tutorial_seen boolean NOT NULL DEFAULT false,
  location_asked boolean NOT NULL DEFAULT false,
  coin_balance integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX users_created_at_index ON users (created_at);

CREATE TABLE auth_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz(3) NOT NULL
);

CREATE INDEX auth_tokens_user_index ON auth_tokens (user_id);

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose email_code_purpose NOT NULL,
  -- The recipient, so that a code stops being valid when users.email changes.
  email text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);
