import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

export async function seedRatings(_context: SeedContext, _users: SeededUsers, _stores: SeededStore[]): Promise<void> {}
