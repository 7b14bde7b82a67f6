import { z } from 'zod';

import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../http/apiError.ts';
import type { Payment, ReceiptVerifiers } from '../../../integrations/receipts/receiptVerifiers.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import { creditOrder } from './crediting.ts';
import { failOrderOfPayment, PENDING_PAYMENT_LIFETIME_MS } from './orders.ts';
import { getVerifier } from './platforms.ts';
import { lockPayment } from './refunds.ts';

const RECHECK_INTERVAL_MS = 60 * 60 * 1000;

const pendingPaymentSchema = z.object({ userId: z.uuid(), paymentRef: z.string(), receipt: z.string() });

type PendingPayment = z.infer<typeof pendingPaymentSchema>;

/** An order that was cancelled in the app is included, because its payment can still be made. */
function findUncreditedOrder(
  database: Database,
  { userId, paymentRef }: PendingPayment,
  now: Date,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('coinTransactions')
    .select('id')
    .where(eb => eb.and({ userId, paymentRef }))
    .where('status', '!=', 'completed')
    .where('createdAt', '>', new Date(now.getTime() - PENDING_PAYMENT_LIFETIME_MS))
    .executeTakeFirst();
}

/** Resolves to `null` if Google no longer knows `receipt`. */
async function findPayment(receiptVerifiers: ReceiptVerifiers, receipt: string): Promise<Payment | null> {
  try {
    return await getVerifier(receiptVerifiers, 'android').verifyReceipt(receipt);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'receipt_invalid') {
      return null;
    }
    throw error;
  }
}

/** Credits a payment, such as cash at a shop, that is made while the app stays closed. */
export const recheckPlayPaymentJob: Job<PendingPayment> = {
  name: 'recheckPlayPayment',
  payloadSchema: pendingPaymentSchema,
  async runJob({ database, receiptVerifiers, getCurrentTime }, pendingPayment) {
    const now = getCurrentTime();
    const order = await findUncreditedOrder(database, pendingPayment, now);
    if (!order) {
      return;
    }

    const payment = await findPayment(receiptVerifiers, pendingPayment.receipt);
    if (payment?.state === 'paid') {
      await database.transaction().execute(async transaction => {
        await lockPayment(transaction, payment.paymentRef);
        await creditOrder(transaction, { ...payment, ...pendingPayment, orderId: order.id, platform: 'android' }, now);
      });
    } else if (payment?.state === 'pending') {
      await enqueuePaymentRecheck(database, pendingPayment, now);
    } else {
      await failOrderOfPayment(database, pendingPayment.paymentRef);
    }
  },
};

export function enqueuePaymentRecheck(database: Database, pendingPayment: PendingPayment, now: Date): Promise<void> {
  return enqueueJob(database, recheckPlayPaymentJob, pendingPayment, {
    runAt: new Date(now.getTime() + RECHECK_INTERVAL_MS),
    jobKey: `${pendingPayment.paymentRef}:${pendingPayment.userId}`,
  });
}
