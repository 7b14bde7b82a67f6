import { sql } from 'kysely';
import { z } from 'zod';

import type { DatabaseTransaction } from '../../../database/connection.ts';
import type { Payment } from '../../../integrations/receipts/receiptVerifiers.ts';
import { defineJob, enqueueJob } from '../../../jobs/job.ts';
import { completeOrder } from './ledger.ts';
import { getVerifier } from './platforms.ts';
import { reconcileRefunds } from './refunds.ts';
import type { PurchaseInput } from './schemas.ts';

const MAX_SANDBOX_COINS = 5000;

interface PaidOrder extends Required<PurchaseInput>, Pick<Payment, 'paymentRef' | 'isSandbox'> {
  userId: string;
}

/** Google refunds a purchase that is not consumed within three days. */
export const consumePlayPurchaseJob = defineJob({
  name: 'consumePlayPurchase',
  payloadSchema: z.object({ receipt: z.string() }),
  async runJob({ receiptVerifiers }, { receipt }) {
    await getVerifier(receiptVerifiers, 'android').consumePurchase(receipt);
  },
});

/** An order over the limit is reduced, even to 0 coins, and not refused: the app finishes only a completed purchase. */
async function limitSandboxOrder(transaction: DatabaseTransaction, { orderId, userId }: PaidOrder): Promise<void> {
  // Without the lock, concurrent receipts would each be given the whole remainder.
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const { unpaidCoins } = await transaction
    .selectFrom('coinTransactions')
    .select(sql<number>`coalesce(sum(coins), 0)`.as('unpaidCoins'))
    .where(eb => eb.and({ userId, isUnpaid: true, status: 'completed' }))
    .executeTakeFirstOrThrow();

  await transaction
    .updateTable('coinTransactions')
    .set({ coins: sql`least(coins, ${Math.max(MAX_SANDBOX_COINS - unpaidCoins, 0)})` })
    .where('id', '=', orderId)
    .where('status', '!=', 'completed')
    .execute();
}

/** A repeated call credits nothing. The caller holds the payment's lock. */
export async function creditOrder(transaction: DatabaseTransaction, order: PaidOrder, now: Date): Promise<void> {
  const { orderId, paymentRef, platform, receipt } = order;
  if (order.isSandbox) {
    await limitSandboxOrder(transaction, order);
  }
  await completeOrder(transaction, orderId);
  await reconcileRefunds(transaction, paymentRef, now);
  if (platform === 'android') {
    await enqueueJob(transaction, consumePlayPurchaseJob, { receipt }, { jobKey: paymentRef });
  }
}
