import { z } from 'zod';

import { defineJob, type Job } from '../../../jobs/job.ts';
import { expireOrders } from './orders.ts';
import { getVerifier } from './platforms.ts';
import { applyRefundDecision } from './refunds.ts';

/** Google refunds a purchase that is not consumed within three days. */
export const consumePlayPurchaseJob = defineJob({
  name: 'consumePlayPurchase',
  payloadSchema: z.object({ receipt: z.string() }),
  async runJob({ receiptVerifiers }, { receipt }) {
    await getVerifier(receiptVerifiers, 'android').consumePurchase(receipt);
  },
});

const applyPlayRefundsJob = defineJob({
  name: 'applyPlayRefunds',
  payloadSchema: z.unknown(),
  schedule: '23 */6 * * *',
  async runJob({ database, receiptVerifiers, getCurrentTime }) {
    for (const decision of (await receiptVerifiers.android?.listRefunds()) ?? []) {
      await applyRefundDecision(database, decision, getCurrentTime());
    }
  },
});

const expireOrdersJob = defineJob({
  name: 'expireOrders',
  payloadSchema: z.unknown(),
  schedule: '7 * * * *',
  runJob: ({ database, getCurrentTime }) => expireOrders(database, getCurrentTime()),
});

export const walletJobs: Job[] = [consumePlayPurchaseJob, applyPlayRefundsJob, expireOrdersJob];
