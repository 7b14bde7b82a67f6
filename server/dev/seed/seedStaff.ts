import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

/** The test manager and the test cashier work at the test owner's first store. */
export async function seedStaff({ database }: SeedContext, users: SeededUsers, stores: SeededStore[]): Promise<void> {
  const store = stores.find(({ ownerId }) => ownerId === users.ownerId);
  if (!store) {
    throw new Error('stores contains no store of the test owner');
  }
  await database
    .insertInto('staffMembers')
    .values([
      { storeId: store.id, userId: users.managerId, role: 'manager' },
      { storeId: store.id, userId: users.cashierId, role: 'cashier' },
    ])
    .execute();
}
