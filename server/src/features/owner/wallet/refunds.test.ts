import { describe, expect, it } from 'vitest';

import {
  buildAppStoreTransaction,
  createCertificateChain,
  postAppStoreNotification,
  postAppStoreReceipt,
} from '../../../../test/appStore.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { getCoinBalance, listTransactions, spendCoins } from '../../../../test/factories/wallet.ts';

async function createCreditedPurchase(fields) {
  const buyer = await createUser();
  const transaction = buildAppStoreTransaction(buyer, fields);
  await postAppStoreReceipt(buyer, transaction);
  return { buyer, transaction };
}

describe('an App Store refund', () => {
  it.each(['Production', 'Sandbox'])('from %s writes a refund transaction', async environment => {
    const { buyer, transaction } = await createCreditedPurchase({ environment });

    await postAppStoreNotification('REFUND', transaction);

    expect(await listTransactions(buyer)).toMatchObject([{ type: 'refund', coins: -100 }, { type: 'purchase' }]);
  });

  it('takes the balance below zero if the coins are spent', async () => {
    const { buyer, transaction } = await createCreditedPurchase();
    await spendCoins(buyer, 60);

    await postAppStoreNotification('REFUND', transaction);

    expect(await getCoinBalance(buyer)).toBe(-60);
  });

  it('debits once when it is delivered 10 times at once', async () => {
    const { buyer, transaction } = await createCreditedPurchase();

    await Promise.all(Array.from({ length: 10 }, () => postAppStoreNotification('REFUND', transaction)));

    expect(await listTransactions(buyer)).toMatchObject([{ coins: -100 }, { coins: 100 }]);
  });

  it('debits a quarter of the coins when it is prorated to 25%', async () => {
    const { buyer, transaction } = await createCreditedPurchase();

    await postAppStoreNotification('REFUND', { ...transaction, revocationPercentage: 25_000 });

    expect(await getCoinBalance(buyer)).toBe(75);
  });

  it('returns the coins when it is reversed', async () => {
    const { buyer, transaction } = await createCreditedPurchase();
    await postAppStoreNotification('REFUND', transaction, { signedAt: '2027-03-01' });

    await postAppStoreNotification('REFUND_REVERSED', transaction, { signedAt: '2027-03-02' });

    expect(await listTransactions(buyer)).toMatchObject([{ coins: 100 }, { coins: -100 }, { coins: 100 }]);
  });

  it('is ignored when it arrives after its reversal', async () => {
    const { buyer, transaction } = await createCreditedPurchase();
    await postAppStoreNotification('REFUND_REVERSED', transaction, { signedAt: '2027-03-02' });

    await postAppStoreNotification('REFUND', transaction, { signedAt: '2027-03-01' });

    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('applies to a receipt that was signed before it and is sent after it', async () => {
    const buyer = await createUser();
    const transaction = buildAppStoreTransaction(buyer);
    await postAppStoreNotification('REFUND', transaction);

    const response = await postAppStoreReceipt(buyer, transaction);

    expect(response.body.status).toBe('completed');
    expect(await getCoinBalance(buyer)).toBe(0);
  });

  it('is accepted after the buyer has deleted the account', async () => {
    const { buyer, transaction } = await createCreditedPurchase();
    await buyer.api.delete('/me').expect(204);

    const response = await postAppStoreNotification('REFUND', transaction);

    expect(response.status).toBe(204);
  });

  it('is refused with an untrusted signature', async () => {
    const { buyer, transaction } = await createCreditedPurchase();

    const response = await postAppStoreNotification('REFUND', transaction, { signer: createCertificateChain() });

    expect(response.status).toBe(422);
    expect(await getCoinBalance(buyer)).toBe(100);
  });

  it('debits nothing when Apple declines it', async () => {
    const { buyer, transaction } = await createCreditedPurchase();

    const response = await postAppStoreNotification('REFUND_DECLINED', transaction);

    expect(response.status).toBe(204);
    expect(await getCoinBalance(buyer)).toBe(100);
  });
});
