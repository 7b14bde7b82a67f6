import { describe, expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';
import { getCoinBalance, listTransactions } from '../../../../test/factories/wallet.ts';
import { createPlayPurchase, failureStatuses, postPlayReceipt } from '../../../../test/googlePlayServer.ts';
import { dependencies, runDelayedJobs, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { MS_PER_DAY } from '../../../localTime.ts';

const [PAID_STATE, CANCELLED_STATE, PENDING_STATE] = [0, 1, 2];

async function submitPendingPurchase() {
  const buyer = await createUser();
  const purchase = createPlayPurchase(buyer, { purchaseState: PENDING_STATE });
  await postPlayReceipt(buyer, purchase).expect(200);
  return { buyer, purchase };
}

async function countJobs() {
  const { rowCount } = await dependencies.pool.query('SELECT FROM graphile_worker.jobs');
  return rowCount;
}

describe('the recheck of a pending Google Play payment', () => {
  it('credits a payment that is made after an earlier recheck', async () => {
    const { buyer, purchase } = await submitPendingPurchase();
    await runDelayedJobs();
    purchase.purchaseState = PAID_STATE;

    await runDelayedJobs();

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('consumes the purchase that it credits', async () => {
    const { purchase } = await submitPendingPurchase();
    purchase.purchaseState = PAID_STATE;

    await runDelayedJobs();
    await runQueuedJobs();

    expect(purchase.consumptionState).toBe(1);
  });

  it('credits once when the app sends the receipt at the same time', async () => {
    const { buyer, purchase } = await submitPendingPurchase();
    purchase.purchaseState = PAID_STATE;

    await Promise.all([runDelayedJobs(), postPlayReceipt(buyer, purchase)]);

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('continues after an outage', async () => {
    const { buyer, purchase } = await submitPendingPurchase();
    purchase.purchaseState = PAID_STATE;
    failureStatuses.set('GET', 503);
    await runDelayedJobs();
    failureStatuses.clear();

    await runDelayedJobs();

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it.each([
    ['has cancelled', { purchaseState: CANCELLED_STATE }],
    ['no longer knows', { packageName: 'com.example.other' }],
  ])('fails the order of a payment that Google %s', async (_description, changes) => {
    const { buyer, purchase } = await submitPendingPurchase();
    Object.assign(purchase, changes);

    await runDelayedJobs();

    expect(await listTransactions(buyer)).toMatchObject([{ status: 'failed' }]);
  });

  it('ends after 30 days', async () => {
    await submitPendingPurchase();
    setCurrentTime(Date.now() + 30 * MS_PER_DAY);

    await runDelayedJobs();

    expect(await countJobs()).toBe(0);
  });

  it("ends with the buyer's account", async () => {
    const { buyer } = await submitPendingPurchase();

    await buyer.api.delete('/me').expect(204);
    await runQueuedJobs();

    expect(await countJobs()).toBe(0);
  });
});
