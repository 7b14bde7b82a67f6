import { describe, expect, it } from 'vitest';

import { createOwnerWithStore, createPromotion } from '../../../../test/factories/promotions.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { grantCoins, listTransactions } from '../../../../test/factories/wallet.ts';

async function createOwnerWithPromotion() {
  const { owner, store } = await createOwnerWithStore({ coins: 100, name: 'Jasmine House' });
  await createPromotion(owner, store, { plan: 'day7' });
  return { owner, store };
}

describe('GET /wallet/transactions', () => {
  it.each([
    ['all', [-50, 100]],
    ['purchases', [100]],
    ['promotions', [-50]],
  ])('with the filter %s, lists the amounts %j', async (filter, expectedAmounts) => {
    const { owner } = await createOwnerWithPromotion();

    const transactions = await listTransactions(owner, { filter });

    expect(transactions.map(transaction => transaction.coins)).toEqual(expectedAmounts);
  });

  it('continues from a cursor', async () => {
    const { owner } = await createOwnerWithPromotion();
    const { body: firstPage } = await owner.api.get('/wallet/transactions').query({ limit: 1 });

    expect(await listTransactions(owner, { cursor: firstPage.nextCursor })).toMatchObject([{ coins: 100 }]);
  });

  it('names the plan and the store of a promotion after the store is deleted', async () => {
    const { owner, store } = await createOwnerWithPromotion();
    await owner.api.delete(`/stores/${store.id}`).expect(204);

    const [spend] = await listTransactions(owner);

    expect(spend).toMatchObject({ promotionPlan: 'day7', promotionTargetName: 'Jasmine House' });
  });

  it("omits other users' transactions", async () => {
    await grantCoins(await createUser(), 100);

    expect(await listTransactions(await createUser())).toEqual([]);
  });
});
