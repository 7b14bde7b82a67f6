import { storeInputSchema } from '../../src/features/marketplace/stores/schemas.ts';
import { computeItemColumns } from '../../src/features/owner/itemManagement/itemColumns.ts';
import { computeFactSources } from '../../src/features/owner/storeManagement/factSources.ts';
import { computeStoreColumns } from '../../src/features/owner/storeManagement/storeColumns.ts';
import { indexStores } from '../../src/features/platform/textSearch/textIndex.ts';
import { MS_PER_DAY } from '../../src/localTime.ts';
import { createDemoCatalogue } from './data/demoCatalogue.ts';
import { createDemoSpecialHours } from './data/demoSpecialHours.ts';
import type { DemoStore } from './data/demoStore.ts';
import { demoStores } from './data/demoStores.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededUsers } from './seedUsers.ts';

const CATALOGUE_AGE_DAYS = 30;

export interface SeededStore {
  id: string;
  ownerId: string;
  timeZone: string;
  /** In the order of `demoStore.items`. */
  itemIds: string[];
  demoStore: DemoStore;
}

async function seedItems(
  context: SeedContext,
  store: { id: string; ownerId: string },
  demoStore: DemoStore,
): Promise<string[]> {
  const itemColumns = await Promise.all(
    demoStore.items.map(async ({ picture, ...fields }, itemIndex) => ({
      ...computeItemColumns(fields),
      storeId: store.id,
      photoIds: picture ? [await context.savePicture(store.ownerId, picture)] : [],
      createdAt: new Date(context.now.getTime() - itemIndex),
    })),
  );
  const catalogueColumns = createDemoCatalogue(demoStore).map(({ priceAgeDays, ...fields }) => ({
    ...computeItemColumns(fields),
    storeId: store.id,
    priceChangedAt: new Date(context.now.getTime() - priceAgeDays * MS_PER_DAY),
    createdAt: new Date(context.now.getTime() - CATALOGUE_AGE_DAYS * MS_PER_DAY),
  }));
  const rows = [...itemColumns, ...catalogueColumns];
  const items = await context.database.insertInto('items').values(rows).returning('id').execute();
  return items.slice(0, itemColumns.length).map(item => item.id);
}

async function seedStore(context: SeedContext, demoStore: DemoStore, ownerId: string): Promise<SeededStore> {
  const { database, savePicture } = context;
  const photoIds = await Promise.all(demoStore.pictures.map(picture => savePicture(ownerId, picture)));
  const specialHours = createDemoSpecialHours(context.now)[demoStore.name];
  const input = storeInputSchema.parse({ ...demoStore, specialHours });
  const columns = { ...computeStoreColumns(input), ...computeFactSources(input, 'owner') };

  const store = await database
    .insertInto('stores')
    .values({ ...columns, name: demoStore.name, ownerId, photoIds, status: 'published' })
    .returning(['id', 'timeZone'])
    .executeTakeFirstOrThrow();
  const itemIds = await seedItems(context, { ...store, ownerId }, demoStore);
  await indexStores(database, [store.id]);
  return { ...store, ownerId, itemIds, demoStore };
}

function selectOwnerId({ ownerId, merchantIds }: SeededUsers, storeIndex: number): string {
  if (storeIndex === 0) {
    return ownerId;
  }
  return storeIndex < demoStores.length / 2 ? merchantIds[0] : merchantIds[1];
}

/** Returns the stores in the order of `demoStores`. */
export function seedStores(context: SeedContext, users: SeededUsers): Promise<SeededStore[]> {
  return Promise.all(
    demoStores.map((demoStore, storeIndex) => seedStore(context, demoStore, selectOwnerId(users, storeIndex))),
  );
}
