import type { DatabaseTransaction } from '../../database/connection.ts';
import { ApiError } from '../../http/apiError.ts';
import type { MemberContext } from '../../http/context.ts';
import { countOpenClaims } from '../claims/claimStatus.ts';
import { enqueueNotification } from '../notifications/events.ts';
import { lockOwnedStore, type StoreRow } from '../stores/storeRows.ts';
import { getOfferResponse } from './offerResponses.ts';
import { getStoreIdOfOffer, lockOffer, type OfferRow } from './offerRows.ts';
import {
  assertBelowOfferLimit,
  assertDiscountUnchanged,
  assertEndsInFuture,
  assertItemInStore,
  computeOfferColumns,
} from './offerRules.ts';
import type { Offer, OfferChanges, OfferInput } from './schemas.ts';

async function lockOwnedOffer(
  transaction: DatabaseTransaction,
  offerId: string,
  userId: string,
): Promise<{ store: StoreRow; offer: OfferRow }> {
  const store = await lockOwnedStore(transaction, await getStoreIdOfOffer(transaction, offerId), userId);
  return { store, offer: await lockOffer(transaction, offerId) };
}

export function createOffer(
  context: MemberContext,
  storeId: string,
  { id, ...input }: OfferInput & { id: string },
): Promise<Offer> {
  const { database, user, now } = context;
  return database.transaction().execute(async transaction => {
    const store = await lockOwnedStore(transaction, storeId, user.id);
    const columns = computeOfferColumns(input, store.timeZone);
    assertEndsInFuture(columns, now);
    await assertItemInStore(transaction, columns, store.id);
    await assertBelowOfferLimit(transaction, store.id, now);

    const offer = await transaction
      .insertInto('offers')
      .values({ ...columns, id, storeId, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueNotification(transaction, { type: 'offerScheduled', offerId: offer.id, startsAt: columns.startsAt });
    return getOfferResponse({ ...context, database: transaction }, offer.id);
  });
}

export function updateOffer(context: MemberContext, offerId: string, changes: OfferChanges): Promise<Offer> {
  const { database, user, now } = context;
  return database.transaction().execute(async transaction => {
    const { store, offer } = await lockOwnedOffer(transaction, offerId, user.id);
    const columns = computeOfferColumns({ ...offer, ...changes }, store.timeZone);
    await assertItemInStore(transaction, columns, store.id);
    if (offer.claimCount > 0) {
      assertDiscountUnchanged(offer, columns);
    }
    if (columns.endsAt.getTime() !== offer.endsAt.getTime()) {
      assertEndsInFuture(columns, now);
    }
    if (offer.endsAt <= now && now < columns.endsAt) {
      await assertBelowOfferLimit(transaction, store.id, now);
    }

    await transaction.updateTable('offers').set(columns).where('id', '=', offerId).execute();
    if (columns.startsAt.getTime() !== offer.startsAt.getTime()) {
      await enqueueNotification(transaction, { type: 'offerScheduled', offerId, startsAt: columns.startsAt });
    }
    return getOfferResponse({ ...context, database: transaction }, offerId);
  });
}

export function endOffer(context: MemberContext, offerId: string): Promise<Offer> {
  const { database, user, now } = context;
  return database.transaction().execute(async transaction => {
    const { offer } = await lockOwnedOffer(transaction, offerId, user.id);
    if (now < offer.endsAt) {
      // offers_period_ordered must also hold for an offer that has not started.
      const startsAt = new Date(Math.min(offer.startsAt.getTime(), now.getTime() - 1));
      await transaction.updateTable('offers').set({ startsAt, endsAt: now }).where('id', '=', offerId).execute();
    }
    return getOfferResponse({ ...context, database: transaction }, offerId);
  });
}

export function deleteOffer({ database, user, now }: MemberContext, offerId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { store } = await lockOwnedOffer(transaction, offerId, user.id);
    const openClaimCount = await countOpenClaims(transaction, { storeId: store.id, offerId }, now);
    if (openClaimCount > 0) {
      throw new ApiError('offer_has_open_claims', `Offer ${offerId} has ${openClaimCount} open claims`);
    }
    await transaction.deleteFrom('offers').where('id', '=', offerId).execute();
  });
}
