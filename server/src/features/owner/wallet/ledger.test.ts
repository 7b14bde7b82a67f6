import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAppStoreTransaction, postAppStoreNotification, postAppStoreReceipt } from '../../../../test/appStore.ts';
import { createAdmin, postCoinAdjustment } from '../../../../test/factories/admins.ts';
import { createUser } from '../../../../test/factories/users.ts';
import {
  createOrder,
  getCoinBalance,
  grantCoins,
  listTransactions,
  spendCoins,
} from '../../../../test/factories/wallet.ts';

const PACK_IDS = ['coins_100', 'coins_500', 'coins_1200'];

const OPERATIONS = {
  purchase: (buyer, payment) => postAppStoreReceipt(buyer, payment),
  refund: (_buyer, payment, { signedAt, revocationPercentage }) =>
    postAppStoreNotification('REFUND', { ...payment, revocationPercentage }, { signedAt }),
  reverseRefund: (_buyer, payment, { signedAt }) => postAppStoreNotification('REFUND_REVERSED', payment, { signedAt }),
  openOrder: (buyer, { productId }) => createOrder(buyer, { packId: productId }),
  async cancelOrder(buyer, { productId }) {
    const order = await createOrder(buyer, { packId: productId });
    return buyer.api.post(`/wallet/orders/${order.id}/cancel`);
  },
  addCoins: async (buyer, _payment, { coins }) => postCoinAdjustment(await createAdmin(), buyer, coins),
  async deductCoins(buyer, _payment, { coins }) {
    const { body } = await postCoinAdjustment(await createAdmin(), buyer, -coins);
    expect(body.code).toBeOneOf([undefined, 'insufficient_coins']);
  },
  async spend(buyer, _payment, { coins }) {
    await spendCoins(buyer, coins).catch(error => expect(error.code).toBe('insufficient_coins'));
  },
};

const operationArbitrary = fc.record({
  name: fc.constantFrom('purchase', ...Object.keys(OPERATIONS)),
  paymentIndex: fc.nat(PACK_IDS.length - 1),
  coins: fc.constantFrom(10, 50, 150),
  revocationPercentage: fc.constantFrom(undefined, 33_333, 50_000),
  signedAt: fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-03'),
});

/** The operations of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 3,
  maxLength: 8,
});

describe('the ledger', () => {
  it('keeps coinBalance equal to the sum of completed transactions after any sequence of operations', async () => {
    const property = fc.asyncProperty(batchesArbitrary, async batches => {
      const buyer = await createUser();
      const payments = PACK_IDS.map(productId => buildAppStoreTransaction(buyer, { productId }));

      for (const batch of batches) {
        const results = await Promise.all(
          batch.map(operation => OPERATIONS[operation.name](buyer, payments[operation.paymentIndex], operation)),
        );
        expect(results.filter(result => result?.error)).toHaveLength(0);
      }

      const transactions = await listTransactions(buyer, { limit: 50 });
      const completedTransactions = transactions.filter(({ status }) => status === 'completed');
      expect(await getCoinBalance(buyer)).toBe(completedTransactions.reduce((total, { coins }) => total + coins, 0));
    });

    await fc.assert(property, { seed: 20_270_301, numRuns: 20 });
  });

  it('lets a spend use the whole balance', async () => {
    const owner = await createUser();
    await grantCoins(owner, 50);

    await spendCoins(owner, 50);

    expect(await getCoinBalance(owner)).toBe(0);
  });

  it('accepts one of 20 simultaneous spends of 50 from 60 coins', async () => {
    const owner = await createUser();
    await grantCoins(owner, 60);

    await Promise.allSettled(Array.from({ length: 20 }, () => spendCoins(owner, 50)));

    expect(await getCoinBalance(owner)).toBe(10);
  });
});
