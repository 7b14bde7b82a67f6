import { computeItemColumns } from '../../src/features/owner/itemManagement/itemColumns.ts';
import { indexStores } from '../../src/features/platform/textSearch/textIndex.ts';
import { computeDestination } from '../geodesy.ts';
import { database } from '../testServer.ts';
import { insertUnindexedItems } from './items.ts';
import { insertUnindexedStores } from './storeRows.ts';
import { BERLIN } from './stores.ts';

/** Inserts a published grocery `distanceKm` from BERLIN, with an indexed item for each entry of `itemFields`. */
export async function insertGrocery(itemFields, { distanceKm = 1, ...storeColumns } = {}) {
  const [store] = await insertUnindexedStores([
    { category: 'grocery', ...computeDestination(BERLIN, distanceKm), ...storeColumns },
  ]);
  const items = await insertUnindexedItems(
    store,
    itemFields.map(({ promotedUntil, ...fields }) => ({
      ...computeItemColumns({ title: 'فريكة', price: 5, currency: 'EUR', ...fields }),
      promotedUntil,
    })),
  );
  await indexStores(database, [store.id]);
  return { store, items };
}
