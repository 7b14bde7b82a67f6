import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import { recordTransaction } from '../wallet/ledger.ts';

/** Returns each payer the share of the price that has not run yet, rounded up. A deleted item's promotion is forfeited. */
export async function refundPromotions(transaction: DatabaseTransaction, storeId: string, now: Date): Promise<void> {
  const promotions = await transaction
    .selectFrom('promotions')
    .leftJoin('items', 'items.id', 'promotions.targetId')
    .select(['promotions.id', 'userId', 'coinsSpent', 'startsAt', 'endsAt'])
    .where('promotions.storeId', '=', storeId)
    .where('endsAt', '>', now)
    .where(eb => eb('targetType', '=', 'store').or('items.id', 'is not', null))
    .execute();

  for (const { id, userId, coinsSpent, startsAt, endsAt } of promotions) {
    const durationMs = endsAt.getTime() - startsAt.getTime();
    const unusedMs = Math.min(durationMs, endsAt.getTime() - now.getTime());
    const refundTransactionId = await recordTransaction(transaction, {
      type: 'promotion_refund',
      userId,
      coins: Math.ceil((coinsSpent * unusedMs) / durationMs),
      createdAt: now,
    });
    await transaction.updateTable('promotions').set({ refundTransactionId }).where('id', '=', id).execute();
  }
}

/** Ends the running and the queued promotions of a store and of its items. */
export async function endPromotions(transaction: DatabaseTransaction, storeId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('promotions')
    .set({ startsAt: sql`least(starts_at, ${now})`, endsAt: now })
    .where('storeId', '=', storeId)
    .where('endsAt', '>', now)
    .execute();
  await transaction
    .updateTable('items')
    .set({ promotedUntil: null })
    .where('storeId', '=', storeId)
    .where('promotedUntil', '>', now)
    .execute();
  await transaction
    .updateTable('stores')
    .set({ promotedUntil: null, itemsPromotedUntil: null })
    .where('id', '=', storeId)
    .execute();
}
