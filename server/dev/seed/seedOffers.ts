import { insertClaim } from '../../src/features/marketplace/claims/claiming.ts';
import { computeOfferColumns } from '../../src/features/owner/offerManagement/offerRules.ts';
import { addDays, formatLocalDate, getStartOfDay, MS_PER_MINUTE } from '../../src/localTime.ts';
import { type DemoOffer, demoOffers } from './data/demoOffers.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

const CLAIM_MINUTE_OF_DAY = 10 * 60;
const REDEMPTION_MINUTE_OF_DAY = 13 * 60 + 25;

async function seedOffer(
  { database, now, savePicture }: SeedContext,
  users: SeededUsers,
  store: SeededStore,
  { title, conditions, picture, itemIndex, discount, days, maxClaims, claims = [] }: DemoOffer,
): Promise<void> {
  const today = formatLocalDate(now, store.timeZone);
  const period = { startsAt: addDays(today, days[0]), endsAt: addDays(today, days[1]) };
  const startMs = getStartOfDay(period.startsAt, store.timeZone).getTime();
  const itemId = itemIndex === undefined ? null : store.itemIds[itemIndex];
  const columns = computeOfferColumns({ title, conditions, itemId, maxClaims, ...discount, ...period }, store.timeZone);
  const imageId = picture && (await savePicture(store.ownerId, picture));

  const offer = await database
    .insertInto('offers')
    .values({ ...columns, storeId: store.id, imageId, claimCount: claims.length })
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
      userId: userIds[holder],
      createdAt: new Date(startMs + CLAIM_MINUTE_OF_DAY * MS_PER_MINUTE),
      redeemedAt: isRedeemed ? new Date(startMs + REDEMPTION_MINUTE_OF_DAY * MS_PER_MINUTE) : null,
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
