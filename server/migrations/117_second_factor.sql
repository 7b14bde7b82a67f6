CREATE TABLE second_factors (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- The TOTP key in Base32.
  secret text NOT NULL,
  -- The time step of the last accepted code. It is NULL until a first code completes the enrollment.
  last_used_step integer
);

ALTER TABLE auth_tokens ADD COLUMN second_factor_passed_at timestamptz(3);
