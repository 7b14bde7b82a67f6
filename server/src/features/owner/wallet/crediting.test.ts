import { describe, expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';
import { getCoinBalance } from '../../../../test/factories/wallet.ts';
import { createPlayPurchase, postPlayReceipt } from '../../../../test/googlePlayServer.ts';

const SANDBOX_PURCHASE = { productId: 'coins_1200', purchaseType: 0 };

async function createTesterAtLimit() {
  const tester = await createUser();
  const purchase = createPlayPurchase(tester, { ...SANDBOX_PURCHASE, quantity: 5 });
  await postPlayReceipt(tester, purchase).expect(200);
  return { tester, purchase };
}

describe('the limit on sandbox coins', () => {
  it('credits 5,000 coins for 8 concurrent purchases of 1,200', async () => {
    const tester = await createUser();
    const purchases = Array.from({ length: 8 }, () => createPlayPurchase(tester, SANDBOX_PURCHASE));

    await Promise.all(purchases.map(purchase => postPlayReceipt(tester, purchase).expect(200)));

    expect(await getCoinBalance(tester)).toBe(5000);
  });

  it("completes a further purchase with 0 coins, so that it leaves the app's queue", async () => {
    const { tester } = await createTesterAtLimit();

    const response = await postPlayReceipt(tester, createPlayPurchase(tester, SANDBOX_PURCHASE));

    expect(response.body).toMatchObject({ status: 'completed', coins: 0 });
  });

  it('does not reduce a credited purchase whose receipt is repeated', async () => {
    const { tester, purchase } = await createTesterAtLimit();

    const response = await postPlayReceipt(tester, purchase);

    expect(response.body.coins).toBe(5000);
  });

  it.each([
    ['a paid purchase', {}],
    ['a promo code', { purchaseType: 1 }],
  ])('does not apply to %s', async (_description, fields) => {
    const { tester } = await createTesterAtLimit();

    await postPlayReceipt(tester, createPlayPurchase(tester, fields));

    expect(await getCoinBalance(tester)).toBe(5100);
  });
});
