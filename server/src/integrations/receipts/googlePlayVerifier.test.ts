import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories/users.ts';
import { createOrder, getCoinBalance, listTransactions, runWalletJob } from '../../../test/factories/wallet.ts';
import {
  createPlayPurchase,
  failureStatuses,
  postPlayReceipt,
  setPlayCredentials,
  voidPlayPurchase,
} from '../../../test/googlePlayServer.ts';
import { database, dependencies, logLines, runQueuedJobs, setCurrentTime } from '../../../test/testServer.ts';

async function submitPurchase(fields) {
  const buyer = await createUser();
  const purchase = createPlayPurchase(buyer, fields);
  const response = await postPlayReceipt(buyer, purchase);
  return { buyer, purchase, response };
}

describe('a Google Play receipt', () => {
  it('credits its pack once for each unit of quantity', async () => {
    const { buyer } = await submitPurchase({ productId: 'coins_500', quantity: 2 });

    expect(await getCoinBalance(buyer)).toBe(1000);
  });

  it("flags a licence tester's purchase as unpaid", async () => {
    await submitPurchase({ purchaseType: 0 });

    expect(await database.selectFrom('coinTransactions').select('isUnpaid').execute()).toEqual([{ isUnpaid: true }]);
  });

  it.each([
    ['is for another app', { packageName: 'com.example.other' }],
    ['is refunded', { purchaseState: 1 }],
    ['names no buyer', { obfuscatedExternalAccountId: undefined }],
  ])('is refused if it %s', async (_description, fields) => {
    const { buyer, response } = await submitPurchase(fields);

    expect(response.body.code).toBe('receipt_invalid');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  it.each([{ productId: 'coins_1200' }, { purchaseToken: 'unknown' }])(
    'is refused if it is altered to %j',
    async changes => {
      const buyer = await createUser();

      const response = await postPlayReceipt(buyer, { ...createPlayPurchase(buyer), ...changes });

      expect(response.body.code).toBe('receipt_invalid');
    },
  );

  it.each([401, 403, 429, 503])('leaves its order pending when Google answers %i', async status => {
    const buyer = await createUser();
    const order = await createOrder(buyer);
    failureStatuses.set('GET', status);

    await postPlayReceipt(buyer, createPlayPurchase(buyer), { orderId: order.id }).expect(503);

    expect(await listTransactions(buyer)).toMatchObject([{ status: 'pending' }]);
  });

  it("is not refused when Google answers the server's own credentials with 400", async () => {
    setPlayCredentials({ refresh_token: 'revoked' });

    const { response } = await submitPurchase();

    expect(response.status).toBe(503);
  });

  it('leaves its token in neither the ledger nor the log', async () => {
    const { purchase } = await submitPurchase();
    failureStatuses.set('POST', 503);
    await runQueuedJobs();

    const rows = await database.selectFrom('coinTransactions').selectAll().execute();

    expect(JSON.stringify([rows, logLines])).not.toContain(purchase.purchaseToken);
  });
});

describe('a pending Google Play payment', () => {
  it('credits nothing', async () => {
    const { buyer, response } = await submitPurchase({ purchaseState: 2 });

    expect(response.body.status).toBe('pending');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  it.each([
    [0, 'completed'],
    [1, 'failed'],
  ])('that reaches purchaseState %i becomes %s', async (purchaseState, status) => {
    const { buyer, purchase } = await submitPurchase({ purchaseState: 2 });
    purchase.purchaseState = purchaseState;

    await postPlayReceipt(buyer, purchase);

    expect(await listTransactions(buyer)).toMatchObject([{ status }]);
  });

  it.each([
    ['2027-03-30', 'pending'],
    ['2027-03-31', 'failed'],
  ])('of 1 March is, on %s, %s', async (date, status) => {
    setCurrentTime('2027-03-01');
    const { buyer } = await submitPurchase({ purchaseState: 2 });
    setCurrentTime(date);

    await runWalletJob('expireOrders');

    expect(await listTransactions(buyer)).toMatchObject([{ status }]);
  });
});

describe('the consume job', () => {
  it('consumes a credited purchase', async () => {
    const { purchase } = await submitPurchase();

    await runQueuedJobs();

    expect(purchase.consumptionState).toBe(1);
  });

  it('is retried after an outage', async () => {
    const { purchase } = await submitPurchase();
    failureStatuses.set('POST', 503);
    await runQueuedJobs();
    expect(purchase.consumptionState).toBe(0);
    failureStatuses.clear();

    await runQueuedJobs();

    expect(purchase.consumptionState).toBe(1);
  });

  it('ends if the app has consumed the purchase first', async () => {
    const { purchase } = await submitPurchase();
    purchase.consumptionState = 1;

    await runQueuedJobs();

    expect((await dependencies.pool.query('SELECT FROM graphile_worker.jobs')).rowCount).toBe(0);
  });
});

describe('the Google Play refund job', () => {
  it('debits the voided purchases of every page', async () => {
    const submissions = [await submitPurchase(), await submitPurchase()];
    submissions.forEach(({ purchase }) => voidPlayPurchase(purchase));

    await runWalletJob('applyPlayRefunds');

    expect(await Promise.all(submissions.map(({ buyer }) => getCoinBalance(buyer)))).toEqual([0, 0]);
  });

  it('debits once although every run lists the refund', async () => {
    const { buyer, purchase } = await submitPurchase();
    voidPlayPurchase(purchase);
    await runWalletJob('applyPlayRefunds');

    await runWalletJob('applyPlayRefunds');

    expect(await listTransactions(buyer)).toMatchObject([{ coins: -100 }, { coins: 100 }]);
  });
});
