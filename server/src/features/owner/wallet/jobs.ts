import { z } from 'zod';

import { defineJob, type Job } from '../../../jobs/job.ts';
import { consumePlayPurchaseJob } from './crediting.ts';
import { expireOrders } from './orders.ts';
import { recheckPlayPaymentJob } from './pendingPayments.ts';
import { applyRefundDecision } from './refunds.ts';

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

export const walletJobs: Job[] = [consumePlayPurchaseJob, recheckPlayPaymentJob, applyPlayRefundsJob, expireOrdersJob];
