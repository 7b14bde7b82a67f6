import type { StoreRow } from '../../src/features/marketplace/stores/storeRows.ts';
import { MS_PER_DAY } from '../../src/localTime.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededUsers } from './seedUsers.ts';

function getFirstStore({ database }: SeedContext, ownerId: string): Promise<Pick<StoreRow, 'id' | 'hours'>> {
  return database
    .selectFrom('stores')
    .select(['id', 'hours'])
    .where(eb => eb.and({ ownerId, status: 'published' }))
    .orderBy('ratingCount', 'desc')
    .executeTakeFirstOrThrow();
}

/** Two edits await the test owner. A new store and an unanswered edit await the administrator. */
export async function seedSuggestions(context: SeedContext, users: SeededUsers): Promise<void> {
  const ownerStore = await getFirstStore(context, users.ownerId);
  const merchantStore = await getFirstStore(context, users.merchantIds[0]);
  const userId = users.memberId;

  await context.database
    .insertInto('suggestions')
    .values([
      { userId, storeId: ownerStore.id, kind: 'hours', fields: { hours: { ...ownerStore.hours, fri: '14:00-23:30' } } },
      { userId, storeId: ownerStore.id, kind: 'phone', fields: { phone: '+493023125290' } },
      {
        userId,
        storeId: merchantStore.id,
        kind: 'closed',
        fields: {},
        createdAt: new Date(context.now.getTime() - 9 * MS_PER_DAY),
      },
      {
        userId,
        kind: 'new_store',
        fields: {
          name: 'محمصة باب توما',
          category: 'grocery',
          address: 'Weserstraße 58, 12045 Berlin',
          lat: 52.4841,
          lng: 13.4402,
          phone: '+493023125291',
        },
      },
    ])
    .execute();
}
