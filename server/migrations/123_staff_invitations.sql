CREATE TABLE staff_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  -- It need not belong to an account yet.
  email text NOT NULL,
  role staff_role NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  declined_at timestamptz(3),
  UNIQUE (store_id, email)
);

CREATE INDEX staff_invitations_email_index ON staff_invitations (email);
