CREATE TYPE identity_provider AS ENUM ('google', 'apple');

CREATE TABLE identities (
  provider identity_provider NOT NULL,
  -- The sub claim, which stays the same when the person's address changes.
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple requires this token to be revoked, by the client that received it, when the account is deleted.
  apple_refresh_token text,
  apple_client_id text,
  PRIMARY KEY (provider, subject)
);

CREATE INDEX identities_user_index ON identities (user_id);
