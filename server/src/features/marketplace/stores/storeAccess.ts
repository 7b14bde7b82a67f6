// The only module that compares a user with a store's owner and staff.
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { type Actor, selectStaffRoles } from '../../../actor.ts';
import type { StaffRole, StoreStatus } from '../../../database/tables.js';
import { ApiError, createNotFoundError } from '../../../http/apiError.ts';

/** A customer is a visitor or a member with no other role. A route's `access` decides whether it needs a sign-in. */
type StoreRole = 'customer' | 'owner' | StaffRole | 'administrator' | 'import';

const ROLES_BY_ACTION = {
  viewUnpublished: ['owner', 'manager', 'administrator', 'import'],
  edit: ['owner', 'manager', 'administrator', 'import'],
  publish: ['owner', 'administrator', 'import'],
  delete: ['owner'],
  moderate: ['administrator'],
  manageItems: ['owner', 'manager'],
  manageOffers: ['owner', 'manager'],
  redeem: ['owner', 'manager', 'cashier'],
  reply: ['owner', 'manager'],
  readAnalytics: ['owner', 'manager'],
  promote: ['owner'],
  manageStaff: ['owner'],
  rate: ['customer'],
  block: ['customer'],
  suggestEdit: ['customer'],
  claim: ['customer'],
  recordVisit: ['customer'],
  requestOwnership: ['customer'],
} satisfies Record<string, StoreRole[]>;

export type StoreAction = keyof typeof ROLES_BY_ACTION;

type OwnerAction = {
  [Action in StoreAction]: 'owner' extends (typeof ROLES_BY_ACTION)[Action][number] ? Action : never;
}[StoreAction];

const STORE_ACTIONS = Object.keys(ROLES_BY_ACTION) as StoreAction[];

export const storeActionSchema = z.enum(STORE_ACTIONS).meta({ id: 'StoreAction' });

export interface StoreAccessColumns {
  id: string;
  ownerId: string | null;
  status: StoreStatus;
}

export function getStoreRole({ kind, userId, staffRoles }: Actor, store: StoreAccessColumns): StoreRole {
  if (kind === 'administrator' || kind === 'import') {
    return kind;
  }
  return userId !== null && userId === store.ownerId ? 'owner' : (staffRoles?.[store.id] ?? 'customer');
}

export function isActionAllowed(actor: Actor, action: StoreAction, store: StoreAccessColumns): boolean {
  const allowedRoles: StoreRole[] = ROLES_BY_ACTION[action];
  return allowedRoles.includes(getStoreRole(actor, store));
}

export function listAllowedActions(actor: Actor, store: StoreAccessColumns): StoreAction[] {
  return STORE_ACTIONS.filter(action => isActionAllowed(actor, action, store));
}

export function isStoreVisible(actor: Actor, store: StoreAccessColumns): boolean {
  return store.status === 'published' || isActionAllowed(actor, 'viewUnpublished', store);
}

/** For an item or an offer of `store`. One that is hidden exists only for those who see unpublished content. */
export function assertContentVisible(
  actor: Actor,
  store: StoreAccessColumns,
  content: { id: string; isHidden: boolean },
): void {
  if (content.isHidden && !isActionAllowed(actor, 'viewUnpublished', store)) {
    throw createNotFoundError('The item or offer', content.id);
  }
}

export function assertActionAllowed(actor: Actor, action: StoreAction, store: StoreAccessColumns): void {
  if (!isActionAllowed(actor, action, store)) {
    throw new ApiError(
      'forbidden',
      `The role ${getStoreRole(actor, store)} does not allow ${action} on store ${store.id}`,
    );
  }
}

/** Holds for the rows of `stores` that `userId` owns. It is NULL, not false, for a store without an owner. */
export function buildOwnerCondition(userId: Expression<string> | string): Expression<SqlBool> {
  return sql`(stores.owner_id = ${userId})`;
}

/** Holds for the rows of `stores` on which `userId` may perform `action` as the owner or as staff. */
export function buildActionCondition(userId: string | null, action: OwnerAction): Expression<SqlBool> {
  const staffStoreIds = sql`ARRAY(
    SELECT key::uuid FROM jsonb_each_text(${selectStaffRoles(userId)}) WHERE value = ANY(${ROLES_BY_ACTION[action]})
  )`;
  return sql`(stores.owner_id = ${userId} OR stores.id = ANY(${staffStoreIds}))`;
}

/** Selects the `user_id` of the owner, and of the staff who may perform `action` on the store. */
export function selectAllowedUserIds(storeId: string, action: OwnerAction): Expression<string> {
  return sql`(
    SELECT owner_id AS user_id FROM stores WHERE id = ${storeId} AND owner_id IS NOT NULL
    UNION ALL SELECT user_id FROM staff_members WHERE store_id = ${storeId} AND role::text = ANY(${ROLES_BY_ACTION[action]})
  )`;
}
