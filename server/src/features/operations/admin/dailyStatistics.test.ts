import { expect, it } from 'vitest';

import { createAdmin, postCoinAdjustment } from '../../../../test/factories/admins.ts';
import { createClaimedOffer } from '../../../../test/factories/offers.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { createOrder, grantCoins, spendCoins } from '../../../../test/factories/wallet.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';
import { recordTransaction } from '../../owner/wallet/ledger.ts';

async function getStatistics() {
  const admin = await createUser({ role: 'admin', createdAt: '2020-01-01T00:00:00Z' });
  const { body } = await admin.api.get('/admin/api/daily-statistics').expect(200);
  return body;
}

async function getTotal(seriesName) {
  const statistics = await getStatistics();
  return statistics[seriesName].reduce((total, value) => total + value, 0);
}

function recordEntry(entry) {
  return database.transaction().execute(transaction => recordTransaction(transaction, entry));
}

it('covers 30 UTC days, with zero for a day without events', async () => {
  setCurrentTime('2030-05-30T12:00:00Z');
  for (const createdAt of ['2030-04-30T23:59:59Z', '2030-05-01T00:00:00Z', '2030-05-30T11:00:00Z']) {
    await createUser({ createdAt });
  }

  const { dates, members } = await getStatistics();

  expect([dates[0], dates.at(-1)]).toEqual(['2030-05-01', '2030-05-30']);
  expect(members).toEqual([1, ...Array(28).fill(0), 1]);
});

it.each(['stores', 'claims'])('counts new %s', async seriesName => {
  await createClaimedOffer();

  expect(await getTotal(seriesName)).toBe(1);
});

it('counts paid purchases less their refunds as sold', async () => {
  const buyer = await createUser();
  const refundedPurchaseId = await grantCoins(buyer, 500);
  await recordEntry({ userId: buyer.id, type: 'refund', coins: -200, refundedPurchaseId });

  expect(await getTotal('coinsSold')).toBe(300);
});

it('deducts a refund from the day of its purchase', async () => {
  setCurrentTime('2030-05-30T12:00:00Z');
  const { id: userId } = await createUser();
  const purchase = await database
    .insertInto('coinTransactions')
    .values({ userId, type: 'purchase', status: 'completed', coins: 500, createdAt: '2030-05-01T12:00:00Z' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const refund = { userId, type: 'refund', coins: -200, refundedPurchaseId: purchase.id };
  await recordEntry({ ...refund, createdAt: new Date('2030-05-29T12:00:00Z') });

  expect((await getStatistics()).coinsSold).toEqual([300, ...Array(29).fill(0)]);
});

it('counts no sandbox purchase, pending order or adjustment as sold', async () => {
  const buyer = await createUser();
  await recordEntry({ userId: buyer.id, type: 'purchase', coins: 500, isUnpaid: true });
  await createOrder(buyer);
  await postCoinAdjustment(await createAdmin(), buyer, 100);

  expect(await getTotal('coinsSold')).toBe(0);
});

it.each([
  [false, 50],
  [true, 0],
])('counts a spend of 50 after a purchase with isUnpaid %s as %i', async (isUnpaid, expectedTotal) => {
  const buyer = await createUser();
  await recordEntry({ userId: buyer.id, type: 'purchase', coins: 500, isUnpaid });
  await spendCoins(buyer, 50);

  expect(await getTotal('coinsSpent')).toBe(expectedTotal);
});
