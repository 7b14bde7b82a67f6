// A claim is open while its status is active. Every other status is final, so only open claims are changed here.
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { DB } from '../../../database/tables.js';
import { enqueueNotification } from '../../../jobs/notificationEvents.ts';
import { buildActiveClaimCondition } from '../offers/claimStatus.ts';
import type { OfferRow } from '../offers/offerRows.ts';
import { buildOwnerCondition } from '../stores/storeAccess.ts';
import type { OpenClaimFilters } from './schemas.ts';

/** A store, or one of its items or offers. */
type ClaimScope = OpenClaimFilters & { storeId: string };

function buildOpenClaimCondition(scope: ClaimScope, now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'claims'>();
  const offerIds = eb
    .selectFrom('offers')
    .select('offers.id')
    .where(offer =>
      offer.and({ 'offers.storeId': scope.storeId, 'offers.itemId': scope.itemId, 'offers.id': scope.offerId }),
    );
  return eb('claims.offerId', 'in', offerIds).and(buildActiveClaimCondition(now));
}

export async function countOpenClaims(database: Database, scope: ClaimScope, now: Date): Promise<number> {
  const { claimCount } = await database
    .selectFrom('claims')
    .select(eb => eb.fn.countAll<number>().as('claimCount'))
    .where(buildOpenClaimCondition(scope, now))
    .executeTakeFirstOrThrow();
  return claimCount;
}

/** Gives open claims the later end of their running offer. A shortened or postponed offer leaves them as promised. */
export async function extendOpenClaims(
  transaction: DatabaseTransaction,
  { id: offerId, storeId, startsAt, endsAt }: Pick<OfferRow, 'id' | 'storeId' | 'startsAt' | 'endsAt'>,
  now: Date,
): Promise<void> {
  if (now < startsAt) {
    return;
  }
  await transaction
    .updateTable('claims')
    .set({ endsAt })
    .where(buildOpenClaimCondition({ storeId, offerId }, now))
    .where('endsAt', '<', endsAt)
    .execute();
}

export async function expireOpenClaims(transaction: DatabaseTransaction, scope: ClaimScope, now: Date): Promise<void> {
  await transaction.updateTable('claims').set({ endsAt: now }).where(buildOpenClaimCondition(scope, now)).execute();
}

/** Cancels the open claims in `scope` and notifies their holders. Call it before their offers are deleted. */
export async function cancelOpenClaims(transaction: DatabaseTransaction, scope: ClaimScope, now: Date): Promise<void> {
  // Conflicts with the lock of claimOffer, so that no claim is added until `transaction` ends.
  await transaction.selectFrom('stores').select('id').where('id', '=', scope.storeId).forUpdate().execute();
  const claims = await transaction
    .updateTable('claims')
    .set({ cancelledAt: now })
    .where(buildOpenClaimCondition(scope, now))
    .returning('offerId')
    .execute();

  for (const offerId of new Set(claims.map(claim => claim.offerId))) {
    await enqueueNotification(transaction, { type: 'claimsCancelled', offerId });
  }
}

/** For an account deletion: cancels the open claims of the user's stores, and erases the texts that claims copied. */
export async function withdrawIssuedClaims(transaction: DatabaseTransaction, userId: string, now: Date): Promise<void> {
  const stores = await transaction
    .selectFrom('stores')
    .select('id')
    .where(buildOwnerCondition(userId))
    .orderBy('id')
    .execute();
  for (const store of stores) {
    await cancelOpenClaims(transaction, { storeId: store.id }, now);
  }

  // issuerId also finds the claims of stores that the user deleted earlier.
  await transaction
    .updateTable('claims')
    .set({ storeName: '', itemTitle: null, conditions: '', issuerId: null })
    .where('issuerId', '=', userId)
    .execute();
}
