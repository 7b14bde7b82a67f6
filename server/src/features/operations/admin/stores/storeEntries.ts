import { runInTransaction } from '../../../../database/transactions.ts';
import { computeSha256 } from '../../../../hashing.ts';
import { ApiError } from '../../../../http/apiError.ts';
import type { MemberContext } from '../../../../http/context.ts';
import { formatCoordinates } from '../../../../input/pastedCoordinates.ts';
import { toStoreResponse } from '../../../marketplace/stores/storeResponse.ts';
import { getStoreForAction, type StoreRow } from '../../../marketplace/stores/storeRows.ts';
import { refuseNewDuplicate } from '../../../owner/storeManagement/duplicateGuard.ts';
import { correctSavedListing, serializeListing } from '../../../owner/storeManagement/savedListing.ts';
import { publishUnclaimedStore } from '../../../owner/storeManagement/storeClosure.ts';
import { applyStoreChanges, insertStore } from '../../../owner/storeManagement/storeWrites.ts';
import { recordAction } from '../auditLog.ts';
import type { AdminStoreDetails, AdminStoreInput } from './schemas.ts';
import { lockUnmergedStore } from './storeDecisions.ts';

function formatPosition({ lat, lng }: StoreRow): string | null {
  return lat === null || lng === null ? null : formatCoordinates({ lat, lng });
}

function computeVersion(store: StoreRow): string {
  return computeSha256(serializeListing(store));
}

function toStoreEntry(context: MemberContext, store: StoreRow): AdminStoreDetails {
  return { ...toStoreResponse(context, store), coordinates: formatPosition(store), version: computeVersion(store) };
}

export async function getStoreEntry(context: MemberContext, storeId: string): Promise<AdminStoreDetails> {
  return toStoreEntry(context, await getStoreForAction(context.database, storeId, context.actor, 'edit'));
}

/** Publishes an unclaimed store. */
export function createStoreEntry(
  context: MemberContext,
  id: string,
  { coordinates, isDistinct, ...fields }: AdminStoreInput,
): Promise<AdminStoreDetails> {
  return runInTransaction(context.database, async transaction => {
    const origin = { id, ownerId: null, source: 'operator' } as const;
    const draft = await insertStore(transaction, context, origin, { ...fields, ...coordinates });
    const store = await publishUnclaimedStore(transaction, context, draft);
    if (!isDistinct) {
      await refuseNewDuplicate(transaction, draft, store);
    }
    await recordAction(transaction, context, { action: 'create', targetType: 'store', targetId: id });
    return toStoreEntry(context, store);
  });
}

export function updateStoreEntry(
  context: MemberContext,
  storeId: string,
  { coordinates, isDistinct, ...fields }: AdminStoreInput,
  version?: string,
): Promise<AdminStoreDetails> {
  return runInTransaction(context.database, async transaction => {
    const store = await lockUnmergedStore(transaction, context, storeId);
    if (version !== undefined && version !== computeVersion(store)) {
      throw new ApiError('version_outdated', `Store ${storeId} has changed since version was read`);
    }

    // The form shows a rounded position, which must not replace the exact one.
    const isMoved = formatCoordinates(coordinates) !== formatPosition(store);
    const updatedStore = await applyStoreChanges(transaction, context, store, {
      ...fields,
      ...(isMoved && coordinates),
    });
    if (!isDistinct) {
      await refuseNewDuplicate(transaction, store, updatedStore);
    }
    await correctSavedListing(transaction, store, updatedStore);
    await recordAction(transaction, context, { action: 'update', targetType: 'store', targetId: storeId });
    return toStoreEntry(context, updatedStore);
  });
}
