import type { Actor } from '../../../actor.ts';
import type { DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { countOpenClaims, expireOpenClaims, extendOpenClaims } from '../../marketplace/claims/openClaims.ts';
import { getOfferResponse } from '../../marketplace/offers/offerResponses.ts';
import { getStoreIdOfOffer, lockOffer, type OfferRow } from '../../marketplace/offers/offerRows.ts';
import type { Offer, OfferChanges, OfferInput } from '../../marketplace/offers/schemas.ts';
import { lockStoreForAction, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { resolvePhotoId } from '../../platform/media/photoIds.ts';
import { screenOffer } from '../../platform/moderation/listingScreening.ts';
import { recordManagerEdit } from '../../platform/moderation/managerEdits.ts';
import {
  assertBelowOfferLimit,
  assertDiscountFitsItem,
  assertEndsInFuture,
  computeOfferColumns,
  isDiscountChanged,
} from './offerRules.ts';

async function lockOfferAndStore(
  transaction: DatabaseTransaction,
  offerId: string,
  actor: Actor,
): Promise<{ store: StoreRow; offer: OfferRow }> {
  const store = await lockStoreForAction(
    transaction,
    await getStoreIdOfOffer(transaction, offerId),
    actor,
    'manageOffers',
  );
  return { store, offer: await lockOffer(transaction, offerId) };
}

/** An undefined `photoUrl` keeps `currentId`, and a null one removes it. */
async function resolveImageId(
  transaction: DatabaseTransaction,
  actor: Actor,
  photoUrl: OfferInput['photoUrl'],
  currentId: string | null,
): Promise<string | null> {
  if (photoUrl === undefined) {
    return currentId;
  }
  if (photoUrl === null) {
    return null;
  }
  return resolvePhotoId(transaction, 'photoUrl', photoUrl, { uploaderId: actor.userId, currentIds: [currentId] });
}

export function createOffer(
  context: MemberContext,
  storeId: string,
  { id, ...input }: OfferInput & { id: string },
): Promise<Offer> {
  const { database, actor, now } = context;
  return runInTransaction(database, async transaction => {
    const store = await lockStoreForAction(transaction, storeId, actor, 'manageOffers');
    const columns = computeOfferColumns(input, store.timeZone);
    assertEndsInFuture(columns, now);
    await assertDiscountFitsItem(transaction, columns, store.id);
    await assertBelowOfferLimit(transaction, store.id, now);
    const imageId = await resolveImageId(transaction, actor, input.photoUrl, null);

    const offer = await transaction
      .insertInto('offers')
      .values({ ...columns, id, storeId, imageId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordManagerEdit(transaction, { userId: actor.userId, storeId, targetType: 'offer', targetIds: [id] }, now);
    await screenOffer(transaction, store, { ...columns, id }, now);
    await enqueueNotification(transaction, { type: 'offerScheduled', offerId: offer.id, startsAt: columns.startsAt });
    return getOfferResponse({ ...context, database: transaction }, offer.id);
  });
}

export function updateOffer(context: MemberContext, offerId: string, changes: OfferChanges): Promise<Offer> {
  const { database, actor, now } = context;
  return runInTransaction(database, async transaction => {
    const { store, offer } = await lockOfferAndStore(transaction, offerId, actor);
    const columns = computeOfferColumns({ ...offer, ...changes }, store.timeZone);
    if (isDiscountChanged(offer, columns)) {
      if (offer.claimCount > 0) {
        throw new ApiError('offer_discount_locked', 'The discount and itemId cannot change once claimCount is above 0');
      }
      await assertDiscountFitsItem(transaction, columns, store.id);
    }
    if (columns.endsAt.getTime() !== offer.endsAt.getTime()) {
      assertEndsInFuture(columns, now);
    }
    if (offer.endsAt <= now && now < columns.endsAt) {
      await assertBelowOfferLimit(transaction, store.id, now);
    }
    const imageId = await resolveImageId(transaction, actor, changes.photoUrl, offer.imageId);

    await transaction
      .updateTable('offers')
      .set({ ...columns, imageId })
      .where('id', '=', offerId)
      .execute();
    await recordManagerEdit(
      transaction,
      { userId: actor.userId, storeId: store.id, targetType: 'offer', targetIds: [offerId] },
      now,
    );
    await screenOffer(transaction, store, { ...columns, id: offerId }, now);
    await extendOpenClaims(transaction, { ...offer, ...columns }, now);
    if (columns.startsAt.getTime() !== offer.startsAt.getTime()) {
      await enqueueNotification(transaction, { type: 'offerScheduled', offerId, startsAt: columns.startsAt });
    }
    return getOfferResponse({ ...context, database: transaction }, offerId);
  });
}

export function endOffer(context: MemberContext, offerId: string): Promise<Offer> {
  const { database, actor, now } = context;
  return runInTransaction(database, async transaction => {
    const { offer } = await lockOfferAndStore(transaction, offerId, actor);
    if (now < offer.endsAt) {
      // offers_period_ordered must also hold for an offer that has not started.
      const startsAt = new Date(Math.min(offer.startsAt.getTime(), now.getTime() - 1));
      await transaction.updateTable('offers').set({ startsAt, endsAt: now }).where('id', '=', offerId).execute();
    }
    // Also after endsAt, because the claims of a shortened offer outlast it.
    await expireOpenClaims(transaction, { storeId: offer.storeId, offerId }, now);
    return getOfferResponse({ ...context, database: transaction }, offerId);
  });
}

export function deleteOffer({ database, actor, now }: MemberContext, offerId: string): Promise<void> {
  return runInTransaction(database, async transaction => {
    const { store } = await lockOfferAndStore(transaction, offerId, actor);
    const openClaimCount = await countOpenClaims(transaction, { storeId: store.id, offerId }, now);
    if (openClaimCount > 0) {
      throw new ApiError('offer_has_open_claims', `Offer ${offerId} has ${openClaimCount} open claims`);
    }
    await transaction.deleteFrom('offers').where('id', '=', offerId).execute();
  });
}
