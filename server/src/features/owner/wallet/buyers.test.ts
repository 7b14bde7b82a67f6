import { beforeEach, describe, expect, it } from 'vitest';

import { buildAppStoreTransaction, postAppStoreReceipt } from '../../../../test/appStore.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { createOrder, getCoinBalance, listTransactions } from '../../../../test/factories/wallet.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

const ORDER_TIME = '2027-03-01T10:00:00Z';

async function createBuyerWithOrder(orderFields) {
  const buyer = await createUser();
  return { buyer, order: await createOrder(buyer, orderFields) };
}

function buildTransactionWithoutToken(purchaseTime = '2027-03-01T10:05:00Z') {
  return buildAppStoreTransaction({ id: undefined }, { purchaseDate: Date.parse(purchaseTime) });
}

describe('an App Store receipt without appAccountToken', () => {
  beforeEach(() => setCurrentTime(ORDER_TIME));

  it('completes the order that its sender opened before the payment', async () => {
    const { buyer, order } = await createBuyerWithOrder();

    await postAppStoreReceipt(buyer, buildTransactionWithoutToken());

    expect(await listTransactions(buyer)).toMatchObject([{ id: order.id, status: 'completed', coins: 100 }]);
  });

  it('is credited although the app reported its order as cancelled', async () => {
    const { buyer, order } = await createBuyerWithOrder();
    await buyer.api.post(`/wallet/orders/${order.id}/cancel`).expect(200);

    await postAppStoreReceipt(buyer, buildTransactionWithoutToken());

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('is answered as completed again after its order is used', async () => {
    const { buyer, order } = await createBuyerWithOrder();
    const transaction = buildTransactionWithoutToken();
    await postAppStoreReceipt(buyer, transaction);

    const response = await postAppStoreReceipt(buyer, transaction);

    expect(response.body).toMatchObject({ id: order.id, status: 'completed' });
  });

  it('is accepted from each concurrent request of its buyer', async () => {
    const { buyer } = await createBuyerWithOrder();
    const transaction = buildTransactionWithoutToken();

    const responses = await Promise.all(Array.from({ length: 5 }, () => postAppStoreReceipt(buyer, transaction)));

    expect(responses.map(response => response.status)).toEqual(Array(5).fill(200));
  });

  it('is refused for a sender without an order', async () => {
    await createBuyerWithOrder();

    const response = await postAppStoreReceipt(await createUser(), buildTransactionWithoutToken());

    expect(response.body.code).toBe('receipt_buyer_mismatch');
  });

  it.each([
    ['is for another pack', { packId: 'coins_500' }, '2027-03-01T10:05:00Z'],
    ['follows the payment', {}, '2027-03-01T09:58:00Z'],
    ['precedes the payment by over a day', {}, '2027-03-02T10:01:00Z'],
  ])("is refused if the sender's order %s", async (_description, orderFields, purchaseTime) => {
    const { buyer } = await createBuyerWithOrder(orderFields);

    const response = await postAppStoreReceipt(buyer, buildTransactionWithoutToken(purchaseTime));

    expect(response.body.code).toBe('receipt_buyer_mismatch');
  });

  it('credits once when 5 users with an order send it at once', async () => {
    const senders = await Promise.all(Array.from({ length: 5 }, () => createBuyerWithOrder()));
    const transaction = buildTransactionWithoutToken();

    await Promise.all(senders.map(({ buyer }) => postAppStoreReceipt(buyer, transaction)));

    const balances = await Promise.all(senders.map(({ buyer }) => getCoinBalance(buyer)));
    expect(balances.filter(balance => balance !== 0)).toEqual([100]);
  });

  it('tells a later sender that the credited user has deleted their account', async () => {
    const [{ buyer }, { buyer: sender }] = [await createBuyerWithOrder(), await createBuyerWithOrder()];
    const transaction = buildTransactionWithoutToken();
    await postAppStoreReceipt(buyer, transaction);
    await buyer.api.delete('/me').expect(204);

    const response = await postAppStoreReceipt(sender, transaction);

    expect(response.body.code).toBe('receipt_buyer_deleted');
  });
});
