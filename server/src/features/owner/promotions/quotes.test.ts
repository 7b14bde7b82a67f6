import { describe, expect, it } from 'vitest';

import { createItem } from '../../../../test/factories/items.ts';
import { createOwnerWithStore, createPromotion, toPromotionTarget } from '../../../../test/factories/promotions.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

async function getQuote(user, listing) {
  const response = await user.api.get('/promotions/quote').query(toPromotionTarget(listing));
  return response.body;
}

describe('GET /promotions/quote', () => {
  it("gives each plan's price, saving and remaining balance", async () => {
    const { owner, store } = await createOwnerWithStore({ coins: 60 });

    expect((await getQuote(owner, store)).plans).toMatchObject([
      { plan: 'day1', coins: 10, savedCoins: 0, balanceAfter: 50 },
      { plan: 'day7', coins: 50, savedCoins: 20, balanceAfter: 10 },
      { plan: 'day30', coins: 150, savedCoins: 150, balanceAfter: -90 },
    ]);
  });

  it('counts the end from that of the current promotion', async () => {
    setCurrentTime('2027-02-12T12:00Z');
    const { owner, store } = await createOwnerWithStore();
    await createPromotion(owner, store, { plan: 'day7' });

    const quote = await getQuote(owner, store);

    expect(quote.isPromoted).toBe(true);
    expect(quote.plans[0].endsAt).toBe('2027-02-20T12:00:00.000Z');
  });

  it("quotes an item independently of its store's promotion", async () => {
    const { owner, store } = await createOwnerWithStore();
    const item = await createItem(owner, store);
    await createPromotion(owner, store);

    expect(await getQuote(owner, item)).toMatchObject({ item: { id: item.id }, isPromoted: false });
  });

  it("refuses another owner's store", async () => {
    const { store } = await createOwnerWithStore();

    expect((await getQuote(await createUser(), store)).code).toBe('forbidden');
  });
});
