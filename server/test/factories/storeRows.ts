import { randomUUID } from 'node:crypto';

import { splitIntoBatches } from '../../src/batches.ts';
import { computeHoursColumns } from '../../src/features/marketplace/stores/openCondition.ts';
import { WEEKDAYS } from '../../src/features/marketplace/stores/openingHours.ts';
import { computeLocationColumns } from '../../src/features/owner/storeManagement/storeColumns.ts';
import { reindexAllStores } from '../../src/features/platform/textSearch/reindexing.ts';
import { database } from '../testServer.ts';
import { BERLIN } from './stores.ts';
import { createUser } from './users.ts';

export const ALWAYS_OPEN = Object.fromEntries(WEEKDAYS.map(weekday => [weekday, '00:00-24:00']));

/** Inserts a published store for each entry of `storeColumns`, without the terms that a text search needs. */
export async function insertUnindexedStores(storeColumns) {
  const owner = await createUser();
  const rows = storeColumns.map(
    ({ lat = BERLIN.lat, lng = BERLIN.lng, hours = {}, specialHours = [], ...columns }) => ({
      id: randomUUID(),
      ownerId: owner.id,
      name: 'Jasmine House',
      category: 'other',
      status: 'published',
      photoIds: [randomUUID()],
      ...computeHoursColumns(hours, specialHours),
      ...computeLocationColumns(lat, lng),
      ...columns,
    }),
  );
  // A statement has at most 65,535 parameters.
  for (const batch of splitIntoBatches(rows, 2000)) {
    await database.insertInto('stores').values(batch).execute();
  }
  return rows;
}

/** Inserts a published store for each entry of `storeColumns`, for tests that need more than the API creates quickly. */
export async function insertStores(storeColumns) {
  const rows = await insertUnindexedStores(storeColumns);
  await reindexAllStores(database, () => {});
  return rows;
}

/** Inserts an offer for each of `stores`, which is active unless `columns` says otherwise. */
export async function insertOffers(stores, columns = {}) {
  const offer = { title: 'Free tea', discountType: 'free', value: 0, startsAt: '2020-01-01', endsAt: '2100-01-01' };
  await database
    .insertInto('offers')
    .values(stores.map(store => ({ ...offer, storeId: store.id, ...columns })))
    .execute();
}
