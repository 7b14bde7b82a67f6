CREATE TYPE staff_role AS ENUM ('manager', 'cashier');

CREATE TABLE staff_members (
  -- The id of the accepted invitation, so that a repeated acceptance finds this row.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role staff_role NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, store_id)
);

CREATE INDEX staff_members_store_index ON staff_members (store_id);

-- A member's roles by store id. Staff act for the owner, so they have no role while the owner is suspended.
-- Every authenticated request calls it, and PL/pgSQL plans the join only once for each connection.
CREATE FUNCTION get_staff_roles(member_id uuid) RETURNS jsonb LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT coalesce(jsonb_object_agg(staff_members.store_id, staff_members.role), '{}')
    FROM staff_members
    JOIN stores ON stores.id = staff_members.store_id
    JOIN users AS owners ON owners.id = stores.owner_id
    WHERE staff_members.user_id = member_id AND owners.suspended_at IS NULL
  );
END
$$;
