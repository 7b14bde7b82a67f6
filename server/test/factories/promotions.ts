import { randomUUID } from 'node:crypto';

import { createPublishedStore } from './stores.ts';
import { createUser } from './users.ts';
import { grantCoins } from './wallet.ts';

/** Creates an owner who has `coins`, and a published store in Berlin. */
export async function createOwnerWithStore({ coins = 500, ...storeFields } = {}) {
  const owner = await createUser();
  await grantCoins(owner, coins);
  return { owner, store: await createPublishedStore(owner, storeFields) };
}

/** `listing` is a store or an item. */
export function toPromotionTarget(listing) {
  return { targetType: listing.storeId ? 'item' : 'store', targetId: listing.id };
}

export function postPromotion(owner, listing, { plan = 'day7', idempotencyKey = randomUUID() } = {}) {
  return owner.api
    .post('/promotions')
    .set('Idempotency-Key', idempotencyKey)
    .send({ ...toPromotionTarget(listing), plan });
}

export async function createPromotion(owner, listing, options = {}) {
  const { body: promotion } = await postPromotion(owner, listing, options).expect(201);
  return promotion;
}
