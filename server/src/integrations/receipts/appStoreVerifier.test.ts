import { describe, expect, it } from 'vitest';

import {
  buildAppStoreTransaction,
  createCertificateChain,
  postAppStoreReceipt,
  startOcspOutage,
} from '../../../test/appStore.ts';
import { createUser } from '../../../test/factories/users.ts';
import { createOrder, getCoinBalance, listTransactions } from '../../../test/factories/wallet.ts';
import { database } from '../../../test/testServer.ts';

describe('an App Store receipt', () => {
  it('credits its pack', async () => {
    const buyer = await createUser();

    await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer, { productId: 'coins_500' }));

    expect(await getCoinBalance(buyer)).toBe(500);
  });

  it('credits its pack once for each unit of quantity', async () => {
    const buyer = await createUser();

    await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer, { quantity: 3 }));

    expect(await getCoinBalance(buyer)).toBe(300);
  });

  it('credits once when the store signs the same transaction again', async () => {
    const buyer = await createUser();
    const transaction = buildAppStoreTransaction(buyer);
    await postAppStoreReceipt(buyer, transaction);

    await postAppStoreReceipt(buyer, transaction);

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('matches an upper-case appAccountToken to its buyer', async () => {
    const buyer = await createUser();

    await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer, { appAccountToken: buyer.id.toUpperCase() }));

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it.each([
    ['Production', false],
    ['Sandbox', true],
  ])('from %s is credited with isUnpaid %s', async (environment, isUnpaid) => {
    const buyer = await createUser();

    await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer, { environment }));

    const rows = await database.selectFrom('coinTransactions').select(['status', 'isUnpaid']).execute();
    expect(rows).toEqual([{ status: 'completed', isUnpaid }]);
  });

  it('is refused as invalid if it is refunded and another user sends it', async () => {
    const [buyer, sender] = [await createUser(), await createUser()];
    const transaction = buildAppStoreTransaction(buyer, { revocationDate: Date.parse('2027-01-02') });

    const response = await postAppStoreReceipt(sender, transaction);

    expect(response.body.code).toBe('receipt_invalid');
  });

  it.each([
    ['is for another app', { bundleId: 'com.example.other' }],
    ['is refunded', { revocationDate: Date.parse('2027-01-02') }],
    ['is from Xcode', { environment: 'Xcode' }],
    ['is from local testing', { environment: 'LocalTesting' }],
    ['is not for a consumable', { type: 'Non-Consumable' }],
    ['is for an unknown product', { productId: 'coins_9000' }],
    ['has neither a buyer nor a date', { appAccountToken: undefined, purchaseDate: undefined }],
  ])('is refused if it %s', async (_description, fields) => {
    const buyer = await createUser();

    const response = await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer, fields));

    expect(response.body.code).toBe('receipt_invalid');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  it.each([
    ['another key', { privateKey: createCertificateChain().privateKey }],
    ['a chain with another root', createCertificateChain()],
  ])('is refused if it is signed with %s', async (_description, signer) => {
    const buyer = await createUser();

    const response = await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer), { signer });

    expect(response.body.code).toBe('receipt_invalid');
  });

  it('leaves its order pending during an OCSP outage', async () => {
    const buyer = await createUser();
    const order = await createOrder(buyer);
    const signer = await startOcspOutage();

    const response = await postAppStoreReceipt(buyer, buildAppStoreTransaction(buyer), { signer, orderId: order.id });

    expect(response.status).toBe(503);
    expect(await listTransactions(buyer)).toMatchObject([{ status: 'pending' }]);
  });
});
