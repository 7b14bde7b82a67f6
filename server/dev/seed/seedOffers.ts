import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

export async function seedOffers(_context: SeedContext, _users: SeededUsers, _stores: SeededStore[]): Promise<void> {}
