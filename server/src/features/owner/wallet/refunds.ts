import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { RefundDecision } from '../../../integrations/receipts/receiptVerifiers.ts';
import { recordTransaction } from './ledger.ts';

/** Serializes the credits and refunds of one payment. The lock is advisory because the payment may have no row yet. */
export async function lockPayment(transaction: DatabaseTransaction, paymentRef: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${paymentRef}, 0))`.execute(transaction);
}

/**
 * Writes the difference between the store's latest decision and the refunds already in the ledger, so a repeated call
 * writes nothing. The caller holds the payment's lock.
 */
export async function reconcileRefunds(transaction: DatabaseTransaction, paymentRef: string, now: Date): Promise<void> {
  const purchase = await transaction
    .selectFrom('coinTransactions')
    .innerJoin('refundDecisions', 'refundDecisions.paymentRef', 'coinTransactions.paymentRef')
    .select(['id', 'userId', 'coins', 'packId', 'refundedFraction'])
    .where('coinTransactions.paymentRef', '=', paymentRef)
    .where('status', '=', 'completed')
    .executeTakeFirst();
  if (!purchase) {
    return;
  }

  const { id: refundedPurchaseId, userId, packId } = purchase;
  const refunds = await transaction
    .selectFrom('coinTransactions')
    .select('coins')
    .where('refundedPurchaseId', '=', refundedPurchaseId)
    .execute();
  const debitedCoins = refunds.reduce((total, refund) => total - refund.coins, 0);
  const coins = debitedCoins - Math.round(purchase.coins * purchase.refundedFraction);

  if (coins !== 0) {
    await recordTransaction(transaction, { type: 'refund', userId, coins, packId, refundedPurchaseId, createdAt: now });
  }
}

export async function applyRefundDecision(database: Database, decision: RefundDecision, now: Date): Promise<void> {
  await database.transaction().execute(async transaction => {
    await lockPayment(transaction, decision.paymentRef);
    // A retried notification can arrive after a newer one.
    await transaction
      .insertInto('refundDecisions')
      .values(decision)
      .onConflict(conflict =>
        conflict.column('paymentRef').doUpdateSet(decision).where('refundDecisions.decidedAt', '<', decision.decidedAt),
      )
      .execute();
    await reconcileRefunds(transaction, decision.paymentRef, now);
  });
}
