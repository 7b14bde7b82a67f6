import { type Expression, type RawBuilder, sql } from 'kysely';

import type { StaffRole } from './database/tables.js';

/** A member's roles by store id. */
export type StaffRoles = Partial<Record<string, StaffRole>>;

/**
 * Who performs an action. An administrator is an `administrator` in the console's routes and a `member` in the app's.
 * The `userId` of an import is the administrator who confirmed it.
 */
export interface Actor {
  kind: 'visitor' | 'member' | 'administrator' | 'import';
  userId: string | null;
  /** Without it, a member has only an owner's or a customer's rights. */
  staffRoles?: StaffRoles;
}

export const VISITOR: Actor = { kind: 'visitor', userId: null };

export function selectStaffRoles(userId: Expression<string | null> | string | null): RawBuilder<StaffRoles> {
  return sql`get_staff_roles(${userId})`;
}
