import type { Insertable } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreRequests } from '../../../database/tables.js';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rateLimits.ts';
import { enqueueStoreNotice } from '../../../jobs/notificationEvents.ts';
import { SECONDS_PER_DAY } from '../../../localTime.ts';
import { normalizePhone } from '../../marketplace/stores/phone.ts';
import { assertPublishable } from '../../marketplace/stores/publishRequirements.ts';
import { getStoreForAction, lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { resolvePhotoIds } from '../../platform/media/photoIds.ts';
import { findDuplicateId } from '../storeManagement/duplicateGuard.ts';
import { computeStoreColumns } from '../storeManagement/storeColumns.ts';
import type { DuplicateReviewInput, OwnershipRequestInput, StoreRequest } from './schemas.ts';

const MEMBER_LIMIT: RateLimit = { name: 'storeRequests', maxCount: 5, windowSeconds: SECONDS_PER_DAY };
const IP_ADDRESS_LIMIT: RateLimit = { name: 'storeRequestsByIp', maxCount: 20, windowSeconds: SECONDS_PER_DAY };

async function consumeRequestLimits(context: MemberContext): Promise<void> {
  await consumeRateLimit(context, MEMBER_LIMIT, context.user.id);
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, context.clientIp);
}

/** A member has one open request of a kind for a store, which a second one replaces. */
async function saveRequest(
  transaction: DatabaseTransaction,
  { user, now }: MemberContext,
  store: StoreRow,
  columns: Omit<Insertable<StoreRequests>, 'storeId' | 'userId'>,
): Promise<StoreRequest> {
  const request = await transaction
    .insertInto('storeRequests')
    .values({ ...columns, storeId: store.id, userId: user.id, createdAt: now })
    .onConflict(conflict =>
      conflict.columns(['userId', 'storeId', 'kind']).where('status', '=', 'open').doUpdateSet(columns),
    )
    .returning(['id', 'kind', 'storeId', 'status', 'createdAt'])
    .executeTakeFirstOrThrow();
  return { ...request, storeName: store.name };
}

/** The owner gets one notification for each request, which does not name the requester. */
export async function notifyOwnerOfRequest(
  transaction: DatabaseTransaction,
  { id: storeId, ownerId }: StoreRow,
  requestId: string,
): Promise<void> {
  await enqueueStoreNotice(transaction, { kind: 'ownership_requested', storeId, userId: ownerId, requestId });
}

export async function requestOwnership(
  context: MemberContext,
  storeId: string,
  { phone: typedPhone, photos, note = '' }: OwnershipRequestInput,
): Promise<StoreRequest> {
  const { database, actor, user } = context;
  // The number is checked first, so that a typing error does not count towards the limits.
  const { countryCode } = await getStoreForAction(database, storeId, actor, 'requestOwnership');
  const phone = normalizePhone(typedPhone, countryCode);
  await consumeRequestLimits(context);

  return database.transaction().execute(async transaction => {
    const store = await lockStoreForAction(transaction, storeId, actor, 'requestOwnership');
    const photoIds = await resolvePhotoIds(transaction, photos, { uploaderId: user.id });
    const request = await saveRequest(transaction, context, store, { kind: 'ownership', phone, photoIds, note });
    await notifyOwnerOfRequest(transaction, store, request.id);
    return request;
  });
}

export async function requestDuplicateReview(
  context: MemberContext,
  storeId: string,
  { note = '', ...changes }: DuplicateReviewInput,
): Promise<StoreRequest> {
  await consumeRequestLimits(context);

  return context.database.transaction().execute(async transaction => {
    const store = await lockStoreForAction(transaction, storeId, context.actor, 'publish');
    const proposedStore = { ...store, ...computeStoreColumns(changes, store) };
    assertPublishable(proposedStore);
    const duplicateStoreId = await findDuplicateId(transaction, proposedStore);
    if (!duplicateStoreId) {
      throw new ApiError('store_not_duplicate', `Store ${storeId} duplicates no other store, and needs no review`);
    }
    return saveRequest(transaction, context, store, {
      kind: 'duplicate_review',
      duplicateStoreId,
      // The values of proposedStore omit the exact position and the address of a service-area store.
      changes: JSON.stringify(proposedStore, Object.keys(changes)),
      note,
    });
  });
}

export function listOpenRequests({ database, user }: MemberContext): Promise<StoreRequest[]> {
  return database
    .selectFrom('storeRequests')
    .innerJoin('stores', 'stores.id', 'storeRequests.storeId')
    .select(['storeRequests.id', 'kind', 'storeId', 'name as storeName', 'storeRequests.status'])
    .select('storeRequests.createdAt')
    .where('userId', '=', user.id)
    .where('storeRequests.status', '=', 'open')
    .orderBy('storeRequests.createdAt', 'desc')
    .execute();
}
