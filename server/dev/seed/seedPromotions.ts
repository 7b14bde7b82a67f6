import type { PromotionPlan } from '../../src/database/tables.js';
import { buyPromotion } from '../../src/features/owner/promotions/promoting.ts';
import { COIN_PACKS } from '../../src/features/owner/wallet/coinPacks.ts';
import { recordTransaction } from '../../src/features/owner/wallet/ledger.ts';
import type { CoinPack } from '../../src/features/owner/wallet/schemas.ts';
import { MS_PER_DAY } from '../../src/localTime.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

interface DemoPurchase {
  daysAgo: number;
  packId: CoinPack['id'];
  isDeclined?: boolean;
}

interface DemoPromotion {
  daysAgo: number;
  plan: PromotionPlan;
  /** Without it, the store is promoted. */
  itemIndex?: number;
}

/** Oldest first. */
type WalletHistory = (DemoPurchase | DemoPromotion)[];

/** Leaves 160 coins. */
const TEST_OWNER_HISTORY: WalletHistory = [
  { daysAgo: 52.1, packId: 'coins_100' },
  { daysAgo: 52, plan: 'day7' },
  { daysAgo: 41, plan: 'day1', itemIndex: 1 },
  { daysAgo: 38, plan: 'day1' },
  { daysAgo: 33, plan: 'day1', itemIndex: 4 },
  { daysAgo: 25.1, packId: 'coins_100' },
  { daysAgo: 25, plan: 'day7' },
  { daysAgo: 12, plan: 'day1' },
  { daysAgo: 4.2, packId: 'coins_500', isDeclined: true },
  { daysAgo: 4.1, packId: 'coins_100' },
  { daysAgo: 4, plan: 'day7' },
  { daysAgo: 2, plan: 'day7', itemIndex: 3 },
  { daysAgo: 1, packId: 'coins_100' },
];

const PROMOTED_STORE_HISTORY: WalletHistory = [
  { daysAgo: 2, packId: 'coins_500' },
  { daysAgo: 1.5, plan: 'day30' },
  { daysAgo: 1, plan: 'day30', itemIndex: 0 },
];

const PROMOTED_ITEM_HISTORY: WalletHistory = [
  { daysAgo: 2, packId: 'coins_500' },
  { daysAgo: 1, plan: 'day30', itemIndex: 1 },
];

const OTHER_CITY_NAMES = ['München', 'Paris', 'London'];

async function seedPurchase({ database, now }: SeedContext, userId: string, purchase: DemoPurchase): Promise<void> {
  const { id: packId, ...packColumns } = COIN_PACKS[purchase.packId];
  const columns = { ...packColumns, packId, userId, type: 'purchase' as const, createdAt: now };

  if (purchase.isDeclined) {
    await database
      .insertInto('coinTransactions')
      .values({ ...columns, status: 'failed', failureReason: 'declined' })
      .execute();
  } else {
    await recordTransaction(database, columns);
  }
}

async function seedPromotion(
  { database, now }: SeedContext,
  store: SeededStore,
  { plan, itemIndex }: DemoPromotion,
): Promise<void> {
  const targetType = itemIndex === undefined ? 'store' : 'item';
  const targetId = itemIndex === undefined ? store.id : store.itemIds[itemIndex];
  if (!targetId) {
    throw new Error(`The demo store ${store.demoStore.name} has no item at itemIndex ${itemIndex}`);
  }
  await buyPromotion(database, { userId: store.ownerId, targetType, targetId, plan, now });
}

function selectHistory(store: SeededStore, users: SeededUsers, stores: SeededStore[]): WalletHistory {
  const [, secondStore, thirdStore] = stores;
  const otherCityStores = OTHER_CITY_NAMES.map(name =>
    stores.find(({ demoStore }) => demoStore.address.includes(name)),
  );

  if (store.ownerId === users.ownerId) {
    return TEST_OWNER_HISTORY;
  }
  if (store === secondStore || otherCityStores.includes(store)) {
    return PROMOTED_STORE_HISTORY;
  }
  return store === thirdStore ? PROMOTED_ITEM_HISTORY : [];
}

export async function seedPromotions(context: SeedContext, users: SeededUsers, stores: SeededStore[]): Promise<void> {
  for (const store of stores) {
    for (const entry of selectHistory(store, users, stores)) {
      const pastContext = {
        ...context,
        now: new Date(context.now.getTime() - entry.daysAgo * MS_PER_DAY),
      };
      await ('plan' in entry
        ? seedPromotion(pastContext, store, entry)
        : seedPurchase(pastContext, store.ownerId, entry));
    }
  }
}
