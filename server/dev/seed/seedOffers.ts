import { DateTime } from 'luxon';

import { insertClaim } from '../../src/features/marketplace/claims/claiming.ts';
import { computeOfferColumns } from '../../src/features/owner/offerManagement/offerRules.ts';
import { type DemoOffer, demoOffers } from './data/demoOffers.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

async function seedOffer(
  { database, now }: SeedContext,
  users: SeededUsers,
  store: SeededStore,
  { title, itemIndex, discount, days, maxClaims, claims = [] }: DemoOffer,
): Promise<void> {
  const today = DateTime.fromJSDate(now, { zone: store.timeZone }).startOf('day');
  const firstDay = today.plus({ days: days[0] });
  const period = { startsAt: firstDay.toJSDate(), endsAt: today.plus({ days: days[1] + 1 }).toJSDate() };
  const itemId = itemIndex === undefined ? null : store.itemIds[itemIndex];
  const columns = computeOfferColumns({ title, itemId, maxClaims, ...discount, ...period }, store.timeZone);

  const offer = await database
    .insertInto('offers')
    .values({ ...columns, storeId: store.id, claimCount: claims.length })
    .returning('id')
    .executeTakeFirstOrThrow();

  const userIds = {
    owner: users.ownerId,
    member: users.memberId,
    admin: users.adminId,
    merchant: users.merchantIds[0],
  };
  for (const { holder, isRedeemed } of claims) {
    await insertClaim(database, {
      offerId: offer.id,
      storeId: store.id,
      userId: userIds[holder],
      createdAt: firstDay.set({ hour: 10 }).toJSDate(),
      redeemedAt: isRedeemed ? firstDay.set({ hour: 13, minute: 25 }).toJSDate() : null,
    });
  }
}

export async function seedOffers(context: SeedContext, users: SeededUsers, stores: SeededStore[]): Promise<void> {
  for (const demoOffer of demoOffers) {
    const store = stores.find(({ demoStore }) => demoStore.name === demoOffer.storeName);
    if (!store) {
      throw new Error(`No demo store has the storeName ${demoOffer.storeName}`);
    }
    await seedOffer(context, users, store, demoOffer);
  }
}
