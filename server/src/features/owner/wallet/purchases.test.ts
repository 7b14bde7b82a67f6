import { describe, expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';
import {
  createDevReceipt,
  createOrder,
  getCoinBalance,
  listTransactions,
  postReceipt,
} from '../../../../test/factories/wallet.ts';
import { database } from '../../../../test/testServer.ts';

describe('POST /wallet/purchases', () => {
  it('completes the order and credits its coins', async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer);

    const response = await postReceipt(buyer, createDevReceipt(buyer), { orderId: order.id });

    expect(response.body).toMatchObject({ id: order.id, status: 'completed', coins: 100 });
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('credits once when one receipt is posted 20 times at once', async () => {
    const buyer = await createUser();
    const receipt = createDevReceipt(buyer);

    const responses = await Promise.all(Array.from({ length: 20 }, () => postReceipt(buyer, receipt)));

    expect(responses.map(response => response.body.status)).toEqual(Array(20).fill('completed'));
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('credits once when one receipt is posted for 5 orders at once', async () => {
    const buyer = await createUser();
    const receipt = createDevReceipt(buyer);
    const orders = await Promise.all(Array.from({ length: 5 }, () => createOrder(buyer)));

    await Promise.all(orders.map(order => postReceipt(buyer, receipt, { orderId: order.id }).expect(200)));

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('credits each of 10 receipts that are posted for one order at once', async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer);
    const receipts = Array.from({ length: 10 }, () => createDevReceipt(buyer));

    await Promise.all(receipts.map(receipt => postReceipt(buyer, receipt, { orderId: order.id })));

    expect(await getCoinBalance(buyer)).toBe(1000);
  });

  it("credits nothing for another user's receipt", async () => {
    const [buyer, sender] = [await createUser(), await createUser()];

    const response = await postReceipt(sender, createDevReceipt(buyer));

    expect(response.body.code).toBe('receipt_buyer_mismatch');
    expect([await getCoinBalance(buyer), await getCoinBalance(sender)]).toEqual([0, 0]);
  });

  it("tells the sender that a receipt's buyer has deleted their account", async () => {
    const [buyer, sender] = [await createUser(), await createUser()];
    await buyer.api.delete('/me').expect(204);

    const response = await postReceipt(sender, createDevReceipt(buyer));

    expect(response.body.code).toBe('receipt_buyer_deleted');
    expect(await getCoinBalance(sender)).toBe(0);
  });

  it('credits the buyer after another user has sent their receipt', async () => {
    const [buyer, sender] = [await createUser(), await createUser()];
    const receipt = createDevReceipt(buyer);
    await postReceipt(sender, receipt).expect(409);

    await postReceipt(buyer, receipt).expect(200);

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('refuses a receipt whose buyer id is not a UUID', async () => {
    const response = await postReceipt(await createUser(), createDevReceipt({ id: 'not-a-uuid' }));

    expect(response.body.code).toBe('receipt_buyer_mismatch');
  });

  it('refuses an unverified user', async () => {
    const buyer = await createUser({ emailVerified: false });

    const response = await postReceipt(buyer, createDevReceipt(buyer));

    expect(response.body.code).toBe('email_unverified');
  });

  it("credits the receipt's pack and not the order's", async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer, { packId: 'coins_1200' });

    await postReceipt(buyer, createDevReceipt(buyer, 'coins_100'), { orderId: order.id });

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it("leaves another user's order pending", async () => {
    const [buyer, otherUser] = [await createUser(), await createUser()];
    const order = await createOrder(otherUser);

    await postReceipt(buyer, createDevReceipt(buyer), { orderId: order.id }).expect(200);

    expect(await listTransactions(otherUser)).toMatchObject([{ status: 'pending' }]);
  });

  it('completes an order that has already failed', async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer);
    await buyer.api.post(`/wallet/orders/${order.id}/cancel`).expect(200);

    const response = await postReceipt(buyer, createDevReceipt(buyer), { orderId: order.id });

    expect(response.body).toMatchObject({ id: order.id, status: 'completed', failureReason: null });
  });

  it('completes the pending order of the same pack when orderId is absent', async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer);
    await createOrder(buyer, { packId: 'coins_500' });

    const response = await postReceipt(buyer, createDevReceipt(buyer));

    expect(response.body.id).toBe(order.id);
  });

  it('fails the order of an invalid receipt', async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer);

    await postReceipt(buyer, 'not a receipt', { orderId: order.id }).expect(422);

    expect(await listTransactions(buyer)).toMatchObject([{ status: 'failed', failureReason: 'rejected' }]);
  });

  it("keeps a deleted buyer's paymentRef, and nothing that identifies the buyer", async () => {
    const buyer = await createUser();
    const { body: purchase } = await postReceipt(buyer, createDevReceipt(buyer));

    await buyer.api.delete('/me').expect(204);

    const rows = await database.selectFrom('coinTransactions').selectAll().execute();
    expect(rows).toMatchObject([{ userId: null, paymentRef: purchase.paymentRef }]);
    expect(JSON.stringify(rows)).not.toContain(buyer.id);
  });
});
