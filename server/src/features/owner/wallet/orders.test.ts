import { describe, expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';
import {
  createDevReceipt,
  createOrder,
  getCoinBalance,
  listTransactions,
  postReceipt,
  runWalletJob,
} from '../../../../test/factories/wallet.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe('POST /wallet/orders', () => {
  it('opens a pending purchase that credits nothing', async () => {
    const buyer = await createUser();

    const order = await createOrder(buyer, { packId: 'coins_500' });

    expect(order).toMatchObject({ type: 'purchase', status: 'pending', coins: 500 });
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  it("records the store's local price", async () => {
    const order = await createOrder(await createUser(), { price: { amount: 59, currency: 'SEK' } });

    expect(order).toMatchObject({ priceAmount: 59, currency: 'SEK' });
  });

  it('refuses an unverified user', async () => {
    const buyer = await createUser({ emailVerified: false });

    const response = await buyer.api.post('/wallet/orders').send({ packId: 'coins_100' });

    expect(response.body).toMatchObject({ status: 403, code: 'email_unverified' });
  });
});

describe('POST /wallet/orders/:id/cancel', () => {
  it.each(['cancelled', 'declined'])('fails a pending order as %s', async reason => {
    const buyer = await createUser();
    const order = await createOrder(buyer);

    const response = await buyer.api.post(`/wallet/orders/${order.id}/cancel`).send({ reason });

    expect(response.body).toMatchObject({ status: 'failed', failureReason: reason });
  });

  it('leaves a completed purchase unchanged', async () => {
    const buyer = await createUser();
    const { body: purchase } = await postReceipt(buyer, createDevReceipt(buyer));

    const response = await buyer.api.post(`/wallet/orders/${purchase.id}/cancel`);

    expect(response.body).toEqual(purchase);
  });

  it("does not find another user's order", async () => {
    const [buyer, otherUser] = [await createUser(), await createUser()];
    const order = await createOrder(buyer);

    await otherUser.api.post(`/wallet/orders/${order.id}/cancel`).expect(404);

    expect(await listTransactions(buyer)).toMatchObject([{ status: 'pending' }]);
  });
});

describe('order expiry', () => {
  it.each([
    ['2027-03-02T09:59:59Z', { status: 'pending' }],
    ['2027-03-02T10:00:00Z', { status: 'failed', failureReason: 'expired' }],
  ])('at %s, leaves an order of 10:00 on 1 March as %j', async (time, expectedOrder) => {
    setCurrentTime('2027-03-01T10:00:00Z');
    const buyer = await createUser();
    await createOrder(buyer);
    setCurrentTime(time);

    await runWalletJob('expireOrders');

    expect(await listTransactions(buyer)).toMatchObject([expectedOrder]);
  });

  it('leaves a completed purchase unchanged', async () => {
    setCurrentTime('2027-03-01');
    const buyer = await createUser();
    await postReceipt(buyer, createDevReceipt(buyer));
    setCurrentTime('2027-05-01');

    await runWalletJob('expireOrders');

    expect(await listTransactions(buyer)).toMatchObject([{ status: 'completed' }]);
  });
});
