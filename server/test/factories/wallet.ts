import { randomUUID } from 'node:crypto';

import { walletJobs } from '../../src/features/owner/wallet/jobs.ts';
import { debitCoins, recordTransaction } from '../../src/features/owner/wallet/ledger.ts';
import { database, dependencies } from '../testServer.ts';

/** Credits any number of coins, which no pack could. */
export function grantCoins(user, coins) {
  return database
    .transaction()
    .execute(transaction => recordTransaction(transaction, { userId: user.id, type: 'purchase', coins }));
}

export function spendCoins(user, coins) {
  return database
    .transaction()
    .execute(transaction => debitCoins(transaction, { userId: user.id, coins, now: new Date() }));
}

export async function getCoinBalance(user) {
  const { body: profile } = await user.api.get('/me').expect(200);
  return profile.coinBalance;
}

export async function listTransactions(user, query = {}) {
  const { body: page } = await user.api.get('/wallet/transactions').query(query).expect(200);
  return page.data;
}

export async function createOrder(user, fields = {}) {
  const { body: order } = await user.api
    .post('/wallet/orders')
    .send({ packId: 'coins_100', ...fields })
    .expect(201);
  return order;
}

export function createDevReceipt(buyer, packId = 'coins_100') {
  return `dev:${packId}:${buyer.id}:${randomUUID()}`;
}

export function postReceipt(user, receipt, fields = {}) {
  return user.api.post('/wallet/purchases').send({ platform: 'ios', receipt, ...fields });
}

export function runWalletJob(jobName) {
  return walletJobs.find(job => job.name === jobName).runJob(dependencies);
}
